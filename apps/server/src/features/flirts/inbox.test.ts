import { flirtsApi, type FlirtBox } from '@td/core/api/flirts';
import { expect, test } from 'vitest';
import { addMembers, flirt } from '../../../test/flirts';
import { kmAway, type TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';
import { orderedPair } from '../../platform/database/locks';

const DAY = 24 * 3_600_000;

const server = setUpServer();
const trio = () => Promise.all([server.addMember(), server.addMember(), server.addMember()]);
const page = (member: TestMember, box: FlirtBox, cursor?: string | null) =>
  member.call(flirtsApi.list, { query: { box, cursor: cursor ?? undefined } });
const rows = async (member: TestMember, box: FlirtBox = 'received') =>
  (await page(member, box)).items.map(({ member: { id }, ...rest }) => ({ id, ...rest }));
const dismissal = ({ id }: TestMember, dismissed = true) => ({
  params: { memberId: id },
  body: { dismissed },
});

test('a free member sees who flirted, and no more of them than a card', async () => {
  const me = await server.addMember();
  const imani = await server.addMember({ displayName: 'Imani', age: 34, at: kmAway(3) });
  await flirt(imani, me, 'rose');

  const member = {
    id: imani.id,
    displayName: 'Imani',
    age: 34,
    genderIdentity: 'trans_woman',
    identityLabel: null,
    pronouns: null,
    distanceBand: '5',
    online: false,
    photo: expect.objectContaining({ key: imani.photoKeys[0] }),
  };
  const at = server.clock.now().toISOString();
  expect(await page(me, 'received')).toEqual({
    items: [{ member, kind: 'rose', at, count: 1, isNew: true, liked: false, matched: false }],
    nextCursor: null,
  });
  expect(await me.call(flirtsApi.summary)).toEqual({
    received: 1,
    unseen: 1,
    sent: 0,
    senders: [member],
  });
  expect(await rows(imani, 'sent')).toMatchObject([{ id: me.id, kind: 'rose', isNew: false }]);
});

test('repeats are one row, with a count and the newest gesture, back at the top', async () => {
  const [me, kai, theo] = await trio();
  await flirt(kai, me, 'wave');
  await flirt(theo, me);
  server.clock.advance(DAY);
  await flirt(kai, me, 'coffee');

  expect(await rows(me)).toMatchObject([
    { id: kai.id, kind: 'coffee', count: 2 },
    { id: theo.id, count: 1 },
  ]);
  expect(await rows(kai, 'sent')).toMatchObject([{ id: me.id, count: 2 }]);
});

test('only the flirts that were shown lose their mark', async () => {
  const [me, kai, theo] = await trio();
  await flirt(kai, me);
  await flirt(theo, me);
  const body = { memberIds: [kai.id], upTo: server.clock.now().toISOString() };
  await me.call(flirtsApi.markSeen, { body });
  expect(await rows(me)).toMatchObject([{ id: theo.id, isNew: true }, { isNew: false }]);
  expect(server.eventsFor(me.id).at(-1)).toEqual({ type: 'stale', topics: ['flirts'] });

  server.clock.advance(DAY);
  await flirt(kai, me);
  await me.call(flirtsApi.markSeen, { body });
  expect(await me.call(flirtsApi.summary)).toMatchObject({ received: 2, unseen: 2 });
});

test('a dismissal can be undone, ends with the next flirt and never shows to the sender', async () => {
  const [me, kai, stranger] = await trio();
  await flirt(kai, me);
  const kaiKnows = async () => [await rows(kai, 'sent'), server.eventsFor(kai.id)];
  const before = await kaiKnows();

  await me.call(flirtsApi.setDismissed, dismissal(kai));
  expect(await rows(me)).toEqual([]);
  expect(await me.call(flirtsApi.summary)).toMatchObject({ received: 0, unseen: 0 });
  expect(await kaiKnows()).toEqual(before);

  await me.call(flirtsApi.setDismissed, dismissal(kai, false));
  expect(await rows(me)).toMatchObject([{ id: kai.id, isNew: false }]);

  await me.call(flirtsApi.setDismissed, dismissal(kai));
  server.clock.advance(DAY);
  await flirt(kai, me);
  expect(await rows(me)).toMatchObject([{ id: kai.id, count: 2, isNew: true }]);
  expect(await me.refusal(flirtsApi.setDismissed, dismissal(stranger))).toMatchObject({
    status: 404,
  });
});

test('a row tells of my like and of a match, never of a like that I have not returned', async () => {
  const me = await server.addMember();
  const [unanswered, liked, matched] = await trio();
  for (const sender of [matched, liked, unanswered]) await flirt(sender, me);
  const createdAt = server.clock.now();
  const likes = [
    [unanswered, me],
    [me, liked],
    [me, matched],
    [matched, me],
  ] as const;
  await server.db
    .insertInto('swipes')
    .values(
      likes.map(([from, to]) => ({
        fromUser: from.id,
        toUser: to.id,
        decision: 'like',
        createdAt,
      })),
    )
    .execute();
  const [userA, userB] = orderedPair(me.id, matched.id);
  await server.db.insertInto('matches').values({ userA, userB, createdAt }).execute();

  expect(await rows(me)).toMatchObject([
    { liked: false, matched: false },
    { liked: true, matched: false },
    { liked: true, matched: true },
  ]);
});

test('blocked, suspended and deleted members leave both boxes and their counts', async () => {
  const me = await server.addMember();
  const [blocker, suspended, deleted] = await trio();
  for (const other of [blocker, suspended, deleted]) {
    await flirt(other, me);
    await flirt(me, other);
  }
  await server.db
    .insertInto('blocks')
    .values({ blocker: blocker.id, blocked: me.id, createdAt: server.clock.now() })
    .execute();
  for (const [{ id }, status] of [
    [suspended, 'suspended'],
    [deleted, 'deleted'],
  ] as const) {
    await server.db.updateTable('users').set({ status }).where('id', '=', id).execute();
  }

  expect([await rows(me), await rows(me, 'sent')]).toEqual([[], []]);
  expect(await me.call(flirtsApi.summary)).toEqual({
    received: 0,
    unseen: 0,
    sent: 0,
    senders: [],
  });
});

test('pages give 35 flirts of one instant once each, while another arrives', async () => {
  const me = await server.addMember();
  const senders = await addMembers(server, 35);
  for (const sender of senders) await flirt(sender, me);

  const first = await page(me, 'received');
  await flirt(await server.addMember(), me);
  const second = await page(me, 'received', first.nextCursor);

  expect([first.items.length, second.nextCursor]).toEqual([30, null]);
  expect([...first.items, ...second.items].map(({ member }) => member.id)).toEqual(
    senders.map(({ id }) => id).toReversed(),
  );
  const otherBox = { query: { box: 'sent', cursor: first.nextCursor } };
  expect(await me.refusal(flirtsApi.list, otherBox)).toMatchObject({ code: 'invalid' });
});
