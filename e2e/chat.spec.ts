import { discoveryApi } from '@td/core/api/discovery';
import { profilesApi } from '@td/core/api/profiles';
import { addHours } from 'date-fns';
import { flirt } from '../apps/server/test/flirts';
import { like } from '../apps/server/test/likes';
import { expectAccessible } from './support/accessibility';
import { bubble, bubbles, messageField, write } from './support/chat';
import { button, heading } from './support/locators';
import { expect, test } from './support/test';

test('check 11: after VIP expired yesterday, Chats shows the upgrade prompt and private mode is off', async ({
  server,
  signIn,
  page,
  otherPage,
}) => {
  const vipUntil = addHours(server.clock.now(), 1);
  const ada = await server.addMember({
    displayName: 'Ada',
    plan: 'week',
    vipUntil,
    isPrivate: true,
  });
  const bo = await server.addMember({ displayName: 'Bo' });
  expect((await bo.call(discoveryApi.members)).items).toEqual([]);
  server.clock.set(addHours(vipUntil, 24));

  await signIn(ada, 'chats');
  await expect(heading(page, 'Chat with VIP')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: /^Me/ }).click();
  await expect(page.getByRole('switch', { name: /Private mode/ })).not.toBeChecked();

  expect((await ada.call(profilesApi.me)).profile).toMatchObject({ isPrivate: false });
  await signIn(bo, 'matches', otherPage);
  await expect(button(otherPage, /^Ada, 30/)).toBeVisible();
});

test('a VIP answers a flirt, and the free member reads it, upgrades and replies', async ({
  server,
  signIn,
  page,
  otherPage,
}) => {
  const ada = await server.addMember({ displayName: 'Ada', plan: 'month' });
  const bo = await server.addMember({ displayName: 'Bo' });
  await signIn(bo, 'chats', otherPage);
  await signIn(ada, `members/${bo.id}`);
  const chat = button(page, 'Chat with Bo');
  await chat.click();
  await expect(page.getByText('Chat opens when you like each other')).toBeVisible();

  await flirt(bo, ada);
  await chat.click();
  await write(page, 'Thanks for the <b>wink</b>');

  await expect(otherPage.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await button(otherPage, /^Ada, 1 unread message/).click();
  await expect(bubbles(otherPage)).toContainText(['Thanks for the <b>wink</b>']);
  await expect(bubble(page, 'wink')).toHaveAccessibleName(/Read$/);
  await expect(messageField(otherPage)).toBeHidden();
  await expectAccessible(otherPage);

  for (const name of ['Upgrade to reply', 'Continue', 'Start VIP', 'Done']) {
    await button(otherPage, name).click();
  }
  await write(otherPage, 'You’re welcome');
  await expect(bubbles(page)).toContainText(['wink', 'You’re welcome']);

  await button(otherPage, 'Back').click();
  await expect(button(otherPage, /^Ada, You: You’re welcome/)).toBeVisible();
  await expect(otherPage.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  await expectAccessible(otherPage);
});

test('a chat opens from a new match, and its menu opens the profile', async ({
  server,
  signIn,
  page,
}) => {
  const ada = await server.addMember({ plan: 'week' });
  const bo = await server.addMember({ displayName: 'Bo' });
  await like(bo, ada);
  await signIn(ada, `members/${bo.id}`);
  await button(page, 'Like').click();
  await button(page.getByRole('dialog'), 'Chat with Bo').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Say hello to Bo')).toBeVisible();
  await expectAccessible(page);

  await button(page, /options.*Bo/i).click();
  await button(page.getByRole('dialog'), 'View profile').click();
  await expect(heading(page, 'Bo, 30')).toBeVisible();
});

test('signing out takes the phone’s token with it, and the next member starts without', async ({
  server,
  signIn,
  page,
}) => {
  const devices = () => server.db.selectFrom('devices').selectAll().execute();
  const notifications = page.getByRole('switch', { name: /Notifications/ });
  await signIn(await server.addMember(), 'settings');
  await notifications.click();
  await expect(notifications).toBeChecked();
  expect(await devices()).toHaveLength(1);

  await button(page, /^Sign out/).click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect.poll(devices).toEqual([]);

  await signIn(await server.addMember(), 'settings');
  await expect(notifications).not.toBeChecked();
  expect(await devices()).toEqual([]);
});
