import type { Page } from '@playwright/test';
import { flirtsApi } from '@td/core/api/flirts';
import { flirt, spendFlirts } from '../apps/server/test/flirts';
import { like } from '../apps/server/test/likes';
import { kmAway } from '../apps/server/test/members';
import type { TestServer } from '../apps/server/test/server';
import { expectAccessible } from './support/accessibility';
import { button, dialog } from './support/locators';
import { expect, test } from './support/test';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

const sheet = (page: Page) =>
  page.getByRole('dialog', { name: /Send Wren a flirt|Your flirt to Wren/ });
const flirtButton = (page: Page) => button(page, /^Flirt with Wren/);
const addWren = (server: TestServer) => server.addMember({ displayName: 'Wren' });
const flirtsTo = async ({ db }: TestServer, { id }: { id: string }) =>
  (await db.selectFrom('flirts').select('kind').where('toUser', '=', id).execute()).map(
    ({ kind }) => kind,
  );

test('check 5: a fourth free flirt is blocked with a countdown, and a purchase returns to it', async ({
  server,
  page,
  signIn,
}) => {
  const [me, wren] = [await server.addMember(), await addWren(server)];
  await spendFlirts(server, me, 3);
  server.clock.advance(HOUR / 2);
  await signIn(me, `members/${wren.id}`);
  await expect(flirtButton(page)).toHaveText(/23:29:\d\d/);
  await flirtButton(page).click();

  await expect(sheet(page).getByRole('timer')).toHaveText(/Next flirt in23:29:\d\d/);
  await expect(button(page, 'Send a wink')).toBeHidden();
  await expectAccessible(page);
  expect(await flirtsTo(server, wren)).toEqual([]);

  await page.getByRole('radio', { name: 'Rose' }).click();
  await button(page, 'More flirts with VIP').click();
  await page.getByRole('radio', { name: /1 week/ }).click();
  await button(page, 'Continue').click();
  await button(page, 'Start VIP').click();
  await expect(page.getByText('VIP is active')).toBeVisible();
  await button(page, 'Done').click();

  await expect(sheet(page)).toContainText('27 of 30 flirts left.');
  await button(page, 'Send a rose').click();
  await expect(flirtButton(page)).toHaveText(/Again in 24 h/);
  expect(await flirtsTo(server, wren)).toEqual(['rose']);
});

test('check 6: a 31st flirt is blocked on the week plan and sent on the month plan', async ({
  server,
  page,
  signIn,
}) => {
  const week = await server.addMember({ plan: 'week' });
  const month = await server.addMember({ plan: 'month' });
  const wren = await addWren(server);
  for (const recipient of await spendFlirts(server, week, 30)) await flirt(month, recipient);

  await signIn(week, `members/${wren.id}`);
  await flirtButton(page).click();
  await expect(sheet(page)).toContainText('You’ve used 30 of 30 flirts in the last 24 hours.');
  await expect(sheet(page).getByRole('timer')).toHaveText(/23:59:\d\d/);
  await expect(button(page, 'Get unlimited flirts')).toBeVisible();
  await expect(button(page, 'Send a wink')).toBeHidden();

  await signIn(month, `members/${wren.id}`);
  await flirtButton(page).click();
  await expect(sheet(page)).toContainText('Your flirts are unlimited.');
  await expectAccessible(page);
  await button(page, 'Send a wink').click();
  await expect(flirtButton(page)).toHaveText(/Again in 24 h/);
  expect(await flirtsTo(server, wren)).toEqual(['wink']);
});

test('the countdown reaches zero on a phone whose clock is days out, and the flirt goes', async ({
  server,
  page,
  signIn,
}) => {
  const [me, wren] = [await server.addMember(), await addWren(server)];
  await spendFlirts(server, me, 1);
  server.clock.advance(HOUR);
  await spendFlirts(server, me, 2);
  const { nextFreeAt } = await me.call(flirtsApi.quota);
  server.clock.set(Date.parse(nextFreeAt) - 10 * 60_000);
  await page.clock.install({ time: Date.now() + 9 * DAY });
  await signIn(me, `members/${wren.id}`);
  await flirtButton(page).click();
  await expect(page.getByRole('timer')).toHaveText(/0:09:\d\d/);
  await button(page, 'Remind me').click();
  await expect(button(page, 'Reminder set')).toBeVisible();

  const toLastSeconds = Date.parse(nextFreeAt) - 3000 - server.clock.now().getTime();
  server.clock.advance(toLastSeconds);
  await page.clock.fastForward(toLastSeconds);
  await expect(sheet(page)).toContainText('1 of 3 flirts left.');
  await button(page, 'Send a wink').click();
  await expect(flirtButton(page)).toHaveText(/Again in 24 h/);
  expect(await flirtsTo(server, wren)).toEqual(['wink']);
});

test('a double tap whose answer is lost sends one flirt, and another device agrees', async ({
  server,
  page,
  otherPage,
  signIn,
}) => {
  const [me, wren] = [await server.addMember(), await addWren(server)];
  await signIn(me, 'flirts', otherPage);
  await signIn(me, `members/${wren.id}`);
  await expect(otherPage.getByText('3 of 3')).toBeVisible();
  await page.route(
    '**/flirts',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await expect(flirtButton(page)).toHaveText(/Flirt · 3/);
  await flirtButton(page).click();
  await page.getByRole('radio', { name: 'Wave' }).click();
  await button(page, 'Send a wave').dblclick();
  await expect(flirtButton(page)).toHaveText(/Again in 24 h/);
  await expect(sheet(page)).toBeHidden();
  await expect(otherPage.getByText('2 of 3')).toBeVisible();
  expect(await flirtsTo(server, wren)).toEqual(['wave']);

  await flirtButton(page).click();
  await expect(sheet(page)).toContainText('You can flirt with Wren again in 24 h.');
  await expectAccessible(page);
});

test('a flirt arrives live, and the inbox answers it', async ({ server, page, signIn }) => {
  const me = await server.addMember();
  const kai = await server.addMember({ displayName: 'Kai' });
  const wren = await server.addMember({ displayName: 'Wren', at: kmAway(3) });
  await flirt(kai, me);
  server.clock.advance(DAY);
  await flirt(kai, me, 'wave');
  await like(wren, me);
  const socket = page
    .waitForEvent('websocket')
    .then((opened) => opened.waitForEvent('framereceived'));
  await signIn(me, 'likes');
  await expect(button(page, 'Flirts, 1 new')).toBeVisible();
  await socket;

  await flirt(wren, me, 'rose');
  await expect(page.getByRole('alert')).toContainText('Wren sent you a rose');
  await button(page, 'Flirts, 2 new').click();
  const wrensRow = button(page, 'Wren, 30, New, sent you a rose, 5 km · just now');
  const kaisRow = button(page, /^Kai, 30, .*waved at you, <1 km · just now · 2 flirts$/);
  await expect(kaisRow).toBeVisible();
  await expect.poll(() => me.call(flirtsApi.summary)).toMatchObject({ unseen: 0 });
  await expect(wrensRow).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Dismiss the flirt from Kai').click();
  await expect(kaisRow).toBeHidden();
  await button(page, 'Undo').click();
  await expect(kaisRow).toBeVisible();

  await button(page, 'Like Wren').click();
  const overlay = dialog(page, 'a match');
  await button(overlay, /^Flirt with Wren/).click();
  await button(page, 'Send a wink').click();
  await expect(sheet(page)).toBeHidden();
  await page.keyboard.press('Escape');
  await expect(overlay).toBeHidden();

  await page.getByRole('tab', { name: 'Sent, 1' }).click();
  await button(page, /^Wren, 30, You winked/).click();
  await expect(page.getByText('Wren sent you a rose · just now')).toBeVisible();
});
