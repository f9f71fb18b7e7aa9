import { kmAway } from '../apps/server/test/members';
import { button, tile } from './support/locators';
import { expect, test } from './support/test';

test('Tab visits every member of a long list in order, down and up', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember({ plan: 'week', filterDistanceKm: 100 });
  const names = Array.from({ length: 30 }, (_, place) => `Member ${place}`);
  for (const [place, displayName] of names.entries())
    await server.addMember({ displayName, at: kmAway(3 * place) });
  await signIn(me, 'matches');
  await expect(tile(page, names[0])).toBeVisible();
  await button(page, 'Quick Match').focus();

  for (const name of names) {
    await page.keyboard.press('Tab');
    await expect(tile(page, name)).toBeFocused();
  }
  for (const name of names.toReversed().slice(1)) {
    await page.keyboard.press('Shift+Tab');
    await expect(tile(page, name)).toBeFocused();
  }
});

test('the focus stays in a profile’s photos, and comes back to the tile', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember();
  await server.addMember({ displayName: 'Ada' });
  await server.addMember({ displayName: 'Bo', photos: 2, at: kmAway(3) });
  await signIn(me, 'matches');
  const photo = (position: number) =>
    page
      .getByRole('group', { name: 'Photos of Bo' })
      .getByRole('img', { name: `Photo ${position} of 2` });

  await tile(page, 'Bo').press('Enter');
  await button(page, 'Next photo').press('Enter');
  await expect(photo(2)).toBeInViewport({ ratio: 1 });
  await button(page, 'Previous photo').press('Enter');
  await expect(photo(1)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Previous photo')).toBeFocused();

  await button(page, 'Back').press('Enter');
  await expect(tile(page, 'Bo')).toBeFocused();
});
