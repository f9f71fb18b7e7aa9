import type { Locator, Page } from '@playwright/test';
import { photoFileNames } from '../apps/server/src/features/photos/files';
import { kmAway } from '../apps/server/test/members';
import { button, card, heading } from './support/locators';
import { expect, test } from './support/test';

const MIDDLE = { x: 195, y: 350 };

const poseOf = (stackCard: Locator) =>
  stackCard.evaluate((element) => {
    const { a, b, e } = new DOMMatrix(getComputedStyle(element).transform);
    return { x: Math.round(e) + 0, degrees: Math.round((Math.atan2(b, a) * 180) / Math.PI) + 0 };
  });

const stamp = (stackCard: Locator, word: string) => stackCard.getByText(word).locator('..');
const photoOf = (stackCard: Locator) => stackCard.locator('img').last();
const pullTo = (page: Page, by: number) => page.mouse.move(MIDDLE.x + by, MIDDLE.y, { steps: 10 });

const asDataUri = (server, key: string) =>
  `data:image/jpeg;base64,${server.storedFiles.get(photoFileNames(key)[0]).toString('base64')}`;

for (const [reducedMotion, tilt] of [
  ['no-preference', 1],
  ['reduce', 0],
] as const) {
  test(`a dragged card shows its stamp and springs back, with motion at ${reducedMotion}`, async ({
    server,
    page,
    signIn,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await server.addMember({ displayName: 'Ada' });
    await signIn(await server.addMember(), 'quick-match');
    const ada = card(page, 'Ada');
    await ada.hover();
    await page.mouse.move(MIDDLE.x, MIDDLE.y);
    await page.mouse.down();

    for (const { side, shown, hidden } of [
      { side: 1, shown: 'LIKE', hidden: 'PASS' },
      { side: -1, shown: 'PASS', hidden: 'LIKE' },
    ]) {
      await pullTo(page, side * 160);
      await expect(stamp(ada, shown)).toHaveCSS('opacity', '1');
      await expect(stamp(ada, hidden)).toHaveCSS('opacity', '0');
      expect(Math.sign((await poseOf(ada)).degrees)).toBe(side * tilt + 0);
    }
    await pullTo(page, 0);
    await page.mouse.up();

    await expect.poll(() => poseOf(ada)).toEqual({ x: 0, degrees: 0 });
    expect(await server.db.selectFrom('swipes').selectAll().execute()).toEqual([]);
  });
}

test('taps and the down arrow turn a card’s photos, and the up arrow opens the profile', async ({
  server,
  page,
  signIn,
}) => {
  const { photoKeys } = await server.addMember({ displayName: 'Ada', photos: 3, about: 'Hello' });
  await signIn(await server.addMember(), 'quick-match');
  const ada = card(page, 'Ada');
  const shows = (index: number) =>
    expect(photoOf(ada)).toHaveAttribute('src', asDataUri(server, photoKeys[index]));
  await expect(ada).toContainText('Hello');
  await shows(0);

  await ada.click({ position: { x: 300, y: 200 } });
  await shows(1);
  await page.keyboard.press('ArrowDown');
  await shows(2);
  await ada.click({ position: { x: 40, y: 200 } });
  await shows(1);

  await page.keyboard.press('ArrowUp');
  await expect(heading(page, 'Looking for')).toBeVisible();
});

test('the next cards and their photos are there when the network stalls', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember();
  const photoKeys: string[] = [];
  for (let place = 0; place < 32; place++) {
    const member = await server.addMember({ displayName: `N${place}`, at: kmAway(1.5 * place) });
    photoKeys.push(...member.photoKeys);
  }
  const loaded = new Set<string>();
  page.on('requestfinished', (request) => loaded.add(new URL(request.url()).pathname));
  const pass = async (place: number) => {
    await expect(card(page, `N${place}`)).toBeVisible();
    await page.keyboard.press('ArrowLeft');
  };
  await signIn(me, 'quick-match');
  for (let place = 0; place < 27; place++) await pass(place);

  // The last two are on the second page.
  await expect
    .poll(() => photoKeys.slice(27).every((key) => loaded.has(`/photos/${key}`)))
    .toBe(true);
  await page.route(/\/(members|photos|swipes)/, () => undefined);

  for (let place = 27; place < 32; place++) {
    const photo = asDataUri(server, photoKeys[place]);
    await expect(photoOf(card(page, `N${place}`))).toHaveAttribute('src', photo);
    await pass(place);
  }
});

test('Widen refills a stack that has run out', async ({ server, page, signIn }) => {
  await server.addMember({ displayName: 'Ada' });
  await server.addMember({ displayName: 'Bo', at: kmAway(90) });
  await signIn(await server.addMember(), 'quick-match');
  await button(page, 'Pass').click();
  await expect(heading(page, 'You’ve seen everyone nearby')).toBeVisible();

  await button(page, 'Widen to 100 km').click();

  await expect(card(page, 'Bo')).toBeVisible();
});
