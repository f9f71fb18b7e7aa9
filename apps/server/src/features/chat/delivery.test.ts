import { chatApi } from '@td/core/api/chat';
import { describe, expect, it } from 'vitest';
import { addMessages, bodiesOf, chattingPair, historyOf, numbered } from '../../../test/chat';
import { block } from '../../../test/likes';
import { setUpServer } from '../../../test/setup';
import { connect } from '../../../test/socket';

const server = setUpServer();

describe('sending', () => {
  it('acknowledges a stored message, and passes it to every device of both members', async () => {
    const { ada, bo, id, adaSocket, boSocket } = await chattingPair(server);
    const adaTablet = await connect(server, ada);

    const ack = await adaSocket.say(id, '  <b>hi</b>\r\nthere ', 'first');

    const [message] = await historyOf(bo, id);
    expect(ack).toEqual({ type: 'message.ack', clientId: 'first', id: message.id });
    expect(message).toEqual({
      id: message.id,
      conversationId: id,
      position: 1,
      senderId: ada.id,
      clientId: 'first',
      body: '<b>hi</b>\nthere',
      createdAt: server.clock.now().toISOString(),
      readAt: null,
    });
    for (const socket of [boSocket, adaSocket, adaTablet]) {
      expect(await socket.next('message.new')).toEqual({ type: 'message.new', message });
    }
  });

  it('keeps the order of frames that are sent without waiting', async () => {
    const { bo, id, adaSocket, boSocket } = await chattingPair(server);
    const bodies = numbered(45);

    await Promise.all(bodies.map((body) => adaSocket.say(id, body)));
    await boSocket.settle();

    expect(boSocket.all('message.new').map(({ message }) => message.body)).toEqual(bodies);
    expect(await bodiesOf(bo, id)).toEqual(bodies);
  });

  it('stores a resent message once, and tells both apps to look in case its event was lost', async () => {
    const { ada, bo, id, adaSocket, boSocket } = await chattingPair(server);
    const first = await adaSocket.say(id, 'Hello', 'same');

    const again = await (await connect(server, ada)).say(id, 'Hello', 'same');

    expect(again).toEqual(first);
    expect(await boSocket.next('stale')).toEqual({ type: 'stale', topics: ['conversations'] });
    expect(boSocket.all('message.new')).toHaveLength(1);
    expect(await bodiesOf(bo, id)).toEqual(['Hello']);
  });

  it('still acknowledges a delivered message once the right to send has gone', async () => {
    const { ada, bo, id, adaSocket } = await chattingPair(server);
    const first = await adaSocket.say(id, 'Hello', 'same');
    await block(bo, ada);
    expect(await adaSocket.say(id, 'Hello', 'same')).toEqual(first);
  });

  it('lets two senders use the same clientId', async () => {
    const { ada, id, adaSocket, boSocket } = await chattingPair(server);
    await adaSocket.say(id, 'From Ada', '1');
    await boSocket.say(id, 'From Bo', '1');
    expect(await bodiesOf(ada, id)).toEqual(['From Ada', 'From Bo']);
  });

  it('takes 1,000 trans flags, and refuses 1,001 by naming the limit', async () => {
    const { bo, id, adaSocket } = await chattingPair(server);
    const flag = '🏳️‍⚧️';
    expect(await adaSocket.say(id, flag.repeat(1000))).toMatchObject({ type: 'message.ack' });
    expect(await adaSocket.say(id, flag.repeat(1001), 'long')).toEqual({
      type: 'error',
      code: 'invalid',
      clientId: 'long',
      message: 'body: Use at most 1000 characters.',
    });
    expect(await bodiesOf(bo, id)).toEqual([flag.repeat(1000)]);
  });

  it('allows 60 messages in any minute, and says when the next may go', async () => {
    const { ada, bo, id, adaSocket } = await chattingPair(server);
    const retryAt = new Date(server.clock.now().getTime() + 60_000);
    await addMessages(server, ada, bo, 'The oldest');
    server.clock.advance(30_000);
    await addMessages(server, ada, bo, ...numbered(58));
    expect(await adaSocket.say(id, 'The 60th')).toMatchObject({ type: 'message.ack' });

    server.clock.set(retryAt.getTime() - 1);
    expect(await adaSocket.say(id, 'The 61st', 'late')).toMatchObject({
      code: 'rate_limited',
      clientId: 'late',
      retryAt: retryAt.toISOString(),
    });
    server.clock.set(retryAt);
    expect(await adaSocket.say(id, 'The 61st', 'late')).toMatchObject({ type: 'message.ack' });
  });
});

describe('reading', () => {
  it('marks messages as read up to a position, and tells the sender once', async () => {
    const { ada, bo, id, adaSocket, boSocket } = await chattingPair(server);
    await addMessages(server, ada, bo, 'One', 'Two', 'Three');
    await addMessages(server, bo, ada, 'Four');
    const readAt = server.clock.now().toISOString();

    boSocket.send({ type: 'read', conversationId: id, upTo: 2 });
    boSocket.send({ type: 'read', conversationId: id, upTo: 1 });
    await boSocket.settle();
    await adaSocket.settle();

    expect(adaSocket.all('read')).toEqual([{ type: 'read', conversationId: id, upTo: 2 }]);
    expect(boSocket.all('conversation.seen')).toHaveLength(1);
    const history = await historyOf(ada, id);
    expect(history.map((message) => message.readAt)).toEqual([readAt, readAt, null, null]);
    expect(await ada.call(chatApi.messages, { params: { id } })).toMatchObject({ readUpTo: 2 });
    expect(await bo.call(chatApi.get, { params: { id } })).toMatchObject({ unreadCount: 1 });
  });

  it('marks everything without a position, and nothing that is yet to come with a large one', async () => {
    const { ada, bo, id, adaSocket, boSocket } = await chattingPair(server);
    await addMessages(server, ada, bo, 'One');
    boSocket.send({ type: 'read', conversationId: id, upTo: 1000 });
    expect(await adaSocket.next('read')).toMatchObject({ upTo: 1 });

    await addMessages(server, ada, bo, 'Two', 'Three');
    expect(await bo.call(chatApi.unread)).toEqual({ count: 1 });
    boSocket.send({ type: 'read', conversationId: id });
    expect(await adaSocket.next('read')).toMatchObject({ upTo: 3 });
    expect(await bo.call(chatApi.unread)).toEqual({ count: 0 });
  });

  it('passes typing to the other member only', async () => {
    const { id, adaSocket, boSocket } = await chattingPair(server);
    adaSocket.send({ type: 'typing', conversationId: id });
    expect(await boSocket.next('typing')).toEqual({ type: 'typing', conversationId: id });
    await adaSocket.settle();
    expect(adaSocket.all('typing')).toEqual([]);
  });
});
