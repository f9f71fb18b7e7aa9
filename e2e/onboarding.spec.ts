import type { Page } from '@playwright/test';
import { profilesApi } from '@td/core/api/profiles';
import { latestBirthdateFor, utcDate } from '@td/core/rules/age';
import { plainImage } from '../apps/server/test/images';
import { like } from '../apps/server/test/likes';
import { PASSWORD } from '../apps/server/test/members';
import { expectAccessible } from './support/accessibility';
import { button, dialog, field, heading, tile } from './support/locators';
import { pickFiles } from './support/photos';
import { expect, test } from './support/test';

async function signUp(page: Page) {
  await page.goto('/');
  await button(page, 'Sign up with email').click();
  await field(page, 'Email').fill('sam@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

async function enterBirthdate(page: Page, birthdate: string) {
  const [year, month, day] = birthdate.split('-');
  for (const [name, digits] of Object.entries({ Day: day, Month: month, Year: year })) {
    await field(page, name).fill(digits);
  }
  await button(page, 'Continue').click();
}

async function introduce(page: Page) {
  await field(page, 'Name').fill('Sam');
  await page.getByRole('radio', { name: 'Non-binary' }).click();
  await page.getByRole('checkbox', { name: 'Everyone' }).click();
  await button(page, 'Continue').click();
}

async function addPhoto(page: Page) {
  const buffer = await plainImage(900, 1200).jpeg().toBuffer();
  await pickFiles(button(page, 'Add a photo'), { buffer, mimeType: 'image/jpeg' });
}

test('check 1: a 17-year-old is refused with an age message, and no profile exists', async ({
  server,
  page,
}) => {
  await signUp(page);
  await expect(heading(page, 'When were you born?')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('Enter the day, month and year');
  await expectAccessible(page);

  await enterBirthdate(page, latestBirthdateFor(17, utcDate(server.clock.now())));
  await button(page, 'Yes, I’m 17').click();
  await expect(dialog(page, 'You must be 18 or older')).toBeVisible();
  await expect(page).toHaveURL(/welcome/);
  for (const table of ['users', 'profiles'] as const) {
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test('a newcomer signs up, sees who is near their town, and matches', async ({ server, page }) => {
  const ada = await server.addMember({ displayName: 'Ada', at: { lat: 4.63, lng: -74.08 } });
  await server.addMember({ displayName: 'Far away' });
  await signUp(page);
  await enterBirthdate(page, '1996-05-04');
  await button(page, /^Yes, I’m/).click();
  await expect(heading(page, 'Introduce yourself')).toBeVisible();
  await expectAccessible(page);
  await introduce(page);
  await addPhoto(page);
  await expect(button(page, 'Change photo')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: /Choose a town/ }).click();
  const town = field(page, 'Town or city');
  await town.fill('Little Snoring');
  await expect(page.getByText('try a nearby town')).toBeVisible();
  await town.fill('bogota');
  await expect(button(page, /^Bogotá, /)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Bogotá, /).click();
  await button(page, 'See who’s nearby').click();

  await expect(tile(page, 'Ada')).toBeVisible();
  await expect(page.getByText('Far away')).toHaveCount(0);
  const sam = await server.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', 'sam@example.com')
    .executeTakeFirstOrThrow();
  await like(ada, sam);
  await tile(page, 'Ada').click();
  await button(page, /^Like( Ada)?$/).click();
  await expect(dialog(page, 'It’s a match')).toContainText('You and Ada');
});

test('onboarding keeps what was typed, resumes, and sends only a rounded position', async ({
  server,
  page,
  context,
  signIn,
}) => {
  const newcomer = await server.addMember({ onboarded: false });
  await signIn(newcomer);
  await enterBirthdate(page, '1996-05-04');
  await button(page, /^Yes, I’m/).click();
  await expect(heading(page, 'Introduce yourself')).toBeVisible();
  await page.reload();

  await page.route('**/me/profile', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await introduce(page);
  await expect(page.getByRole('alert')).toContainText('Try again');
  await button(page, 'Continue').click();
  await page.route('**/photos', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await addPhoto(page);
  await button(page, 'Try again').click();
  await expect(button(page, 'Change photo')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Change photo')).toBeVisible();

  await page.getByRole('radio', { name: /Use my position/ }).click();
  await expect(dialog(page, 'Choose a town')).toContainText('Location is turned off');
  await button(page, 'Close').click();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.85661, longitude: 2.35222 });
  await page.getByRole('radio', { name: /Use my position/ }).click();
  await expect(page.getByRole('radio', { name: /Use my position/ })).toBeChecked();
  const sent = page.waitForRequest('**/me/location');
  await button(page, 'See who’s nearby').click();
  expect((await sent).postDataJSON()).toEqual({ lat: 48.86, lng: 2.35 });
  await expect(heading(page, 'Matches')).toBeVisible();
  expect((await newcomer.call(profilesApi.me)).profile?.displayName).toBe('Sam');
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a birthdate is shown and stored as it was typed', async ({ server, page, signIn }) => {
      const newcomer = await server.addMember({ onboarded: false });
      await signIn(newcomer);
      await enterBirthdate(page, '2000-03-15');
      await expect(page.getByRole('dialog')).toContainText('March 15, 2000');
      await button(page, /^Yes, I’m/).click();
      await expect(heading(page, 'Introduce yourself')).toBeVisible();
      expect((await newcomer.call(profilesApi.me)).profile?.birthdate).toBe('2000-03-15');
    });
  });
}
