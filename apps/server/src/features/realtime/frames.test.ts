import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bodiesOf, chattingPair } from '../../../test/chat';
import { setUpServer } from '../../../test/setup';
import { connect } from '../../../test/socket';

const server = setUpServer();

it('answers any generated frame with no fault of its own, and harms nobody', async () => {
  const { id, adaSocket, boSocket } = await chattingPair(server);
  const awkward = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '',
      ' ',
      '\u0000',
      '\ud800',
      'x'.repeat(2000),
      -1,
      2 ** 31,
      0.5,
      id.toUpperCase(),
    ),
  );
  const mostly = (valid: fc.Arbitrary<unknown>) =>
    fc.oneof({ arbitrary: valid, weight: 3 }, awkward);
  const nearlyValid = fc.record({
    type: mostly(fc.constantFrom('message.send', 'typing', 'read', 'auth', 'ready', '__proto__')),
    conversationId: mostly(fc.oneof(fc.constant(id), fc.uuid())),
    clientId: mostly(fc.uuid()),
    body: awkward,
    upTo: mostly(fc.nat()),
    token: awkward,
  });
  const frames = fc.oneof(
    { arbitrary: nearlyValid.map((frame) => JSON.stringify(frame)), weight: 6 },
    fc.json(),
    fc.string(),
    fc.uint8Array(),
  );

  for (const frame of fc.sample(frames, 300)) adaSocket.ws.send(frame);
  await adaSocket.settle();

  const codes = new Set(adaSocket.all('error').map(({ code }) => code));
  expect([...codes].sort()).toEqual(['invalid', 'unavailable']);
  expect(await boSocket.say(id, 'Still here')).toMatchObject({ type: 'message.ack' });
});

it('takes the largest message that the limits allow, and closes on a frame over 64 KiB', async () => {
  const { bo, id, adaSocket, boSocket } = await chattingPair(server);
  const heaviest = `ж${'\u0489'.repeat(31)}`.repeat(1000);
  expect(Buffer.byteLength(heaviest)).toBe(64_000);
  expect(await adaSocket.say(id, heaviest, 'c'.repeat(128))).toMatchObject({ type: 'message.ack' });

  adaSocket.ws.send('x'.repeat(64 * 1024 + 1));

  expect(await adaSocket.closed).toBe(1009);
  await boSocket.settle();
  expect(await bodiesOf(bo, id)).toEqual([heaviest]);
});

it('allows a member 600 frames a minute over all their sockets, and answers every one of a flood', async () => {
  const { ada, id, adaSocket, boSocket } = await chattingPair(server);
  for (let sent = 0; sent < 3000; sent++) adaSocket.ws.send('?'.repeat(100));
  await expect.poll(() => adaSocket.all('error').length, { timeout: 30_000 }).toBe(3000);

  expect(adaSocket.all('error').findIndex(({ code }) => code === 'rate_limited')).toBe(600);
  const second = await connect(server, ada);
  expect(await second.say(id, 'Hello', 'one')).toMatchObject({
    code: 'rate_limited',
    clientId: 'one',
  });
  expect(await boSocket.say(id, 'Hello')).toMatchObject({ type: 'message.ack' });
  server.clock.advance(60_000);
  expect(await second.say(id, 'Hello', 'one')).toMatchObject({ type: 'message.ack' });
});
