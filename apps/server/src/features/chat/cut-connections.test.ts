import { once } from 'node:events';
import { connect as dial, createServer, type AddressInfo, type Socket } from 'node:net';
import { chatApi } from '@td/core/api/chat';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import {
  lastPosition,
  withMessage,
  withNewestPage,
  withOlderPage,
  type History,
} from '../../../../mobile/src/services/chat/history';
import { Outbox, type Outgoing } from '../../../../mobile/src/services/chat/outbox';
import { Link } from '../../../../mobile/src/services/socket/link';
import { bodiesOf, chattingPair, numbered } from '../../../test/chat';
import type { TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';
import { socketUrl } from '../../../test/socket';

const server = setUpServer();

/** A relay to the server that cuts each connection after a seeded number of bytes, even mid-frame. */
async function unreliableNetwork(seed: number) {
  const budgets = fc.sample(fc.noBias(fc.integer({ min: 100, max: 12_000 })), {
    seed,
    numRuns: 500,
  });
  const network = { url: '', cuts: 0 };
  const relay = createServer((phone) => {
    const upstream = dial(Number(new URL(server.url).port), '127.0.0.1');
    let budget = budgets.pop() ?? Infinity;
    const pipe = (from: Socket, to: Socket) => {
      from
        .setNoDelay()
        .on('error', () => undefined)
        .on('close', () => to.end());
      from.on('data', (chunk: Buffer) => {
        if (budget <= 0) return;
        to.write(chunk.subarray(0, budget));
        budget -= chunk.length;
        if (budget > 0) return;
        network.cuts++;
        from.destroy();
      });
    };
    pipe(phone, upstream);
    pipe(upstream, phone);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  network.url = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return network;
}

function appLink(network: { url: string }, member: TestMember) {
  const link = new Link({
    openSocket: () => new WebSocket(socketUrl(network)) as never,
    accessToken: async () => member.accessToken(),
    retryDelayMs: () => 0,
  });
  link.start();
  onTestFinished(() => link.stop());
  return link;
}

/** Follows a conversation as the app does: live where it can, and by fetching where it must. */
function follow(link: Link, member: TestMember, id: string) {
  let history: History = { messages: [], olderCursor: null, readUpTo: 0 };
  const page = (cursor?: string) =>
    member.call(chatApi.messages, { params: { id }, query: { cursor } });
  const catchUp = () => void page().then((newest) => (history = withNewestPage(history, newest)));
  link.onFrame((frame) => {
    if (frame.type === 'ready' || frame.type === 'stale') catchUp();
    if (frame.type !== 'message.new') return;
    const extended = withMessage(history, frame.message);
    if (extended) history = extended;
    else catchUp();
  });
  return {
    newest: () => lastPosition(history),
    async scrollBack() {
      while (history.olderCursor) {
        const older = await page(history.olderCursor);
        history = withOlderPage(history, older);
      }
      return history.messages.map(({ body }) => body);
    },
  };
}

it('delivers 500 messages once and in order through cut connections and restarts of the app', async () => {
  const { ada, bo, id, boSocket } = await chattingPair(server);
  const [adaNetwork, boNetwork] = [await unreliableNetwork(1), await unreliableNetwork(2)];
  const reader = follow(appLink(boNetwork, bo), bo, id);
  const link = appLink(adaNetwork, ada);
  // Two seconds pass for each message, which keeps the sender under the limit of 60 a minute.
  boSocket.ws.on('message', () => server.clock.advance(2000));

  let disk: Outgoing[] = [];
  const startApp = () =>
    new Outbox({
      link,
      load: async () => disk,
      save: async (messages) => void (disk = messages),
      onChange: () => undefined,
      now: server.clock.now,
    });
  let outbox = startApp();
  onTestFinished(() => outbox.close());
  // Every fifth reconnection, the app is killed with a message on its way, and opened again.
  let connections = 0;
  link.onFrame(({ type }) => {
    if (type !== 'ready' || ++connections % 5 !== 0) return;
    outbox.close();
    outbox = startApp();
  });
  const bodies = numbered(500);
  for (const [index, body] of bodies.entries())
    outbox.add({ clientId: `c${index}`, conversationId: id, body });

  await expect.poll(() => [reader.newest(), disk.length], { timeout: 55_000 }).toEqual([500, 0]);

  await boSocket.settle();
  expect(await bodiesOf(ada, id)).toEqual(bodies);
  expect(boSocket.all('message.new').map(({ message }) => message.body)).toEqual(bodies);
  expect(await reader.scrollBack()).toEqual(bodies);
  expect(Math.min(adaNetwork.cuts, boNetwork.cuts)).toBeGreaterThan(10);
  // Each of these is a message that was stored, lost its ack, and came again.
  expect(boSocket.all('stale').length).toBeGreaterThan(3);
});
