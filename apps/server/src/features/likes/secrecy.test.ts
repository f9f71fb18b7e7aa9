import { chatApi } from '@td/core/api/chat';
import { flirtsApi } from '@td/core/api/flirts';
import { likesApi } from '@td/core/api/likes';
import type { Route } from '@td/core/api/route';
import { LIKE_SEGMENTS, LIKE_SORTS } from '@td/core/rules/likes';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { like, pass, undo } from '../../../test/likes';
import { kmAway, type TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';
import { connect } from '../../../test/socket';

const server = setUpServer();

/** Every GET route that the server has, so that one added later is covered too. */
async function everyReadOf(others: TestMember[]) {
  const { paths } = (await server.app.inject('/openapi.json')).json<{ paths: object }>();
  const names = others.flatMap(({ id, photoKeys }) => [id, ...photoKeys]);
  const urls = Object.entries(paths)
    .filter(([, methods]) => 'get' in methods)
    .flatMap(([path]) => names.map((name) => path.replace(/{\w+}/g, name)));
  return [
    ...new Set(urls),
    ...LIKE_SEGMENTS.flatMap((segment) =>
      LIKE_SORTS.map((sort) => `/likes?segment=${segment}&sort=${sort}`),
    ),
    '/flirts?box=received',
    '/flirts?box=sent',
  ];
}

/** All that the viewer receives, over HTTP and the socket, in a story where only `liker` likes them. */
async function record(viewer: TestMember, others: TestMember[], liker: TestMember) {
  await sql
    .raw('delete from swipes; delete from like_entries; delete from likes_seen; delete from flirts')
    .execute(server.db);
  server.clock.reset();
  const reads = await everyReadOf(others);
  const socket = await connect(server, viewer);
  const received: unknown[] = [];

  async function send(route: Pick<Route, 'method' | 'path'>, request = {}) {
    const { statusCode, headers, body } = await viewer.send({ summary: '', ...route }, request);
    const { date: _sentAt, ...otherHeaders } = headers;
    await socket.settle();
    const frames = socket.frames.splice(0).filter(({ type }) => type !== 'pong');
    received.push({ route: route.path, statusCode, headers: otherHeaders, body, frames });
  }
  async function readEverything() {
    for (const path of reads) await send({ method: 'GET', path });
  }

  await like(liker, viewer);
  await readEverything();
  await send(likesApi.markSeen, { body: { segment: 'liked_me' } });
  for (const { id } of others) {
    await send(likesApi.unmatch, { params: { memberId: id } });
    await send(chatApi.open, { body: { memberId: id } });
    await send(flirtsApi.send, { body: { toUser: id } });
    await send(likesApi.swipe, { body: { toUser: id, decision: 'pass' } });
    await readEverything();
    await send(likesApi.undo);
  }
  await undo(liker);
  await send(likesApi.summary);
  await like(liker, viewer);
  await send(likesApi.summary);

  socket.ws.close();
  return received;
}

async function addCast() {
  return [
    await server.addMember({ plan: 'week', online: true }),
    await server.addMember({ plan: 'week', online: true, at: kmAway(8), age: 41 }),
  ] as [TestMember, TestMember];
}

test('a free member receives the very same bytes whichever of two members liked them', async () => {
  const [viewer, cast] = [await server.addMember(), await addCast()];
  const whenFirstLiked = await record(viewer, cast, cast[0]);

  expect(await record(viewer, cast, cast[1])).toEqual(whenFirstLiked);
  for (const route of ['/members', '/online', `/members/${cast[0].id}`]) {
    const body = expect.stringContaining(cast[0].displayName);
    expect(whenFirstLiked).toContainEqual(expect.objectContaining({ route, body }));
  }
  expect(whenFirstLiked).toContainEqual(
    expect.objectContaining({ frames: [{ type: 'like.new' }] }),
  );
  expect(whenFirstLiked).toContainEqual(
    expect.objectContaining({ body: '{"items":[],"nextCursor":null,"count":1,"locked":true}' }),
  );
});

test('the same recording does tell them apart for a VIP', async () => {
  const [viewer, cast] = [await server.addMember({ plan: 'week' }), await addCast()];
  expect(await record(viewer, cast, cast[1])).not.toEqual(await record(viewer, cast, cast[0]));
});

test('a former VIP hears nothing of a like by someone they dismissed', async () => {
  const vipUntil = new Date(server.clock.now().getTime() + 1);
  const [viewer, [dismissed]] = [
    await server.addMember({ plan: 'week', vipUntil }),
    await addCast(),
  ];
  await pass(viewer, dismissed);
  server.clock.advance(1);
  const heard = server.eventsFor(viewer.id);

  await like(dismissed, viewer);
  await undo(dismissed);
  expect(server.eventsFor(viewer.id)).toEqual(heard);
});
