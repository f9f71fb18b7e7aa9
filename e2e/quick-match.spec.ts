import type { Page } from '@playwright/test';
import { discoveryApi } from '@td/core/api/discovery';
import { likesApi } from '@td/core/api/likes';
import { kmAway } from '../apps/server/test/members';
import { expectAccessible } from './support/accessibility';
import { button, card, dialog, heading } from './support/locators';
import { expect, test } from './support/test';

async function drag(page: Page, by: number) {
  await page.mouse.move(195, 350);
  await page.mouse.down();
  await page.mouse.move(195 + by, 360, { steps: 6 });
  await page.mouse.up();
}

async function addNeighbours(server) {
  const ada = await server.addMember({ displayName: 'Ada', photos: 2 });
  const bo = await server.addMember({ displayName: 'Bo', at: kmAway(3) });
  return { ada, bo };
}

const swipeOn = async (me, { id }) =>
  (await me.call(discoveryApi.member, { params: { id } })).relation.swipe;

test('check 2: liking someone who liked you in Quick Match shows the overlay', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember();
  const { ada, bo } = await addNeighbours(server);
  await ada.call(likesApi.swipe, { body: { toUser: me.id, decision: 'like' } });
  await signIn(me, 'matches');
  await button(page, 'Quick Match').click();
  await expect(card(page, 'Ada')).toBeVisible();
  await expectAccessible(page);

  await drag(page, 20);
  await expect(card(page, 'Ada')).toBeVisible();
  await drag(page, 170);

  const overlay = dialog(page, 'It’s a match');
  await expect(overlay).toContainText('You and Ada like each other.');
  await expectAccessible(page);
  for (const [one, other] of [
    [me, ada],
    [ada, me],
  ]) {
    const { items } = await one.call(likesApi.list, { query: { segment: 'mutual' } });
    expect(items.map(({ member }) => member.id)).toEqual([other.id]);
  }

  await page.keyboard.press('ArrowRight');
  await button(page, 'Keep browsing').click();
  await expect(card(page, 'Bo')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await expect(heading(page, 'You’ve seen everyone nearby')).toBeVisible();
  await expect.poll(() => swipeOn(me, bo)).toBe('pass');
});

test('check 3: a free member who taps undo gets the upgrade sheet, and the swipe stays', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember();
  const { ada } = await addNeighbours(server);
  await signIn(me, 'quick-match');
  await button(page, 'Pass').click();
  await expect.poll(() => swipeOn(me, ada)).toBe('pass');

  await button(page, 'Undo').click();

  await expect(page.getByRole('dialog')).toContainText('VIP');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(card(page, 'Bo')).toBeVisible();
  expect(await swipeOn(me, ada)).toBe('pass');
});

test('check 4: a VIP undoes a like of 2 minutes ago, and the card returns', async ({
  server,
  page,
  signIn,
}) => {
  const me = await server.addMember({ plan: 'week' });
  const { ada } = await addNeighbours(server);
  await me.call(likesApi.swipe, { body: { toUser: ada.id, decision: 'like' } });
  server.clock.advance(2 * 60_000);
  await signIn(me, 'quick-match');
  await expect(card(page, 'Bo')).toBeVisible();

  await button(page, 'Undo').click();

  await expect(card(page, 'Ada')).toBeVisible();
  expect(await server.db.selectFrom('swipes').select('undone').execute()).toEqual([
    { undone: true },
  ]);
  await button(page, 'Undo').click();
  await expect(page.getByRole('alert')).toContainText('Nothing to undo');
});

test('offline, a banner stays and swiping waits for the connection', async ({
  server,
  page,
  context,
  signIn,
}) => {
  const me = await server.addMember();
  const { ada } = await addNeighbours(server);
  await signIn(me, 'quick-match');
  await expect(card(page, 'Ada')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await expect(button(page, 'Like')).toBeDisabled();
  await drag(page, 170);
  await page.keyboard.press('ArrowRight');
  await expect(card(page, 'Ada')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await button(page, 'Like').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect.poll(() => swipeOn(me, ada)).toBe('like');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a tap that opens a profile presses nothing on it', async ({ server, page, signIn }) => {
    const me = await server.addMember();
    const bo = await server.addMember({ displayName: 'Bo' });
    await signIn(me, `members/${bo.id}`);
    const like = await button(page, 'Like').boundingBox();
    await page.goto('/app/quick-match');
    await card(page, 'Bo').tap({ trial: true });

    await page.touchscreen.tap(like.x + like.width / 2, like.y + like.height / 2);

    await expect(heading(page, 'Looking for')).toBeVisible();
    await button(page, 'Pass').tap();
    await expect.poll(() => swipeOn(me, bo)).toBe('pass');
  });
});
