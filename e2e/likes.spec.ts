import type { Page } from '@playwright/test';
import { addLikers, block, like, undo } from '../apps/server/test/likes';
import { kmAway } from '../apps/server/test/members';
import { expectAccessible } from './support/accessibility';
import { button, dialog, heading } from './support/locators';
import { expect, test } from './support/test';

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const hiddenTiles = (page: Page) => button(page, /^Hidden like/);
const tiles = (page: Page) => page.getByRole('tabpanel').getByTestId('member-tile');

/** In the order on the screen: the list recycles its cells, so the document's order can differ. */
async function expectTiles(page: Page, ...texts: RegExp[]) {
  const read = () =>
    tiles(page).evaluateAll((nodes) =>
      nodes
        .map((node) => ({ text: node.textContent, box: node.getBoundingClientRect() }))
        .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
        .map(({ text }) => text),
    );
  await expect.poll(read).toEqual(texts.map((text) => expect.stringMatching(text)));
}

test('check 2: a like returned in Quick Match shows the overlay, and each in the other’s Mutual', async ({
  server,
  signIn,
  page,
  otherPage,
}) => {
  const ash = await server.addMember({ displayName: 'Ash' });
  const bo = await server.addMember({ displayName: 'Bo' });
  await like(bo, ash);
  await signIn(bo, 'likes', otherPage);
  await expect(tab(otherPage, 'I liked, 1')).toBeVisible();

  await signIn(ash, 'quick-match');
  await button(page, 'Like').click();
  await expect(dialog(page, 'It’s a match')).toContainText('Bo');

  await expect(otherPage.getByRole('alert')).toContainText('It’s a match! Ash likes you too.');
  await button(otherPage, 'View').click();
  await expect(button(otherPage, /^Ash, 30, .*New match/)).toBeVisible();
  await expectAccessible(otherPage);

  await page.goto('/app/likes?segment=mutual');
  await button(page, 'Chat with Bo').click();
  await expect(dialog(page, 'Chat with your matches')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'More options for Bo').click();
  await button(page, 'Unmatch').click();
  await button(dialog(page, 'Unmatch Bo?'), 'Unmatch').click();
  for (const phone of [page, otherPage])
    await expect(phone.getByText('No matches yet')).toBeVisible();
});

test('check 7: a free member sees a count and blurred tiles, which a purchase reveals in place', async ({
  server,
  signIn,
  page,
}) => {
  const ash = await server.addMember();
  const likers = [
    await server.addMember({ displayName: 'Wren' }),
    await server.addMember({ displayName: 'Jonah' }),
  ];
  for (const liker of likers) await like(liker, ash);

  const received: Promise<string>[] = [];
  page.on('response', (response) => {
    const isApi = !new URL(response.url()).pathname.startsWith('/app/');
    if (isApi)
      received.push(
        response.text().then(
          (body) => response.url() + body,
          () => '',
        ),
      );
  });
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => received.push(Promise.resolve(String(payload)))),
  );
  await signIn(ash, 'likes');
  await expect(tab(page, 'Liked me, 2')).toBeVisible();
  await expect(page.getByText('2 members like you')).toBeVisible();
  await expect(hiddenTiles(page)).toHaveCount(2);
  await expect(hiddenTiles(page).first().locator('[style*="backdrop-filter"]')).toHaveCSS(
    'backdrop-filter',
    /blur/,
  );
  await expectAccessible(page);

  const everything = (await Promise.all(received)).join();
  expect(everything).toContain('"locked":true');
  for (const { id, displayName, photoKeys } of likers) {
    for (const clue of [id, displayName, ...photoKeys]) expect(everything).not.toContain(clue);
  }

  await hiddenTiles(page).first().click();
  await expect(dialog(page, 'See who likes you')).toBeVisible();
  await page.getByRole('radio', { name: /1 week/ }).click();
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await expect(page.getByText('No payment is taken')).toBeVisible();
  await button(page, 'Start VIP').click();
  await expect(page.getByText('VIP is active')).toBeVisible();
  await button(page, 'Done').click();

  await expectTiles(page, /New.*Jonah/, /New.*Wren/);
  await expect(hiddenTiles(page)).toHaveCount(0);
  await expectAccessible(page);
});

test('likes come and go live, and seeing them clears the badge on every device', async ({
  server,
  signIn,
  page,
  otherPage,
}) => {
  const ash = await server.addMember({ plan: 'month' });
  const wren = await server.addMember({ displayName: 'Wren', plan: 'week' });
  const jonah = await server.addMember({ displayName: 'Jonah' });
  await signIn(ash, 'me');
  await signIn(ash, 'me', otherPage);
  await expect(tab(page, 'Likes')).toBeVisible();

  await like(wren, ash);
  await expect(tab(otherPage, 'Likes, 1 new')).toBeVisible();
  await tab(page, 'Likes, 1 new').click();
  await expect(tab(otherPage, 'Likes')).toBeVisible();

  await like(jonah, ash);
  await expectTiles(page, /New.*Jonah/, /New.*Wren/);
  await undo(wren);
  await expectTiles(page, /Jonah/);
  await expect(tab(page, 'Liked me, 1')).toBeVisible();

  await expect(tab(page, 'Likes')).toBeVisible();
  await tab(page, 'Me').click();
  await tab(page, 'Likes').click();
  await expect(tiles(page)).not.toContainText('New');
  await block(jonah, ash);
  await expect(page.getByText('No likes waiting')).toBeVisible();
  await expectAccessible(page);
});

test('a VIP sorts, passes, takes it back and likes back from the tiles', async ({
  server,
  signIn,
  page,
}) => {
  const ash = await server.addMember({ plan: 'month' });
  await like(await server.addMember({ displayName: 'Wren', at: kmAway(3) }), ash);
  await like(await server.addMember({ displayName: 'Jonah', at: kmAway(20) }), ash);
  await signIn(ash, 'likes');
  await expectTiles(page, /Jonah.*25\skm.*just now/, /Wren.*5\skm.*just now/);

  await button(page, /Sort by nearest/).click();
  await expectTiles(page, /Wren/, /Jonah/);
  await button(page, 'Pass on Jonah').click();
  await expect(tab(page, 'Liked me, 1')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(tiles(page)).toHaveCount(2);

  await button(page, 'Like Wren back').click();
  await button(page, 'Keep browsing').click();
  await expectTiles(page, /Jonah/);
  await tab(page, 'Mutual, 1').click();
  await expect(button(page, /^Wren, 30, New match/)).toBeVisible();
  await tab(page, 'I liked, 1').click();
  await expectTiles(page, /Mutual.*Wren/);
  await tiles(page).click();
  await expect(heading(page, 'Wren, 30')).toBeVisible();
});

test('a segment pages, and keeps its place while another is shown', async ({
  server,
  signIn,
  page,
}) => {
  const ash = await server.addMember({ plan: 'month' });
  const oldest = (await addLikers(server, ash, ash, 40)).at(-1) ?? '';
  await server.db
    .updateTable('profiles')
    .set({ displayName: 'Zed' })
    .where('userId', '=', oldest)
    .execute();
  await signIn(ash, 'likes');

  const last = button(page, 'Like Zed back');
  await tiles(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(last).toBeInViewport({ timeout: 300 });
  }).toPass();

  await tab(page, 'Mutual').click();
  await expect(last).toBeHidden();
  await tab(page, 'Liked me, 40').click();
  await expect(last).toBeInViewport();
});
