import { photosApi } from '@td/core/api/photos';
import { profilesApi } from '@td/core/api/profiles';
import sharp from 'sharp';
import { reviewPhoto } from '../apps/server/src/features/photos/review';
import { colourAt, plainImage } from '../apps/server/test/images';
import type { TestMember } from '../apps/server/test/members';
import { expectAccessible } from './support/accessibility';
import { button, dialog, field, heading } from './support/locators';
import { pickFiles } from './support/photos';
import { expect, test } from './support/test';

const profileOf = async (member: TestMember) => (await member.call(profilesApi.me)).profile;
const keysOf = async (member: TestMember) =>
  (await profileOf(member))?.photos.map(({ key }) => key);

test('editing a profile raises its completeness, and asks before losing text', async ({
  server,
  page,
  signIn,
}) => {
  const member = await server.addMember({ displayName: 'Old Name' });
  await signIn(member, 'me');
  await expect(page.getByText('Your profile is 60% complete')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Write about yourself (+20%)').click();

  const about = '<b>hi</b> I like night markets, bad puns and long bike rides.';
  await field(page, 'About me').fill(about);
  await field(page, 'Name').fill('R');
  await button(page, 'Save').click();
  await expect(page.getByText('Use at least 2 characters.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Name').fill('Robin');
  await field(page, 'Pronouns').fill('they/them');
  await page.getByRole('radio', { name: 'Agender' }).click();
  await button(page, 'Save').click();

  await expect(heading(page, 'Robin, 30')).toBeVisible();
  await expect(page.getByText('Agender · they/them')).toBeVisible();
  await expect(page.getByText('Your profile is 80% complete')).toBeVisible();
  await expect(page.getByText('Old Name')).toHaveCount(0);
  expect((await profileOf(member))?.about).toBe(about);
});

test('photos are reordered by dragging and by buttons, and removed', async ({
  server,
  page,
  signIn,
}) => {
  const member = await server.addMember({ photos: 3 });
  const [first, second, third] = member.photoKeys;
  await signIn(member, 'edit-profile');

  await button(page, 'Photo 1 of 3, Main').hover();
  const target = await button(page, 'Photo 3 of 3').boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => keysOf(member)).toEqual([second, third, first]);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Photo 3 of 3').click();
  await expectAccessible(page);
  await button(page, 'Move earlier').click();
  await expect.poll(() => keysOf(member)).toEqual([second, first, third]);

  await button(page, 'Photo 1 of 3, Main').click();
  await button(page, 'Remove photo').click();
  await button(dialog(page, 'Remove this photo?'), 'Remove photo').click();
  await expect.poll(() => keysOf(member)).toEqual([first, third]);
});

test.describe('where photos are reviewed', () => {
  test.use({ env: { PHOTO_REVIEW: 'manual' } });

  test('a rejected photo is replaced by pictures that the app converts', async ({
    server,
    page,
    signIn,
  }) => {
    const member = await server.addMember();
    await reviewPhoto(server, member.photoKeys[0], 'rejected');
    await signIn(member, 'me');
    await button(page, 'Add another photo').click();

    const sideways = plainImage(1600, 1200).withMetadata({ orientation: 6 });
    const disc = Buffer.from('<svg width="64" height="64"><circle cx="32" cy="32" r="16"/></svg>');
    await pickFiles(
      button(page, 'Add photos'),
      { mimeType: 'image/jpeg', buffer: await sideways.jpeg().toBuffer() },
      { mimeType: 'image/webp', buffer: await sharp(disc).webp().toBuffer() },
      { mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') },
    );
    await expect(page.getByText('We couldn’t read that picture.')).toBeVisible();
    await expect(button(page, 'Photo 2 of 2, In review')).toBeVisible();

    const [upright, clear] = await Promise.all(
      (await keysOf(member)).map(
        async (key) => (await member.send(photosApi.full, { params: { key } })).rawPayload,
      ),
    );
    expect(await sharp(upright).metadata()).toMatchObject({ width: 810, height: 1080 });
    expect(await colourAt(clear, 0, 0)).toEqual([255, 255, 255]);
  });
});

test('settings change the distance and the town, and sign out', async ({
  server,
  page,
  signIn,
}) => {
  const member = await server.addMember();
  await signIn(member, 'settings');
  await page.getByRole('slider', { name: 'Distance' }).press('End');
  await expect.poll(async () => (await profileOf(member))?.filterDistanceKm).toBe(500);
  await expectAccessible(page);

  await button(page, /^Location/).click();
  await field(page, 'Town or city').fill('Portland');
  await expect(button(page, 'Portland, Oregon, United States')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Portland, Maine, United States/).click();
  await expect(button(page, /^Location.*Portland/)).toBeVisible();
  expect((await profileOf(member))?.town?.region).toBe('Maine');

  await button(page, /^Sign out/).click();
  await button(dialog(page, 'Sign out?'), 'Sign out').click();
  await expect(page).toHaveURL(/welcome/);
});
