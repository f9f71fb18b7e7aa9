import { addMessages, bodiesOf, chattingPair, numbered } from '../apps/server/test/chat';
import { expectAccessible } from './support/accessibility';
import { bubble, bubbles, interceptSocket, messageField, write } from './support/chat';
import { button } from './support/locators';
import { expect, test } from './support/test';

test('check 9: a message sent in airplane mode is pending, then delivered once', async ({
  server,
  signIn,
  page,
  otherPage,
}) => {
  const { ada, bo, id } = await chattingPair(server);
  const network = await interceptSocket(page);
  await signIn(ada, `conversations/${id}`);
  await signIn(bo, `conversations/${id}`, otherPage);
  await expect(page.getByText('Say hello to Bo')).toBeVisible();

  await page.context().setOffline(true);
  await network.setDown(true);
  await write(page, 'Coffee tomorrow?');
  await expect(bubble(page, 'Coffee tomorrow?')).toContainText('Pending');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expectAccessible(page);
  expect(await bodiesOf(bo, id)).toEqual([]);

  await network.setDown(false);
  await page.context().setOffline(false);
  await expect(bubbles(otherPage)).toHaveText([/Coffee tomorrow\?/]);
  await expect(bubble(page, 'Coffee tomorrow?')).toHaveAccessibleName(/Read$/);
  expect(await bodiesOf(bo, id)).toEqual(['Coffee tomorrow?']);

  await test.step('a lost ack leaves one bubble on each side', async () => {
    network.dropAt = 'message.ack';
    await write(page, 'At ten?');
    await write(page, 'Or later');
    await expect(bubble(page, 'Or later')).toHaveAccessibleName(/Read$/);
    expect(network.dropAt).toBeUndefined();
    for (const side of [page, otherPage]) {
      await expect(bubbles(side)).toHaveText([/Coffee/, /At ten/, /Or later/]);
    }
  });

  await test.step('typing shows, and ends with the message', async () => {
    await messageField(otherPage).pressSequentially('Ten');
    await expect(page.getByText('typing…')).toBeVisible();
    await messageField(otherPage).press('Enter');
    await expect(bubbles(page).last()).toHaveAccessibleName(/^Bo: Ten/);
    await expect(page.getByText('typing…')).toBeHidden();
  });
});

test('two messages sent offline survive the app being killed, and missed ones are fetched', async ({
  server,
  signIn,
  page,
}) => {
  const { ada, bo, id, boSocket } = await chattingPair(server);
  const network = await interceptSocket(page);
  await network.setDown(true);
  await signIn(ada, `conversations/${id}`);
  await write(page, 'First');
  await write(page, 'Second');
  await expect(bubbles(page)).toHaveText([/First.*Pending/, /Second.*Pending/]);

  await page.reload();
  await expect(button(page, /^Bo, /)).toBeVisible();
  await expect(bubbles(page)).toHaveText([/First.*Pending/, /Second.*Pending/]);
  await boSocket.say(id, 'Meanwhile');
  await network.setDown(false);

  await expect(bubble(page, 'Second')).toHaveAccessibleName(/Sent$/);
  await expect(bubbles(page)).toHaveText([/Meanwhile/, /First/, /Second/]);
  expect(await bodiesOf(bo, id)).toEqual(['Meanwhile', 'First', 'Second']);
});

test('a long history pages back, and the field takes 1,000 flags but not 1,001', async ({
  server,
  signIn,
  page,
}) => {
  const { ada, bo, id } = await chattingPair(server);
  await addMessages(server, bo, ada, ...numbered(70));
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(ada, `conversations/${id}`);
  await expect(bubble(page, 'Message 70')).toBeInViewport();

  await expect(async () => {
    await page.getByRole('log').press('Home');
    await expect(bubbles(page)).toHaveCount(70, { timeout: 1000 });
  }).toPass();
  await expect(bubbles(page)).toContainText(numbered(70));

  const flag = '🏳️‍⚧️';
  await messageField(page).fill(flag.repeat(1001));
  await expect(page.getByText('1001/1000')).toBeVisible();
  await expect(page.getByText('Use at most 1000 characters.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });

  await write(page, flag.repeat(1000));
  await expect(bubbles(page).last()).toHaveAccessibleName(/Sent$/);
  await expect(bubbles(page).last()).toBeInViewport();
  expect((await bodiesOf(bo, id)).at(-1)).toBe(flag.repeat(1000));
});
