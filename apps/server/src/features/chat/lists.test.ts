import { chatApi } from '@td/core/api/chat';
import { profilesApi } from '@td/core/api/profiles';
import { expect, it } from 'vitest';
import { addMessages, chattingPair, numbered } from '../../../test/chat';
import { addMembers } from '../../../test/flirts';
import { setUpServer } from '../../../test/setup';

const server = setUpServer();

it('lists the latest conversation first, with its last message and unread count', async () => {
  const [me, quiet, busy] = await addMembers(server, 3);
  await addMessages(server, busy, me, 'One');
  server.clock.advance(1000);
  await addMessages(server, me, quiet, 'Hello');
  server.clock.advance(1000);
  const id = await addMessages(server, busy, me, 'Two');

  expect((await me.call(chatApi.list)).items).toMatchObject([
    {
      id,
      member: { id: busy.id, displayName: busy.displayName, status: 'visible' },
      lastMessage: { body: 'Two' },
      lastMessageAt: server.clock.now().toISOString(),
      unreadCount: 2,
    },
    { member: { id: quiet.id }, lastMessage: { body: 'Hello' }, unreadCount: 0 },
  ]);
  expect((await me.call(chatApi.list, { query: { show: 'unread' } })).items).toMatchObject([
    { id },
  ]);
});

it('pages through conversations of one instant, each exactly once', async () => {
  const [me, ...others] = await addMembers(server, 33);
  for (const other of others) await addMessages(server, other, me, 'Hello');

  const first = await me.call(chatApi.list);
  const second = await me.call(chatApi.list, { query: { cursor: first.nextCursor ?? '' } });

  const listed = [...first.items, ...second.items].map(({ member }) => member.id);
  expect(listed.sort()).toEqual(others.map(({ id }) => id).sort());
  expect([first.items.length, second.nextCursor]).toEqual([30, null]);
});

it('pages back through history unmoved by new messages, with cursors that only their owner can use', async () => {
  const [ada, bo] = await addMembers(server, 2);
  const id = await addMessages(server, ada, bo, ...numbered(35));
  const first = await bo.call(chatApi.messages, { params: { id } });
  await addMessages(server, ada, bo, 'Between pages');
  const next = { params: { id }, query: { cursor: first.nextCursor ?? '' } };

  const second = await bo.call(chatApi.messages, next);

  expect([...first.items, ...second.items].map(({ body }) => body)).toEqual(numbered(35).reverse());
  expect(await ada.refusal(chatApi.messages, next)).toMatchObject({ code: 'invalid' });
});

it('shows a new name in an old chat, and the old one nowhere', async () => {
  const { ada, bo, id, boSocket } = await chattingPair(server, {}, { displayName: 'Oldname' });
  await boSocket.say(id, 'Hello');
  await bo.call(profilesApi.update, { body: { displayName: 'Robin' } });

  const answers = JSON.stringify([
    await ada.call(chatApi.list),
    await ada.call(chatApi.get, { params: { id } }),
    await ada.call(chatApi.messages, { params: { id } }),
  ]);
  expect(answers).toContain('Robin');
  expect(answers).not.toContain('Oldname');
});
