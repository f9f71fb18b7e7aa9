import type { ErrorCode } from '@td/core/api/errors';
import { FakeSocket } from '../../../test/socket';
import { Link } from '../socket/link';
import { Outbox, type Outgoing } from './outbox';

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const attempts = () => FakeSocket.sent('message.send').map(({ clientId }) => clientId);

let link: Link;
let outbox: Outbox;
let disk: Outgoing[];
let states: string[];

function startApp() {
  outbox = new Outbox({
    link,
    load: async () => disk,
    save: async (messages) => void (disk = messages),
    onChange: (messages) =>
      (states = messages.map(({ clientId, state }) => `${clientId} ${state}`)),
    now: () => new Date(),
  });
}

function write(...clientIds: string[]) {
  for (const clientId of clientIds) outbox.add({ clientId, conversationId: 'chat', body: 'Hello' });
}

/** The server answers the next message with this refusal, or with silence. */
function failOnce(code?: ErrorCode, retryAt?: string) {
  FakeSocket.answer = (frame) => {
    if (frame.type !== 'message.send') return undefined;
    FakeSocket.answer = () => undefined;
    return code ? { type: 'error', code, message: '', clientId: frame.clientId, retryAt } : null;
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  disk = [];
  link = new Link({
    openSocket: () => new FakeSocket() as never,
    accessToken: async () => 'token',
  });
  startApp();
});
afterEach(() => {
  outbox.close();
  link.stop();
  jest.useRealTimers();
});

it('holds messages while offline, and sends them in order on connecting', async () => {
  write('a', 'b');
  await pass(60_000);
  expect(states).toEqual(['a pending', 'b pending']);

  link.start();
  await pass(0);
  expect(attempts()).toEqual(['a', 'b']);
  expect([states, disk]).toEqual([['a sent', 'b sent'], []]);
});

it('sends what a restart found on the disk before what was written while reading it', async () => {
  write('a', 'b');
  await pass(0);
  outbox.close();
  link.start();
  await pass(0);

  startApp();
  write('c');
  await pass(0);
  expect(attempts()).toEqual(['a', 'b', 'c']);
});

it.each([
  ['the connection drops', () => FakeSocket.latest.close(), 500],
  ['the ack never comes', () => undefined, 15_000],
])('resends under the same clientId when %s, and lets nothing overtake', async (_name, act, ms) => {
  failOnce();
  link.start();
  write('a', 'b');
  await pass(0);
  expect(attempts()).toEqual(['a']);
  act();
  await pass(ms);
  expect(attempts()).toEqual(['a', 'a', 'b']);
});

it.each(['forbidden', 'unavailable', 'invalid'] as const)(
  'marks a message refused as %s, and goes on',
  async (code) => {
    failOnce(code);
    link.start();
    write('a', 'b');
    await pass(60_000);
    expect(states).toEqual([`a ${code}`, 'b sent']);
    expect(disk).toMatchObject([{ clientId: 'a', state: code }]);

    write('a');
    await pass(0);
    expect(states).toEqual(['b sent', 'a sent']);
  },
);

it.each([
  ['rate_limited', 20_000, 20_000],
  ['try_later', 250, 500],
] as const)('waits out %s, and keeps the order', async (code, atLeastMs, atMostMs) => {
  failOnce(
    code,
    code === 'rate_limited' ? new Date(Date.now() + atLeastMs).toISOString() : undefined,
  );
  link.start();
  write('a');
  await pass(0);
  write('b');
  await pass(atLeastMs - 1);
  expect(attempts()).toEqual(['a']);
  await pass(atMostMs - atLeastMs + 1);
  expect(attempts()).toEqual(['a', 'a', 'b']);
});
