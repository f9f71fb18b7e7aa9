import { randomUUID } from 'node:crypto';
import { profilesApi } from '@td/core/api/profiles';
import { coverageMask, identityBit } from '@td/core/rules/identity';
import { cellOf } from '@td/core/rules/place';
import { BERLIN, kmAway } from '../apps/server/test/members';
import { expectAccessible } from './support/accessibility';
import { button, heading, tile } from './support/locators';
import { expect, test } from './support/test';

/** Members without photos, in two statements, because adding them one by one takes a minute. */
async function addCrowd({ db, clock }, size: number) {
  const ids = Array.from({ length: size }, () => randomUUID());
  const account = (id) => ({ id, authUid: id, createdAt: clock.now() });
  const profile = (userId) => ({
    userId,
    displayName: 'Sam',
    birthdate: '1990-01-01',
    genderIdentity: 'nonbinary',
    interestedIn: ['woman'],
    identityBit: identityBit('nonbinary'),
    interestMask: coverageMask(['woman']),
    onboarded: true,
    ...cellOf(BERLIN),
  });
  await db.insertInto('users').values(ids.map(account)).execute();
  await db.insertInto('profiles').values(ids.map(profile)).execute();
}

test('filters work by keyboard, count as they change, and are kept', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember();
  await server.addMember({ displayName: 'Ada', age: 22 });
  await server.addMember({ displayName: 'Bo', age: 31, at: kmAway(3), genderIdentity: 'agender' });
  await server.addMember({ displayName: 'Cy', age: 31, at: kmAway(8), genderIdentity: 'man' });
  await server.addMember({ displayName: 'Di', age: 31, at: kmAway(45) });
  await signIn(me, 'matches');
  await expect(tile(page, 'Di')).toBeVisible();
  await expect(page.getByRole('heading', { name: /km$/ })).toHaveCount(4);
  await expectAccessible(page);

  await button(page, 'Filters').click();
  await expect(button(page, 'Show 4 members')).toBeVisible();
  await page.getByRole('slider', { name: 'Youngest age' }).press('PageUp');
  await expect(button(page, 'Show 3 members')).toBeVisible();
  const distance = page.getByRole('slider', { name: 'Distance' });
  await distance.press('ArrowLeft');
  await expect(distance).toHaveAttribute('aria-valuetext', 'Up to 40 km');
  await page.getByRole('checkbox', { name: 'All men' }).press('Space');
  await expect(button(page, 'Show 1 member')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show 1 member').press('Enter');

  await expect(page.getByTestId('member-tile')).toHaveText([/Bo, 31/]);
  await expect
    .poll(async () => (await me.call(profilesApi.me)).profile)
    .toMatchObject({ filterAgeMin: 23, filterDistanceKm: 40 });
  await page.reload();
  await button(page, 'Remove filter: 23+').click();
  await expect(tile(page, 'Ada')).toBeVisible();

  await button(page, 'Filters').click();
  await button(page, 'Reset').click();
  await expect(button(page, 'Show 4 members')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Remove filter: 40 km')).toBeVisible();
});

test('age thumbs that lie on each other part in either direction', async ({
  server,
  page,
  signIn,
}) => {
  await signIn(await server.addMember({ filterAgeMin: 50, filterAgeMax: 50 }), 'matches');
  const oldest = page.getByRole('slider', { name: 'Oldest age' });

  for (const { grabbedAt, draggedTo, ages } of [
    { grabbedAt: 2, draggedTo: 385, ages: '50+' },
    { grabbedAt: 42, draggedTo: 5, ages: '18–50' },
  ]) {
    await button(page, 'Filters').click();
    await oldest.hover({ position: { x: grabbedAt, y: 22 } });
    await page.mouse.down();
    await page.mouse.move(draggedTo, (await oldest.boundingBox()).y + 22, { steps: 40 });
    await page.mouse.up();
    await expect(page.getByRole('dialog').getByText(ages)).toBeVisible();
    await button(page, 'Close').click();
  }
});

test('Widen names the smallest change, and another town is offered when none helps', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember({ filterAgeMax: 35 });
  await server.addMember({ displayName: 'Ada', at: kmAway(90) });
  await server.addMember({ displayName: 'Bo', at: kmAway(2), age: 38 });
  await server.addMember({ displayName: 'Cy', at: { lat: 4.61, lng: -74.08 } });
  await signIn(me, 'matches');

  await expect(heading(page, 'No members match your filters')).toBeVisible();
  await expect(page.getByText('1 member is within 100 km.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Widen to 100 km').click();
  await expect(tile(page, 'Ada')).toBeVisible();

  await button(page, /^Widen to ages 18–/).click();
  await expect(tile(page, 'Bo')).toBeVisible();

  await button(page, 'Try another town').click();
  await page.getByRole('dialog').getByRole('textbox').fill('bogota');
  await button(page, /^Bogotá, /)
    .first()
    .click();
  await expect(page.getByTestId('member-tile')).toHaveText([/Cy, 30/]);
  await expect(button(page, 'Near Bogotá. Change place')).toBeVisible();
});

test('a profile opens at once, survives a reload, and leaves the grid when liked', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember();
  const traits = { about: '<b>hi</b>', pronouns: 'they/them', photos: 2, online: true };
  const ada = await server.addMember({ displayName: 'Ada', ...traits });
  await server.addMember({ displayName: 'Bo' });
  await signIn(me, 'matches');

  await page.route(`**/members/${ada.id}`, () => undefined, { times: 1 });
  await tile(page, 'Ada').click();
  await expect(heading(page, 'Ada, 30')).toBeVisible();
  await expect(page.getByText('Trans woman · they/them · Under 1 km')).toBeVisible();
  await expect(heading(page, 'Ada, 30').locator('..').getByLabel('Online')).toBeVisible();
  await expect(page).toHaveTitle('TD');

  await page.reload();
  await expect(page.getByText('<b>hi</b>')).toBeVisible();
  await expect(heading(page, 'Looking for').locator('..')).toContainText('Everyone');
  await button(page, 'Next photo').click();
  await expect(page.getByRole('img', { name: 'Photo 2 of 2 of Ada' })).toBeInViewport();
  await expectAccessible(page);

  await button(page, 'Like').click();
  await expect(page.getByText('Liked', { exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('member-tile')).toHaveText([/Bo, 30/]);

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(page).toHaveURL(/\/app\/me$/);
  await page.goBack();
  await expect(heading(page, 'Matches')).toBeVisible();

  await page.goto(`/app/members/${randomUUID()}`);
  await expect(heading(page, 'This member is unavailable')).toBeVisible();
});

test('skeletons give way to tiles with a photo, identity, band and online dot', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember();
  await server.addMember({ displayName: 'Ada', online: true });
  await server.addMember({ displayName: 'Bo', identityLabel: 'Femme', at: kmAway(7) });
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await page.route('**/members?*', (route) => answered.then(() => route.continue()));
  await signIn(me, 'matches');
  await expect(heading(page, 'Matches')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  answer();

  await expect(page.getByTestId('member-tile')).toHaveText([
    /Ada, 30Trans woman · <1\skm/,
    /Bo, 30Femme · 10\skm/,
  ]);
  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(tile(page, 'Ada').locator('img')).toHaveAttribute('src', /^data:image\/jpeg/);
  await expect(tile(page, 'Ada').getByLabel('Online')).toBeVisible();
  await expect(tile(page, 'Bo').getByLabel('Online')).toBeHidden();
});

test('1,000 members scroll by with at most 60 tiles mounted, and the place is kept', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember();
  await addCrowd(server, 999);
  await server.addMember({ displayName: 'Farthest', at: kmAway(40) });
  await page.route('**/members?*cursor=*', (route) => route.fulfill({ status: 502 }), { times: 2 });
  await signIn(me, 'matches');
  await expect(page.getByTestId('member-tile').first()).toBeVisible();

  const scrollToEnd = () =>
    page.getByTestId('paged-list').evaluate((list) => {
      list.scrollTop = list.scrollHeight;
      return list.querySelectorAll('[data-testid="member-tile"]').length;
    });
  const mounted: number[] = [];
  const scrollUntil = (target) =>
    expect
      .poll(async () => mounted.push(await scrollToEnd()) && target.isVisible(), {
        intervals: [30],
        timeout: 60_000,
      })
      .toBe(true);

  await scrollUntil(button(page, 'Try again'));
  expect(mounted.at(-1)).toBeGreaterThan(0);
  await button(page, 'Try again').click();
  await scrollUntil(tile(page, 'Farthest'));
  expect(Math.max(...mounted)).toBeLessThanOrEqual(60);

  const list = page.getByTestId('paged-list');
  const position = () => list.evaluate(({ scrollTop, scrollHeight }) => [scrollTop, scrollHeight]);
  await expect(button(page, 'Try another town')).toBeVisible();
  await tile(page, 'Farthest').scrollIntoViewIfNeeded();
  const before = await position();
  await tile(page, 'Farthest').click();
  await expect(heading(page, 'Looking for')).toBeVisible();
  expect(await position()).toEqual(before);
  await page.goBack();
  await expect(tile(page, 'Farthest')).toBeInViewport();
  expect(await position()).toEqual(before);
});

test('a free member sees a labelled ad after ten members, and a VIP sees none', async ({
  server,
  page,
  signIn,
}) => {
  const vip = await server.addMember({ plan: 'week' });
  const free = await server.addMember();
  await addCrowd(server, 11);
  await page.setViewportSize({ width: 390, height: 2000 });

  await signIn(free, 'matches');
  await expect(page.getByTestId('member-tile')).toHaveCount(12);
  await expect(button(page, /^Ad: /)).toHaveCount(1);

  await signIn(vip, 'matches');
  await expect(page.getByTestId('member-tile')).toHaveCount(12);
  await expect(button(page, /^Ad: /)).toHaveCount(0);
});
