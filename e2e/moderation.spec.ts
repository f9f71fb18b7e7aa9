import { discoveryApi } from '@td/core/api/discovery';
import { profilesApi } from '@td/core/api/profiles';
import { safetyApi } from '@td/core/api/safety';
import { refreshSummary } from '../apps/server/src/features/profiles/summary';
import { addMessages } from '../apps/server/test/chat';
import { report } from '../apps/server/test/safety';
import { expectAccessible } from './support/accessibility';
import { button, dialog, heading } from './support/locators';
import { expect, test } from './support/test';

test('a report leads to a suspension, an appeal and a reinstatement', async ({
  server,
  page,
  otherPage: desk,
  signIn,
}) => {
  const ana = await server.addMember({ displayName: 'Ana' });
  const rex = await server.addMember({ displayName: 'Rex', about: '<b>hi</b>' });
  const moderator = await server.addMember({ displayName: 'Mo', role: 'moderator' });
  await addMessages(server, rex, ana, '<img src=x> I will tell your boss');

  await signIn(ana, `members/${rex.id}`);
  await button(page, 'More options for Rex').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: /^Outing/ }).click();
  await page.getByRole('textbox').fill('He <i>threatened</i> me');
  await page.getByRole('switch', { name: /^Block them too/ }).click();
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await button(page, 'Done').click();
  await expect(heading(page, 'Matches')).toBeVisible();
  expect((await ana.call(safetyApi.blocked)).items).toMatchObject([{ userId: rex.id }]);

  await signIn(rex, 'matches');
  await expect(heading(page, 'Matches')).toBeVisible();
  await desk.setViewportSize({ width: 1280, height: 800 });
  await signIn(moderator, 'me', desk);
  await button(desk, /^Moderation/).click();
  await button(desk, /Rex · Outing/).click();
  for (const typed of [
    '<b>hi</b>',
    '<img src=x> I will tell your boss',
    'He <i>threatened</i> me',
  ]) {
    await expect(desk.getByText(typed, { exact: true }).last()).toBeVisible();
  }
  await expectAccessible(desk);
  await button(desk, 'Suspend').click();
  await button(desk, 'Suspend account').click();
  await expect(desk.getByText('Enter some text.')).toBeVisible();
  await desk.getByRole('textbox', { name: 'Reason' }).fill('Threatening to out a member');
  await button(desk, 'Suspend account').click();
  await expect(heading(desk, 'No open reports')).toBeVisible();

  await expect(page.getByText('Threatening to out a member')).toBeVisible();
  await button(page, /^Appeal/).click();
  await page
    .getByRole('textbox', { name: 'Your message' })
    .fill('I am sorry. It will not happen again.');
  await button(page, 'Send message').click();
  await expect(heading(page, 'Message sent')).toBeVisible();

  await desk.getByRole('tab', { name: /^Messages/ }).click();
  await expect(desk.getByText('I am sorry.')).toBeVisible();
  await button(desk, 'Suspended members').click();
  await expect(desk.getByText(/^Since /)).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Reinstate Rex').click();
  await button(dialog(desk, 'Reinstate Rex?'), 'Reinstate').click();
  await expect(heading(desk, 'Nobody is suspended')).toBeVisible();
  await page.goto('/app/');
  await expect(heading(page, 'Matches')).toBeVisible();

  await desk.goto('/app/moderation/log');
  await expect(desk.getByText(/^(Reinstated|Suspended) Rex$/)).toHaveCount(2);
  await expect(desk.getByText(/^By Mo, /)).toHaveCount(2);
  await expectAccessible(desk);
});

test('on a phone, a moderator dismisses a report and reviews photos', async ({
  server,
  page,
  signIn,
}) => {
  const ana = await server.addMember({ displayName: 'Ana' });
  const bo = await server.addMember({ displayName: 'Bo' });
  const moderator = await server.addMember({ role: 'moderator' });
  await server.db
    .updateTable('photos')
    .set({ status: 'pending' })
    .where('userId', '<>', moderator.id)
    .execute();
  for (const { id } of [ana, bo]) await refreshSummary(server.db, id);
  await report(bo, ana, { reason: 'fake' });
  const anaAsSeen = () => bo.call(discoveryApi.member, { params: { id: ana.id } });
  expect(await anaAsSeen()).toMatchObject({ photo: null });

  await signIn(moderator, 'moderation');
  await button(page, /Ana · Fake or scam/).click();
  await expect(heading(page, 'Reporter: Bo')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Dismiss').click();
  await button(dialog(page, 'Dismiss this report?'), 'Dismiss').click();
  await expect(heading(page, 'No open reports')).toBeVisible();

  await page.getByRole('tab', { name: 'Photos, 2' }).click();
  await expect(page.getByRole('img', { name: 'Photo of Ana' }).locator('img')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Approve the photo of Ana').click();
  await button(page, 'Reject the photo of Bo').click();
  await button(dialog(page, 'Reject this photo?'), 'Reject').click();
  await expect(heading(page, 'No photos are waiting')).toBeVisible();

  expect(await anaAsSeen()).toMatchObject({ photo: { key: ana.photoKeys[0] } });
  expect((await bo.call(profilesApi.me)).profile?.photos).toMatchObject([{ status: 'rejected' }]);
});
