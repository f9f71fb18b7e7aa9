import { billingApi } from '@td/core/api/billing';
import { likesApi } from '@td/core/api/likes';
import { privacyApi } from '@td/core/api/privacy';
import { profilesApi } from '@td/core/api/profiles';
import { LIKE_SEGMENTS } from '@td/core/rules/likes';
import { cellOf } from '@td/core/rules/place';
import { describe, expect, test, vi } from 'vitest';
import { addLikers, everyoneIn, like, likesOf, pass, undo } from '../../../test/likes';
import { kmAway, type TestMember } from '../../../test/members';
import { suspend } from '../../../test/safety';
import { setUpServer } from '../../../test/setup';

const server = setUpServer();
const MINUTE = 60_000;

const addVip = () => server.addMember({ plan: 'week' });
const buyVip = (member: TestMember) => member.call(billingApi.purchase, { body: { plan: 'week' } });
const unseenBy = async (member: TestMember) => (await member.call(likesApi.summary)).unseen;

async function addLiker(member: TestMember, km = 0) {
  const liker = await server.addMember({ at: kmAway(km) });
  server.clock.advance(MINUTE);
  await like(liker, member);
  return liker;
}

describe('the segments', () => {
  test('follow a pair from a like to a match', async () => {
    const ash = await addVip();
    const bo = await addLiker(ash, 3);
    const at = server.clock.now().toISOString();
    expect((await likesOf(ash, 'liked_me')).items).toMatchObject([
      { member: { id: bo.id, distanceBand: '5' }, at, mutual: false, passed: false },
    ]);

    server.clock.advance(MINUTE);
    await like(ash, bo);
    const matchedAt = server.clock.now().toISOString();
    expect((await likesOf(bo, 'i_liked')).items).toMatchObject([{ at, mutual: true }]);
    expect((await likesOf(bo, 'mutual')).items).toMatchObject([{ at: matchedAt }]);
    expect((await ash.call(likesApi.summary)).counts).toEqual({
      liked_me: 0,
      i_liked: 1,
      mutual: 1,
    });
  });

  test('keep a liker whom I passed for free, marked, until I dismiss them as a VIP', async () => {
    const ash = await server.addMember();
    const bo = await addLiker(ash);
    await pass(ash, bo);
    expect(await likesOf(ash, 'liked_me')).toEqual({
      items: [],
      nextCursor: null,
      count: 1,
      locked: true,
    });

    await buyVip(ash);
    expect((await likesOf(ash, 'liked_me')).items).toMatchObject([{ passed: true }]);
    await pass(ash, bo);
    expect(await likesOf(ash, 'liked_me')).toMatchObject({ items: [], count: 0 });
    await undo(ash);
    expect((await likesOf(ash, 'liked_me')).items).toMatchObject([{ passed: true }]);
  });

  test('hide a member I liked for as long as they are private, to the instant', async () => {
    const [ash, bo] = [await server.addMember(), await addVip()];
    await like(ash, bo);
    const { entitlement } = await bo.call(profilesApi.update, { body: { isPrivate: true } });

    server.clock.set(Date.parse(entitlement.currentPeriodEnd ?? '') - 1);
    expect(await likesOf(ash, 'i_liked')).toMatchObject({ items: [], count: 0 });
    server.clock.advance(1);
    expect(await likesOf(ash, 'i_liked')).toMatchObject({
      items: [{ member: { id: bo.id } }],
      count: 1,
    });
  });

  test.each([
    [
      'suspended',
      async (member: TestMember) => suspend(await server.addMember({ role: 'moderator' }), member),
    ],
    ['deleted', (member: TestMember) => member.call(privacyApi.deleteAccount)],
  ])('lose a member who is %s, live', async (_, remove) => {
    const ash = await server.addMember({ plan: 'week', online: true });
    const [bo, cam] = [await addLiker(ash), await addLiker(ash)];
    await like(ash, cam);
    for (const member of [bo, cam]) {
      const heard = server.eventsFor(ash.id).length;
      await remove(member);
      expect(server.eventsFor(ash.id).slice(heard)).toEqual([
        { type: 'stale', topics: expect.arrayContaining(['likes']) },
      ]);
    }

    for (const segment of LIKE_SEGMENTS) {
      expect(await likesOf(ash, segment)).toMatchObject({ items: [], count: 0 });
    }
    expect(await unseenBy(ash)).toEqual({ liked_me: 0, mutual: 0 });
  });
});

describe('paging', () => {
  test('gives each liker once, newest first, though a like arrives between pages', async () => {
    const ash = await addVip();
    const likers = await addLikers(server, ash, ash, 45);
    const first = await likesOf(ash, 'liked_me');
    await addLiker(ash);
    const second = await likesOf(ash, 'liked_me', { cursor: first.nextCursor ?? '' });

    expect([...first.items, ...second.items].map(({ member }) => member.id)).toEqual(likers);
    expect(second).toMatchObject({ count: 46, nextCursor: null });
  });

  test('by nearest goes by whole kilometres and then by newest, across pages', async () => {
    const ash = await addVip();
    const likers = await addLikers(server, ash, ash, 70);
    const far = likers.slice(0, 35);
    await server.db
      .updateTable('profiles')
      .set(cellOf(kmAway(20)))
      .where('userId', 'in', far)
      .execute();

    expect(await everyoneIn(ash, 'liked_me', 'nearest')).toEqual([...likers.slice(35), ...far]);
  });

  test('refuses a cursor from another member, segment or order', async () => {
    const [ash, bo] = [await addVip(), await addVip()];
    await addLikers(server, ash, ash, 31);
    const { nextCursor: cursor } = await likesOf(ash, 'liked_me');

    for (const [member, query] of [
      [bo, { segment: 'liked_me', cursor }],
      [ash, { segment: 'mutual', cursor }],
      [ash, { segment: 'liked_me', sort: 'nearest', cursor }],
    ] as const) {
      expect(await member.refusal(likesApi.list, { query })).toMatchObject({ code: 'invalid' });
    }
  });

  test('counts up to 1,000, with as many queries as for one like', async () => {
    const [quiet, popular] = [await addVip(), await addVip()];
    await addLiker(quiet);
    await addLikers(server, popular, popular, 1001);

    const queries = vi.spyOn(server.db.getExecutor(), 'executeQuery');
    await likesOf(quiet, 'liked_me');
    const forOneLike = queries.mock.calls.length;
    expect(await likesOf(popular, 'liked_me')).toMatchObject({ count: 1000 });
    expect(forOneLike).toBeGreaterThan(0);
    expect(queries).toHaveBeenCalledTimes(2 * forOneLike);
    queries.mockRestore();
  });
});

describe('seen', () => {
  const markSeen = (member: TestMember, through?: string) =>
    member.call(likesApi.markSeen, { body: { segment: 'liked_me', through } });

  test('covers what was shown and not a like that arrived meanwhile, and never goes back', async () => {
    const ash = await addVip();
    await addLiker(ash);
    const shown = server.clock.now().toISOString();
    await addLiker(ash);

    await markSeen(ash, shown);
    await markSeen(ash, '0001-01-01T00:00:00Z');
    expect(await unseenBy(ash)).toEqual({ liked_me: 1, mutual: 0 });
    expect(await likesOf(ash, 'liked_me')).toMatchObject({ seenThrough: shown });
    expect(server.eventsFor(ash.id).at(-1)).toEqual({ type: 'stale', topics: ['likes'] });
  });

  test('cannot be set ahead of likes that are still to come', async () => {
    const ash = await addVip();
    await markSeen(ash, '9999-01-01T00:00:00Z');
    await addLiker(ash);
    expect(await unseenBy(ash)).toMatchObject({ liked_me: 1 });
  });

  test("clears a free member's whole badge, and leaves the likes new for after a purchase", async () => {
    const ash = await server.addMember();
    const before = server.clock.now().toISOString();
    await addLiker(ash);
    await markSeen(ash, before);
    expect(await unseenBy(ash)).toMatchObject({ liked_me: 0 });

    await buyVip(ash);
    expect(await likesOf(ash, 'liked_me')).not.toHaveProperty('seenThrough');
  });
});
