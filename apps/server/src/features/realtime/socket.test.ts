import { once } from 'node:events';
import { chatApi } from '@td/core/api/chat';
import { sessionsApi } from '@td/core/api/sessions';
import { TOPICS } from '@td/core/api/socket';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { bodiesOf, chattingPair } from '../../../test/chat';
import { suspend } from '../../../test/safety';
import { createTestServer } from '../../../test/server';
import { setUpServer } from '../../../test/setup';
import { connect, openSocket } from '../../../test/socket';
import { createEventHub } from '../../platform/events/events';
import { deleteSession } from '../sessions/queries';
import { startSession } from '../sessions/sessions';

const events = createEventHub();
const server = setUpServer({ parts: { events, log: pino({ level: 'silent' }) } });

afterEach(() => vi.useRealTimers());

describe('signing in', () => {
  it('closes a socket that has not signed in after 10 seconds', async () => {
    const member = await server.addMember();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const [silent, slow] = [await openSocket(server), await openSocket(server)];
    vi.advanceTimersByTime(9999);
    slow.send({ type: 'auth', token: member.accessToken() });
    await slow.next('ready');

    vi.advanceTimersByTime(1);

    expect(await silent.closed).toBe(4401);
    await slow.settle();
  });

  it.each([
    ['a wrong token', { type: 'auth', token: 'wrong' }],
    ['any other frame', { type: 'ping' }],
    ['nonsense', 42],
  ])('refuses %s as the first frame', async (_name, frame) => {
    const socket = await openSocket(server);
    socket.send(frame);
    expect(await socket.closed).toBe(4401);
    expect(socket.frames).toMatchObject([{ type: 'error', code: 'unauthorized' }]);
  });

  it('handles frames that follow the token without waiting, and outlives the token', async () => {
    const socket = await openSocket(server);
    socket.send({ type: 'auth', token: (await server.addMember()).accessToken() });
    await socket.settle();
    server.clock.advance(60 * 60_000);
    await socket.settle();
    expect(socket.frames).toEqual([{ type: 'ready' }, { type: 'pong' }, { type: 'pong' }]);
  });
});

describe('losing access', () => {
  it('closes the socket of a sign-in that ends, and no other', async () => {
    const member = await server.addMember();
    const { accessToken } = await startSession(server, member.id);
    const [phone, tablet] = [
      await connect(server, member),
      await connect(server, { accessToken: () => accessToken }),
    ];

    await server.stranger.call(sessionsApi.logout, { body: { refreshToken: member.refreshToken } });
    events.publish(member.id, { type: 'like.new' });

    expect(await phone.closed).toBe(4401);
    expect(phone.all('like.new')).toEqual([]);
    await tablet.next('like.new');
  });

  it('closes the socket of a suspended member, who cannot open another', async () => {
    const member = await server.addMember();
    const socket = await connect(server, member);
    await suspend(await server.addMember({ role: 'moderator' }), member);
    expect(await socket.next('error')).toMatchObject({ code: 'suspended' });
    expect(await socket.closed).toBe(4403);
    await expect(connect(server, member)).rejects.toThrow('suspended');
  });

  it('notices on the next frame, even if no event told of it', async () => {
    const { ada, bo, id, adaSocket } = await chattingPair(server);
    await deleteSession(server.db, ada.sessionId);
    expect(await adaSocket.say(id, 'Hello')).toMatchObject({ code: 'unauthorized' });
    expect(await bodiesOf(bo, id)).toEqual([]);
  });

  it('checks every sign-in after a gap in events, and has the rest refetch', async () => {
    const { ada, adaSocket, boSocket } = await chattingPair(server);
    await deleteSession(server.db, ada.sessionId);
    events.reportGap();
    expect(await adaSocket.closed).toBe(4401);
    expect(await boSocket.next('stale')).toEqual({ type: 'stale', topics: TOPICS });
  });
});

describe('faults', () => {
  it('says try_later when the database fails, saves nothing, and takes the resend', async () => {
    const { bo, id, adaSocket } = await chattingPair(server);
    await sql`alter table messages add constraint broken check (false)`.execute(server.db);
    const refusal = await adaSocket.say(id, 'Hello', 'same');
    await sql`alter table messages drop constraint broken`.execute(server.db);

    expect(refusal).toMatchObject({ code: 'try_later', clientId: 'same' });
    expect(await adaSocket.say(id, 'Hello', 'same')).toMatchObject({ type: 'message.ack' });
    expect((await bo.call(chatApi.list)).items).toMatchObject([{ unreadCount: 1 }]);
  });

  it('closes a socket whose event cannot be passed on, so that its app refetches', async () => {
    const member = await server.addMember();
    const socket = await connect(server, member);
    const unreadable = { messageId: 'not an id', conversationId: '', senderId: '' };
    events.publish(member.id, { type: 'message.stored', ...unreadable });
    expect(await socket.closed).toBe(4503);
  });

  it('cuts off a peer that stops answering pings', async () => {
    const member = await server.addMember();
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const [dead, alive] = [
      await connect(server, member, { autoPong: false }),
      await connect(server, member),
    ];
    vi.advanceTimersByTime(30_000);
    await once(alive.ws, 'ping');
    await alive.settle();

    vi.advanceTimersByTime(30_000);

    expect(await dead.closed).toBe(1006);
    await alive.settle();
  });

  it('cuts off a peer that stops reading, instead of buffering for it', async () => {
    const member = await server.addMember();
    const others = new Set(server.app.websocketServer.clients);
    const socket = await connect(server, member);
    const [served] = [...server.app.websocketServer.clients].filter((one) => !others.has(one));
    socket.ws.pause();

    const bulky = { type: 'typing', conversationId: 'x'.repeat(500_000) } as const;
    for (let sent = 0; sent < 100 && served.readyState === served.OPEN; sent++) {
      events.publish(member.id, bulky);
      await new Promise(setImmediate);
    }

    socket.ws.resume();
    expect(await socket.closed).toBe(1006);
  });

  it('says goodbye to every socket when the server stops', async () => {
    const stopping = await createTestServer(server.db);
    const sockets = [
      await connect(stopping, await stopping.addMember()),
      await openSocket(stopping),
    ];
    await stopping.app.close();
    expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual([1001, 1001]);
  });
});
