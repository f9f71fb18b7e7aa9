import { moderationApi } from '@td/core/api/moderation';
import { pagesApi } from '@td/core/api/pages';
import { addMessages } from '../apps/server/test/chat';
import { like } from '../apps/server/test/likes';
import { connect } from '../apps/server/test/socket';
import { expectAccessible } from './support/accessibility';
import { button, dialog, heading, tile } from './support/locators';
import { expect, test } from './support/test';

test('check 10: a blocked member no longer finds the blocker, and their chat is unavailable', async ({
  server,
  page,
  otherPage,
  signIn,
}) => {
  const ana = await server.addMember({ displayName: 'Ana' });
  const bo = await server.addMember({ displayName: 'Bo', plan: 'month' });
  await server.addMember({ displayName: 'Cy' });
  await like(ana, bo);
  await signIn(bo, 'matches', otherPage);
  await expect(tile(otherPage, 'Ana')).toBeVisible();
  const conversationId = await addMessages(server, ana, bo, 'Hello');

  await signIn(ana, `members/${bo.id}`);
  await button(page, 'More options for Bo').click();
  await expectAccessible(page);
  await button(page, 'Block').click();
  await button(dialog(page, 'Block Bo?'), 'Block').click();
  await expect(page.getByText('You blocked Bo.')).toBeVisible();

  await expect(tile(otherPage, 'Ana')).toBeHidden();
  await expect(tile(otherPage, 'Cy')).toBeVisible();
  await otherPage.goto(`/app/conversations/${conversationId}`);
  await expect(heading(otherPage, 'This conversation is unavailable')).toBeVisible();
  const socket = await connect(server, bo);
  expect(await socket.say(conversationId, 'Hello?')).toMatchObject({ code: 'unavailable' });

  await page.goto('/app/blocked');
  await expect(button(page, 'Unblock Bo')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unblock Bo').click();
  await button(dialog(page, 'Lift this block?'), 'Unblock').click();
  await expect(heading(page, 'You haven’t blocked anyone')).toBeVisible();
  await otherPage.goto('/app/matches');
  await expect(tile(otherPage, 'Ana')).toBeVisible();
});

test('Contact Us keeps the message through errors, and a moderator reads it as typed', async ({
  server,
  page,
  otherPage,
  signIn,
}) => {
  const message = page.getByRole('textbox', { name: 'Your message' });
  const ana = await server.addMember({ displayName: 'Ana' });
  const moderator = await server.addMember({ role: 'moderator' });
  await signIn(ana, 'me');
  await button(page, /^Contact Us/).click();

  await message.fill('Too short');
  await button(page, 'Send message').click();
  await expect(page.getByText('Choose a topic.')).toBeVisible();
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'An idea' }).click();
  await message.fill('More <b>towns</b>, please');
  await page.route('**/feedback', (route) => route.abort(), { times: 1 });
  await button(page, 'Send message').click();
  await expect(page.getByText('We can’t reach the server.')).toBeVisible();
  await button(page, 'Send message').click();
  await expect(heading(page, 'Message sent')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, /^Contact Us/)).toBeVisible();

  await signIn(moderator, 'moderation', otherPage);
  await otherPage.getByRole('tab', { name: 'Messages, 1' }).click();
  await expect(otherPage.getByText('More <b>towns</b>, please')).toBeVisible();
  await expectAccessible(otherPage);
  await button(otherPage, 'Mark as done').click();
  await expect(heading(otherPage, 'No open messages')).toBeVisible();
  expect((await moderator.call(moderationApi.log)).items).toMatchObject([
    { action: 'close_message' },
  ]);
});

test('the short pages open from Welcome without a sign-in', async ({ page }) => {
  await page.goto('/app/welcome');
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: 'Community rules' }).click(),
  ]);
  await expect(tab).toHaveURL(pagesApi.rules.path);
  for (const title of ['Your data', 'Delete your account', 'Community rules']) {
    await tab.getByRole('link', { name: title }).click();
    await expect(heading(tab, title)).toBeVisible();
    await expectAccessible(tab);
  }
});
