import type { Page } from '@playwright/test';
import { billingApi } from '@td/core/api/billing';
import { BERLIN } from '../apps/server/test/members';
import { expectAccessible } from './support/accessibility';
import { button } from './support/locators';
import { expect, test } from './support/test';

const setOutcome = (page: Page, outcome: string) =>
  page.evaluate(`localStorage.setItem('billingOutcome', '${JSON.stringify(outcome)}')`);

test('check 8: a VIP who turns on private mode is absent from Who’s Online', async ({
  server,
  signIn,
  page,
  otherPage,
}) => {
  const ash = await server.addMember({ displayName: 'Ash', plan: 'month', online: true });
  await server.addMember({ displayName: 'Cam', online: true });
  await otherPage.context().grantPermissions(['geolocation']);
  await otherPage.context().setGeolocation({ latitude: BERLIN.lat, longitude: BERLIN.lng });
  await signIn(await server.addMember(), 'online', otherPage);
  await expect(otherPage.getByText('Ash, 30')).toBeVisible();

  await signIn(ash, 'me');
  await page.getByRole('switch', { name: /Private mode/ }).click();
  await expect(page.getByRole('switch', { name: /Private mode.*On until/ })).toBeChecked();

  await otherPage.reload();
  await expect(otherPage.getByText('Cam, 30')).toBeVisible();
  await expect(otherPage.getByText('Ash, 30')).toHaveCount(0);
});

test('a failed or cancelled purchase changes nothing, and a membership can be cancelled', async ({
  server,
  signIn,
  page,
}) => {
  const ash = await server.addMember();
  await signIn(ash, 'membership');
  await button(page, 'See VIP plans').click();
  await button(page, 'Continue').click();

  await setOutcome(page, 'declined');
  await button(page, 'Start VIP').click();
  await expect(page.getByText('The purchase failed')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Try again').click();

  await setOutcome(page, 'cancelled');
  await button(page, 'Start VIP').click();
  await expect(page.getByRole('alert')).toContainText('The purchase was cancelled');
  expect(await ash.call(billingApi.entitlement)).toMatchObject({ vip: false, state: 'none' });

  await setOutcome(page, 'approved');
  await button(page, 'Continue').click();
  await button(page, 'Start VIP').click();
  await button(page, 'Done').click();
  await button(page, 'Cancel membership').click();
  await button(page.getByRole('dialog'), 'Cancel membership').click();
  await expect(page.getByText(/^Cancelled\. You keep VIP until/)).toBeVisible();
  await expectAccessible(page);
  expect(await ash.call(billingApi.entitlement)).toMatchObject({ vip: true, plan: 'month' });
});
