import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { likesApi } from '@td/core/api/likes';
import { profilesApi } from '@td/core/api/profiles';
import { afterEach, expect, test, vi } from 'vitest';
import { requestFor } from '../../../test/http';
import { setUpServer } from '../../../test/setup';
import { openSocket } from '../../../test/socket';

const server = setUpServer();

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** Fills the entrance with requests that the database holds up, and stops the timers. */
async function jamEntrance() {
  const member = await server.addMember();
  const execute = server.db.executeQuery.bind(server.db);
  let resume!: () => void;
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  const checks = vi
    .spyOn(server.db, 'executeQuery')
    .mockImplementation((query) => resumed.then(() => execute(query)));
  const ahead = Array.from({ length: 10 }, () => member.call(profilesApi.me));
  await vi.waitFor(() => expect(checks).toHaveBeenCalledTimes(10));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

  return async function clearAfter(waitMs: number) {
    await vi.advanceTimersByTimeAsync(waitMs);
    vi.useRealTimers();
    resume();
    await Promise.all(ahead);
  };
}

const someoneWaits = () => vi.waitUntil(() => vi.getTimerCount() > 0, { interval: 0 });

test('in a rush, requests under way are finished before the rest are started', async () => {
  const member = await server.addMember();
  const checks = vi.spyOn(server.db, 'executeQuery');
  const rush = Array.from({ length: 300 }, () => member.call(profilesApi.me));

  await Promise.race(rush);
  expect(checks.mock.calls.length).toBeGreaterThanOrEqual(10);
  expect(checks.mock.calls.length).toBeLessThan(150);
  const answers = await Promise.all(rush);
  expect(answers.map(({ id }) => id)).toEqual(rush.map(() => member.id));
});

test.each([
  { waitMs: 7999, answer: { matched: false }, stored: 1 },
  { waitMs: 8000, answer: { error: { code: 'try_later' } }, stored: 0 },
])('a like that waits $waitMs ms is stored $stored times', async ({ waitMs, answer, stored }) => {
  const [ash, bo] = [await server.addMember(), await server.addMember()];
  const clearAfter = await jamEntrance();
  const like = ash.send(likesApi.swipe, { body: { toUser: bo.id, decision: 'like' } });
  await someoneWaits();
  await clearAfter(waitMs);

  expect((await like).json()).toMatchObject(answer);
  await ash.call(profilesApi.me);
  expect(await server.db.selectFrom('swipes').selectAll().execute()).toHaveLength(stored);
});

test('a token is judged when it arrives', async () => {
  const token = (await server.addMember()).accessToken();
  const clearAfter = await jamEntrance();
  const inTime = server.withToken(token).send(profilesApi.me);
  await someoneWaits();
  server.clock.advance(15 * 60_000);

  for (const client of [server.withToken(token), server.stranger]) {
    expect(await client.refusal(profilesApi.me)).toMatchObject({ code: 'unauthorized' });
  }
  await clearAfter(0);
  expect((await inTime).statusCode).toBe(200);
});

test('nothing is done for a client that left while it waited', async () => {
  const member = await server.addMember();
  const clearAfter = await jamEntrance();
  const arrival = once(server.app.server, 'request');
  const abandoned = request(server.url, requestFor(member.accessToken(), profilesApi.heartbeat));
  abandoned.on('error', () => undefined).end();
  const [{ socket }] = (await arrival) as [IncomingMessage];
  await someoneWaits();
  abandoned.destroy();
  await once(socket, 'close');
  await clearAfter(0);

  await member.call(profilesApi.me);
  // The ten that were ahead, and the one just now.
  expect(server.db.executeQuery).toHaveBeenCalledTimes(11);
});

test('a socket that waits too long is told to try later, and not to sign in', async () => {
  const member = await server.addMember();
  const clearAfter = await jamEntrance();
  const socket = await openSocket(server);
  vi.advanceTimersByTime(5000);
  socket.send({ type: 'auth', token: member.accessToken() });
  // A pong proves that the server has read the frame before it.
  socket.ws.ping();
  await once(socket.ws, 'pong');
  await clearAfter(8000);

  expect(await socket.closed).toBe(4503);
});
