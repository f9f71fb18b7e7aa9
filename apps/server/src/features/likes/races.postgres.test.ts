import { setTimeout } from 'node:timers/promises';
import { likesApi } from '@td/core/api/likes';
import { profilesApi } from '@td/core/api/profiles';
import { expect, test } from 'vitest';
import { block, everyoneIn, like, likesOf, storedMatches, undo } from '../../../test/likes';
import type { MemberTraits, TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';
import { findVisibleMember } from '../members/queries';
import { swipeRelation } from './relation';

const server = setUpServer();

const addPairs = (count: number, traits: MemberTraits = {}) =>
  Promise.all(
    Array.from({ length: count }, () =>
      Promise.all([server.addMember(traits), server.addMember(traits)]),
    ),
  );
const tryToLike = (from: TestMember, to: TestMember) =>
  from.send(likesApi.swipe, { body: { toUser: to.id, decision: 'like' } });

test('200 pairs who like each other at the same instant make exactly 200 matches', async () => {
  const pairs = await addPairs(200);
  const answers = await Promise.all(pairs.map(([a, b]) => Promise.all([like(a, b), like(b, a)])));

  expect((await storedMatches(server)).filter(({ active }) => active)).toHaveLength(200);
  for (const pair of answers) expect(pair.filter(({ matched }) => matched)).toHaveLength(1);
  const entries = await server.db.selectFrom('likeEntries').select('segment').execute();
  expect(entries.filter(({ segment }) => segment === 'mutual')).toHaveLength(400);
  expect(entries.filter(({ segment }) => segment === 'liked_me')).toEqual([]);
});

test('a like back that races an undo or a block leaves no match behind', async () => {
  const pairs = await addPairs(30, { plan: 'week' });
  await Promise.all(pairs.map(([a, b]) => like(a, b)));
  await Promise.all(
    pairs.flatMap(([a, b], index) => [tryToLike(b, a), index % 2 ? undo(a) : block(a, b)]),
  );
  expect((await storedMatches(server)).filter(({ active }) => active)).toEqual([]);
});

test('two undos at once take back two swipes', async () => {
  const [[ash, bo], [cam]] = (await addPairs(2, { plan: 'week' })) as [
    [TestMember, TestMember],
    [TestMember, TestMember],
  ];
  await like(ash, bo);
  await like(ash, cam);
  const undone = await Promise.all([undo(ash), undo(ash)]);
  expect(undone.map(({ member }) => member?.id).sort()).toEqual([bo.id, cam.id].sort());
});

test('lists, counts and the who-sees-whom rule agree after likes race changes to the member', async () => {
  const pairs = await addPairs(45, { plan: 'week' });
  const changes = [
    (member: TestMember) => member.send(profilesApi.update, { body: { isPrivate: true } }),
    (member: TestMember) => member.send(profilesApi.update, { body: { interestedIn: ['man'] } }),
    ({ id }: TestMember) =>
      server.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', id).execute(),
  ];
  for (const [index, [viewer, member]] of pairs.entries()) {
    // The head start varies, so that the change falls before, inside and after the like.
    const change = setTimeout(index % 8).then(() => changes[index % changes.length]?.(member));
    const [answer] = await Promise.all([tryToLike(viewer, member), change]);
    expect([200, 404]).toContain(answer.statusCode);
  }

  for (const [viewer, member] of pairs) {
    const asViewer = { id: viewer.id, genderIdentity: 'trans_woman' } as const;
    expect(
      await findVisibleMember(server.db, asViewer, member.id, server.clock.now()),
    ).toBeUndefined();
    expect(await likesOf(viewer, 'i_liked')).toMatchObject({ items: [], count: 0 });
  }
});

test('a like waits for a suspension that is under way, and so is not listed', async () => {
  const [ash, bo] = [await server.addMember({ plan: 'week' }), await server.addMember()];
  const { liking } = await server.db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ status: 'suspended' }).where('id', '=', bo.id).execute();
    const liking = like(bo, ash);
    await Promise.race([liking, setTimeout(200)]);
    return { liking };
  });
  await liking;

  expect(await swipeRelation(server.db, bo.id, ash.id)).toMatchObject({ swipe: 'like' });
  expect(await everyoneIn(ash, 'liked_me')).toEqual([]);
});
