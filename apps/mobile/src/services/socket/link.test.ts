import { FakeSocket } from '../../../test/socket';
import { backoffMs } from './backoff';
import { Link } from './link';

const accessToken = jest.fn(async (refused?: string) => (refused ? 'fresh' : 'first'));
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
let link: Link;

beforeEach(() => {
  jest.useFakeTimers();
  link = new Link({
    openSocket: () => new FakeSocket() as never,
    accessToken,
    retryDelayMs: (failures) => 1000 * (failures + 1),
  });
});
afterEach(() => {
  link.stop();
  jest.useRealTimers();
});

it('waits longer after each failure, up to 30 seconds, and never in step with other phones', () => {
  for (const [failures, ceiling] of [
    [0, 500],
    [3, 4000],
    [10, 30_000],
    [5000, 30_000],
  ]) {
    const delays = Array.from({ length: 50 }, () => backoffMs(failures));
    expect(Math.min(...delays)).toBeGreaterThanOrEqual(ceiling / 2);
    expect(Math.max(...delays)).toBeLessThanOrEqual(ceiling);
    expect(new Set(delays).size).toBeGreaterThan(1);
  }
});

it('sends nothing before it is signed in', async () => {
  link.start();
  expect(link.send({ type: 'ping' })).toBe(false);
  await pass(0);
  expect(link.send({ type: 'ping' })).toBe(true);
  expect(FakeSocket.latest.frames).toEqual([{ type: 'auth', token: 'first' }, { type: 'ping' }]);
});

it('backs off while connections keep dropping, and starts afresh after a steady one', async () => {
  link.start();
  await pass(0);
  for (const [steadyMs, delayMs] of [
    [0, 1000],
    [0, 2000],
    [5000, 1000],
  ]) {
    await pass(steadyMs);
    const dropped = FakeSocket.latest;
    dropped.close();
    await pass(delayMs - 1);
    expect(FakeSocket.latest).toBe(dropped);
    await pass(1);
    expect(FakeSocket.latest).not.toBe(dropped);
  }
});

it('comes back with a new token when its token is refused', async () => {
  link.start();
  await pass(0);
  FakeSocket.latest.receive({ type: 'error', code: 'unauthorized', message: '' });
  FakeSocket.latest.close();
  await pass(1000);
  expect(FakeSocket.sent('auth').map(({ token }) => token)).toEqual(['first', 'fresh']);
});

it('tries again when no token could be had', async () => {
  accessToken.mockRejectedValueOnce(new Error('offline'));
  link.start();
  await pass(1000);
  expect(FakeSocket.sent('auth')).toHaveLength(1);
});

it('keeps a connection that answers pings, and replaces one that has gone silent', async () => {
  link.start();
  await pass(50_000);
  expect([FakeSocket.opened.length, FakeSocket.sent('ping').length]).toEqual([1, 2]);

  FakeSocket.answer = ({ type }) => (type === 'ping' ? null : undefined);
  link.check();
  await pass(11_000);
  expect(FakeSocket.opened.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('opens nothing once stopped, even if a token was on its way', async () => {
  link.start();
  link.stop();
  link.check();
  await pass(60_000);
  expect(FakeSocket.opened).toEqual([]);
});
