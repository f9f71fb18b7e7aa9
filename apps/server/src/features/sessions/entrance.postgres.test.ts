import { once } from 'node:events';
import { likesApi } from '@td/core/api/likes';
import { profilesApi } from '@td/core/api/profiles';
import { afterEach, expect, test, vi } from 'vitest';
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

test('in a rush, requests under way are finished before the rest are started', async () => {
  const member = await server.addMember();
  const checks = vi.spyOn(server.db, 'executeQuery');
  const rush = Array.from({ length: 300 }, () => member.call(profilesApi.me));

  await Promise.race(rush);
  expect(checks.mock.calls.length).toBeLessThan(150);
  const answers = await Promise.all(rush);
  expect(answers.map(({ id }) => id)).toEqual(rush.map(() => member.id));
});

test.each([
  { waitMs: 9999, answer: { matched: false }, stored: 1 },
  { waitMs: 10_000, answer: { error: { code: 'try_later' } }, stored: 0 },
])('a like that waits $waitMs ms is stored $stored times', async ({ waitMs, answer, stored }) => {
  const [ash, bo] = [await server.addMember(), await server.addMember()];
  const clearAfter = await jamEntrance();
  const like = ash.send(likesApi.swipe, { body: { toUser: bo.id, decision: 'like' } });
  await vi.waitUntil(() => vi.getTimerCount() > 0, { interval: 0 });
  await clearAfter(waitMs);

  expect((await like).json()).toMatchObject(answer);
  await ash.call(profilesApi.me);
  expect(await server.db.selectFrom('swipes').selectAll().execute()).toHaveLength(stored);
});

test('a socket that waits too long is told to try later, and not to sign in', async () => {
  const member = await server.addMember();
  const clearAfter = await jamEntrance();
  const socket = await openSocket(server);
  socket.send({ type: 'auth', token: member.accessToken() });
  // A pong proves that the server has read the frame before it.
  socket.ws.ping();
  await once(socket.ws, 'pong');
  await clearAfter(10_000);

  expect(await socket.closed).toBe(4503);
});
