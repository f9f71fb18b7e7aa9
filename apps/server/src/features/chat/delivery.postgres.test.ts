import { chatApi } from '@td/core/api/chat';
import { expect, it } from 'vitest';
import { chattingPair, historyOf, numbered } from '../../../test/chat';
import { like } from '../../../test/likes';
import { setUpServer } from '../../../test/setup';
import { connect } from '../../../test/socket';

const server = setUpServer();

it('makes one conversation when both members open it at once', async () => {
  const ada = await server.addMember({ plan: 'week' });
  const bo = await server.addMember({ plan: 'week' });
  await like(ada, bo);
  await like(bo, ada);

  const opened = await Promise.all(
    [ada, bo, ada, bo, ada, bo].map((member) =>
      member.call(chatApi.open, { body: { memberId: member === ada ? bo.id : ada.id } }),
    ),
  );

  expect(new Set(opened.map(({ id }) => id)).size).toBe(1);
});

it('stores one message when eight sockets send it at once', async () => {
  const { ada, bo, id } = await chattingPair(server);
  const sockets = await Promise.all(numbered(8).map(() => connect(server, ada)));

  const acks = await Promise.all(sockets.map((socket) => socket.say(id, 'Hello', 'same')));

  const history = await historyOf(bo, id);
  expect(history).toHaveLength(1);
  expect(acks).toEqual(sockets.map(() => expect.objectContaining({ id: history[0].id })));
});

it('leaves no gap in positions and no wrong count when both write and read at once', async () => {
  const { ada, bo, id, adaSocket, boSocket } = await chattingPair(server);

  await Promise.all(
    [adaSocket, boSocket].map(async (socket) => {
      for (const body of numbered(30)) {
        socket.send({ type: 'read', conversationId: id });
        await socket.say(id, body);
      }
    }),
  );

  const history = await historyOf(ada, id);
  expect(history.map(({ position }) => position)).toEqual(
    numbered(60).map((_, index) => index + 1),
  );
  for (const member of [ada, bo]) {
    const received = history.filter(({ senderId }) => senderId !== member.id);
    const { unreadCount } = await member.call(chatApi.get, { params: { id } });
    expect(received.map(({ body }) => body)).toEqual(numbered(30));
    expect(unreadCount).toBe(received.filter(({ readAt }) => readAt === null).length);
  }
});
