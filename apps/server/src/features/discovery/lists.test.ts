import { discoveryApi } from '@td/core/api/discovery';
import type { Card, Page } from '@td/core/api/shapes';
import { ONLINE_WINDOW_MS } from '@td/core/rules/presence';
import { describe, expect, it } from 'vitest';
import { BERLIN, kmAway, type TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';

const server = setUpServer();
const { members, online, count, widen } = discoveryApi;

const idsOf = (page: Page<Card>) => page.items.map(({ id }) => id);
const found = async (viewer: TestMember, query = {}) =>
  idsOf(await viewer.call(members, { query }));
const foundOnline = async (viewer: TestMember) => idsOf(await viewer.call(online));

async function addCrowd(size: number, traits = {}) {
  const crowd = [];
  for (let n = 0; n < size; n++) crowd.push(await server.addMember(traits));
  return crowd;
}

const swipe = (from: TestMember, to: TestMember, decision: 'like' | 'pass') =>
  server.db
    .insertInto('swipes')
    .values({ fromUser: from.id, toUser: to.id, decision, createdAt: server.clock.now() })
    .execute();

describe('GET /members', () => {
  it('orders by whole kilometres, then completeness, then id, whoever liked the viewer', async () => {
    const viewer = await server.addMember();
    const far = await server.addMember({ at: kmAway(30), photos: 3 });
    const twins = await addCrowd(2);
    // 0.7 km away: farther than the twins, but in the same whole kilometre.
    const fuller = await server.addMember({ at: { ...BERLIN, lng: 13.42 }, photos: 2 });
    await swipe(far, viewer, 'like');

    const { items } = await viewer.call(members);
    const twinIds = twins.map(({ id }) => id).sort();
    expect(items.map(({ id }) => id)).toEqual([fuller.id, ...twinIds, far.id]);
    expect(items.map(({ distanceBand }) => distanceBand)).toEqual(['<1', '<1', '<1', '50']);
  });

  it('fills what the request leaves out from the saved filters', async () => {
    const viewer = await server.addMember({
      interestedIn: ['man'],
      filterAgeMax: 40,
      filterDistanceKm: 10,
    });
    const man = { genderIdentity: 'trans_man' } as const;
    const fits = await server.addMember(man);
    const older = await server.addMember({ ...man, age: 41, at: kmAway(2) });
    const farther = await server.addMember({ ...man, at: kmAway(11) });
    const agender = await server.addMember({ genderIdentity: 'agender' });

    expect(await found(viewer)).toEqual([fits.id]);
    expect(await found(viewer, { ageMax: 41 })).toEqual([fits.id, older.id]);
    expect(await found(viewer, { km: 15 })).toEqual([fits.id, farther.id]);
    expect(await found(viewer, { identity: 'nonbinary,woman' })).toEqual([agender.id]);
  });

  it('takes 99 as no upper age', async () => {
    const viewer = await server.addMember();
    const eldest = await server.addMember({ age: 104 });
    expect(await found(viewer, { ageMax: 99 })).toEqual([eldest.id]);
    expect(await found(viewer, { ageMax: 98 })).toEqual([]);
  });

  it('gives each of 45 members at one spot once, though another joins between pages', async () => {
    const viewer = await server.addMember();
    const crowd = await addCrowd(45);
    const first = await viewer.call(members);
    await server.addMember({ photos: 3 });
    const second = await viewer.call(members, { query: { cursor: first.nextCursor ?? '' } });

    expect(first.items).toHaveLength(30);
    expect([...idsOf(first), ...idsOf(second)]).toEqual(crowd.map(({ id }) => id).sort());
    expect(second.nextCursor).toBeNull();
  });

  it.each([
    ['longitude 180', { lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.99 }],
    ['the North Pole', { lat: 89.99, lng: 10 }, { lat: 89.99, lng: -170 }],
    ['the South Pole', { lat: -90, lng: 180 }, { lat: -89.98, lng: 0 }],
  ])('finds members 2 km apart across %s', async (_, here, there) => {
    const one = await server.addMember({ at: here });
    const other = await server.addMember({ at: there });
    const query = { km: 5 };
    expect((await one.call(members, { query })).items).toMatchObject([
      { id: other.id, distanceBand: '5' },
    ]);
    expect(await found(other, query)).toEqual([one.id]);
  });

  it('answers a filter that matches nobody with an empty last page', async () => {
    const viewer = await server.addMember();
    await server.addMember();
    expect(await viewer.call(members, { query: { ageMin: 80, km: 500 } })).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  it('leaves out a member who is not interested in the viewer, after Widen too', async () => {
    const viewer = await server.addMember({ genderIdentity: 'trans_man' });
    await server.addMember({ interestedIn: ['woman'], online: true });
    await server.addMember({ interestedIn: ['woman'], at: kmAway(60) });
    const interested = await server.addMember({ interestedIn: ['man'], at: kmAway(120) });

    const { widening } = await viewer.call(widen);
    expect(widening).toMatchObject({ km: 150, count: 1 });
    expect(await found(viewer, { km: widening?.km })).toEqual([interested.id]);
    expect(await foundOnline(viewer)).toEqual([]);
  });

  it('brings a member back once the swipe is no longer in force', async () => {
    const [viewer, member] = await addCrowd(2);
    await swipe(viewer, member, 'pass');
    expect(await found(viewer)).toEqual([]);
    expect(await found(member)).toEqual([viewer.id]);
    await server.db.updateTable('swipes').set({ inForce: false, undone: true }).execute();
    expect(await found(viewer)).toEqual([member.id]);
  });

  it.each([
    { ageMin: 40, ageMax: 30 },
    { ageMin: 61 },
    { ageMin: 17 },
    { ageMax: 100 },
    { ageMin: 'old' },
    { ageMin: '' },
    { km: 4 },
    { km: 501 },
    { km: 7.5 },
    { identity: '' },
    { identity: 'woman,cis' },
  ])('refuses the impossible filter %j', async (query) => {
    const viewer = await server.addMember({ filterAgeMax: 60 });
    for (const route of [members, count, widen]) {
      expect(await viewer.refusal(route, { query })).toMatchObject({
        status: 400,
        code: 'invalid',
      });
    }
  });
});

describe('a cursor', () => {
  it('works only unaltered, for its member, list and place', async () => {
    const [viewer, other] = await addCrowd(32, { online: true });
    const cursor = (await viewer.call(members)).nextCursor ?? '';
    const refused = { status: 400, fields: { cursor: expect.any(String) } };
    const altered = `${cursor.slice(0, 50)}${cursor[50] === 'A' ? 'B' : 'A'}${cursor.slice(51)}`;

    expect(await found(viewer, { cursor })).toHaveLength(1);
    for (const bad of [altered, cursor.slice(0, -4), 'nonsense']) {
      expect(await viewer.refusal(members, { query: { cursor: bad } })).toMatchObject(refused);
    }
    expect(await other.refusal(members, { query: { cursor } })).toMatchObject(refused);
    expect(await viewer.refusal(online, { query: { cursor } })).toMatchObject(refused);
    await server.db.updateTable('profiles').set({ latCell: 5300 }).execute();
    expect(await viewer.refusal(members, { query: { cursor } })).toMatchObject(refused);
  });

  it('ends the list when the distance has shrunk below it', async () => {
    const viewer = await server.addMember();
    await addCrowd(31, { at: kmAway(20) });
    const cursor = (await viewer.call(members)).nextCursor;
    expect(await found(viewer, { cursor, km: 10 })).toEqual([]);
  });
});

describe('GET /online', () => {
  it('applies only distance and interests, and keeps swiped members', async () => {
    const viewer = await server.addMember({
      interestedIn: ['woman'],
      filterIdentities: ['man'],
      filterAgeMax: 25,
      filterDistanceKm: 20,
      online: true,
    });
    const farther = await server.addMember({ online: true, at: kmAway(15), age: 70 });
    const swiped = await server.addMember({ online: true });
    await swipe(viewer, swiped, 'pass');
    await server.addMember({ online: true, at: kmAway(25) });
    await server.addMember({ online: true, genderIdentity: 'man' });
    await server.addMember();

    expect((await viewer.call(online)).items).toMatchObject([
      { id: swiped.id, online: true },
      { id: farther.id, online: true },
    ]);
  });

  it('holds a member for exactly 5 minutes, and again after a heartbeat', async () => {
    const viewer = await server.addMember();
    const member = await server.addMember({ online: true });

    server.clock.advance(ONLINE_WINDOW_MS);
    expect(await foundOnline(viewer)).toEqual([member.id]);
    server.clock.advance(1);
    expect(await foundOnline(viewer)).toEqual([]);
    expect((await viewer.call(members)).items).toMatchObject([{ online: false }]);

    await server.db.updateTable('presence').set({ lastActiveAt: server.clock.now() }).execute();
    expect(await foundOnline(viewer)).toEqual([member.id]);
    expect((await viewer.call(members)).items).toMatchObject([{ online: true }]);
  });
});
