import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { discoveryApi } from '@td/core/api/discovery';
import { like } from '../apps/server/test/likes';
import { PASSWORD } from '../apps/server/test/members';
import { expectAccessible } from './support/accessibility';
import { button, dialog, field, heading } from './support/locators';
import { expect, test } from './support/test';

async function logIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

test('sign-up shows its errors inline, and keeps what was typed', async ({ server, page }) => {
  const taken = await server.addMember();
  await page.goto('/');
  await expect(heading(page, 'Date as yourself')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Continue with Google').click();
  await expect(dialog(page, 'Google sign-in isn’t set up here')).toBeVisible();
  await button(page, 'Use email').click();

  await field(page, 'Email').fill('sam');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText(['Enter an email address', 'at least 8']);
  await expectAccessible(page);

  await field(page, 'Email').fill(taken.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('already has an account');
  await expect(field(page, 'Password')).toHaveValue(PASSWORD);

  await button(page, 'Sign in instead').click();
  await logIn(page, taken.email, 'not the password');
  await expect(page.getByRole('alert')).toContainText('isn’t right');
  await expectAccessible(page);
  await logIn(page, ` ${taken.email.toUpperCase()} `);
  await expect(heading(page, 'Matches')).toBeVisible();
});

test('after one member signs out, the next sees nothing of theirs', async ({
  server,
  page,
  signIn,
}) => {
  const ada = await server.addMember({ displayName: 'Ada', at: { lat: 0, lng: 0 } });
  const crush = await server.addMember({ displayName: 'Crush', at: { lat: 0, lng: 0 } });
  const kit = await server.addMember({ displayName: 'Kit' });
  await like(ada, crush);
  await signIn(ada, 'likes');
  await page.getByRole('tab', { name: /^I liked/ }).click();
  await expect(page.getByText('Crush')).toBeVisible();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await button(page, /^Settings/).click();
  await button(page, /^Sign out/).click();
  await button(page.getByRole('dialog'), 'Sign out').click();

  await button(page, 'I have an account').click();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Ada|Crush/);
  await logIn(page, kit.email);
  await page.getByRole('tab', { name: /^Likes/ }).click();
  await page.getByRole('tab', { name: /^I liked/ }).click();
  await expect(page.getByText(/Ada|Crush/)).toHaveCount(0);
});

test('an expired token is renewed silently, and a refused one leads to Welcome', async ({
  server,
  page,
  signIn,
}) => {
  const member = await server.addMember();
  await server.addMember({ displayName: 'Robin', about: 'Bakes bread.' });
  await signIn(member);
  const robin = button(page, /^Robin/);
  await expect(robin).toBeVisible();

  server.clock.advance(16 * 60_000);
  await robin.click();
  await expect(page.getByText('Bakes bread.')).toBeVisible();

  await server.db.deleteFrom('sessions').where('userId', '=', member.id).execute();
  await page.reload();
  await expect(heading(page, 'Date as yourself')).toBeVisible();
});

test('a forgotten password is reset with a mailed code', async ({ server, page }) => {
  const member = await server.addMember();
  await page.goto('/app/sign-in');
  await field(page, 'Email').fill(member.email);
  await button(page, 'Forgot your password?').click();
  await expect(heading(page, 'Reset your password')).toBeVisible();
  await button(page, 'Send code').click();

  await field(page, 'New password').fill('a new password');
  const code = /\d{6}/.exec(server.outbox[0].text)?.[0] ?? '';
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await expectAccessible(page);

  await field(page, 'Code').fill(code);
  await button(page, 'Save and sign in').click();
  await expect(heading(page, 'Matches')).toBeVisible();
  expect(await member.refusal(discoveryApi.members)).toMatchObject({ status: 401 });
});

test('check 12: a member who deletes their account is no longer found', async ({
  server,
  page,
  otherPage,
  signIn,
}) => {
  const leaver = await server.addMember({ displayName: 'Leaver' });
  const other = await server.addMember();
  await server.addMember({ displayName: 'Stayer' });
  await signIn(other, 'matches', otherPage);
  await expect(button(otherPage, /^Leaver/)).toBeVisible();

  await signIn(leaver, 'settings');
  await button(page, 'Delete account').click();
  await expect(heading(page, 'What happens')).toBeVisible();
  await expectAccessible(page);

  const downloading = page.waitForEvent('download');
  await button(page, /^Download your data/).click();
  await button(page, 'Download').click();
  const file = await readFile(await (await downloading).path(), 'utf8');
  expect(JSON.stringify(JSON.parse(file))).toContain(leaver.email);

  await button(page, 'Delete my account').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'Date as yourself')).toBeVisible();

  await otherPage.reload();
  await expect(button(otherPage, /^Stayer/)).toBeVisible();
  await expect(button(otherPage, /^Leaver/)).toHaveCount(0);
  await otherPage.goto(`/app/members/${leaver.id}`);
  await expect(otherPage.getByText(/unavailable|isn’t available/)).toBeVisible();
});
