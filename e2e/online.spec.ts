import { kmAway } from '../apps/server/test/members';
import { expectAccessible } from './support/accessibility';
import { button, heading, tile } from './support/locators';
import { expect, test } from './support/test';

test('Who’s Online asks for location, then lists active members nearest first', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember();
  await server.addMember({ displayName: 'Ada', online: true, at: kmAway(20) });
  await server.addMember({ displayName: 'Bo', online: true, at: kmAway(2) });
  await server.addMember({ displayName: 'Cy', online: true, at: kmAway(80) });
  await server.addMember({ displayName: 'Di' });
  await signIn(me, 'online');

  await expect(button(page, /^(Allow location|Open settings)$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use my last place').click();

  await expect(button(page, /, 30, Online/)).toHaveText([/Bo, 30/, /Ada, 30/]);
  await expectAccessible(page);
});

test('Who’s Online refreshes while it is open, and not from another tab', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember();
  let loads = 0;
  page.on('request', (request) => (loads += Number(new URL(request.url()).pathname === '/online')));
  await page.clock.install();
  await signIn(me, 'online');
  await button(page, 'Use my last place').click();
  await expect(heading(page, 'Nobody nearby is online')).toBeVisible();

  await server.addMember({ displayName: 'Ada', online: true });
  await page.clock.fastForward(30_000);
  await expect(tile(page, 'Ada')).toBeVisible();

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(page).toHaveURL(/\/app\/me$/);
  const loadsWhileOpen = loads;
  await page.clock.fastForward(30_000);
  await page.getByRole('tab', { name: /^Chats/ }).click();
  await expect(heading(page, 'Chats')).toBeVisible();
  expect(loads).toBe(loadsWhileOpen);
});
