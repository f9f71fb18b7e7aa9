import sharp from 'sharp';
import { kmAway } from '../apps/server/test/members';
import { scaleText } from './support/layout';
import { button, field, heading, tile } from './support/locators';
import { expect, test } from './support/test';

const SMALL_PHONE = { width: 320, height: 568 };
const ABOVE_KEYBOARD = { width: 320, height: 315 };

test.use({ viewport: SMALL_PHONE });

test('nothing floats over Widen at the end of a short list', async ({ server, page, signIn }) => {
  const me = await server.addMember();
  await server.addMember({ displayName: 'Ada' });
  await server.addMember({ displayName: 'Bo', at: kmAway(90) });
  await signIn(me, 'matches');

  const widen = await button(page, 'Widen to 100 km').boundingBox();
  const quickMatch = await button(page, 'Quick Match').boundingBox();

  expect(quickMatch.y + quickMatch.height).toBeLessThan(widen.y);
});

test('towns are suggested above the keyboard, and the position is a press away', async ({
  server,
  page,
  context,
  signIn,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.52, longitude: 13.4 });
  await signIn(await server.addMember(), 'matches');
  await button(page, /Change place$/).click();
  await page.setViewportSize(ABOVE_KEYBOARD);

  await field(page, 'Town or city').fill('portland');
  await expect(button(page, /^Portland, /).nth(1)).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await expect(button(page, /^Portland, /).first()).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.setViewportSize(SMALL_PHONE);
  await button(page, 'Near Portland. Change place').click();
  await page.getByRole('radio', { name: /Use my position/ }).click();
  await expect(button(page, 'Near you. Change place')).toBeVisible();
});

test('a profile’s text scrolls under a bar that keeps the name', async ({
  server,
  page,
  context,
  signIn,
}) => {
  const me = await server.addMember();
  await server.addMember({ displayName: 'Ada', about: 'A line about me.\n'.repeat(20).trim() });
  await signIn(me, 'matches');
  await tile(page, 'Ada').click();
  const bar = button(page, 'Back').locator('../..');
  await expect(bar).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');

  await button(page, 'Pass').scrollIntoViewIfNeeded();

  await expect(heading(page, 'Ada, 30')).not.toBeInViewport();
  await expect(bar).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await expect(bar).toContainText('Ada, 30');

  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await expect(bar).not.toContainText('Ada');
});

test('a long name leaves a tile’s age and a profile’s arrow in sight', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember();
  const name = 'Maximiliana Wolkenstein-Hohen';
  const words = { identityLabel: 'Transfeminine and genderqueer', pronouns: 'she/they' };
  await server.addMember({ displayName: name, photos: 2, online: true, ...words });
  await signIn(me, 'matches');

  const age = tile(page, name).getByText(', 30', { exact: true });
  await expect(age).toBeInViewport({ ratio: 1 });
  const { y, height } = await age.boundingBox();
  expect(await tile(page, name).getByText(name).boundingBox()).toMatchObject({ y, height });

  await tile(page, name).click();
  await expect(async () => {
    const arrow = await button(page, 'Next photo').boundingBox();
    expect(arrow.y + arrow.height).toBeLessThan(
      (await heading(page, `${name}, 30`).boundingBox()).y,
    );
  }).toPass();
});

test('with large text, a long identity leaves a tile’s name and band in sight', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember();
  await server.addMember({ displayName: 'Ada', identityLabel: 'Transfeminine and genderqueer' });
  await signIn(me, 'matches');
  const facts = tile(page, 'Ada').getByText(/genderqueer.*<1.km/);
  await expect(facts).toBeVisible();

  await page.evaluate(scaleText, 2);

  expect(await facts.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
  await expect(facts).toBeInViewport({ ratio: 1 });
  await expect(tile(page, 'Ada').getByText('Ada')).toBeInViewport({ ratio: 1 });
});

test('with large text, the words on a profile’s photo stop at 130%', async ({
  server,
  page,
  signIn,
}) => {
  const ada = await server.addMember();
  await signIn(await server.addMember(), `members/${ada.id}`);
  const facts = page.getByText('Trans woman · Under 1 km');
  await expect(facts).toHaveCSS('font-size', '14px');

  await page.evaluate(scaleText, 2);

  await expect(facts).toHaveCSS('font-size', '18.2px');
});

test('a name has AA contrast on a white photo, above a caption of many lines', async ({
  server,
  page,
  signIn,
}) => {
  /** The lightest grey on which white has a contrast of 4.5. */
  const LIGHTEST_GROUND = 0x76;
  const me = await server.addMember();
  const words = { identityLabel: 'Transfeminine and genderqueer', pronouns: 'she/they' };
  const ada = await server.addMember({ displayName: 'Ada', ...words });
  const create = { width: 300, height: 400, channels: 3, background: 'white' } as const;
  const white = await sharp({ create }).jpeg().toBuffer();
  for (const key of server.storedFiles.keys()) server.storedFiles.set(key, white);

  for (const path of ['matches', 'quick-match', `members/${ada.id}`]) {
    await signIn(me, path);
    const name = page
      .getByText(/^\W?Ada\W?(, 30)?$/)
      .filter({ visible: true })
      .first();
    await expect(name).toBeVisible();
    await page.evaluate(scaleText, 2);
    const { x, y } = await name.boundingBox();
    const greyAt = async (top: number) => {
      const pixel = await page.screenshot({ clip: { x: x - 4, y: top, width: 1, height: 1 } });
      return (await sharp(pixel).raw().toBuffer())[0];
    };

    // The photo has loaded once it shows above the name.
    await expect.poll(() => greyAt(y - 20)).toBeGreaterThan(LIGHTEST_GROUND + 15);
    expect(await greyAt(y), path).toBeLessThanOrEqual(LIGHTEST_GROUND);
  }
});
