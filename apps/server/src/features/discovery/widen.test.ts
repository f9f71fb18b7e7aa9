import { discoveryApi } from '@td/core/api/discovery';
import { expect, it } from 'vitest';
import { kmAway } from '../../../test/members';
import { setUpServer } from '../../../test/setup';

const server = setUpServer();
const query = { ageMin: 25, ageMax: 35, km: 50, identity: 'woman' };

it.each([
  [
    'distance before age',
    [{ age: 36 }, { at: kmAway(80) }, { at: kmAway(99) }, { at: kmAway(120) }],
    { change: 'distance', km: 100, count: 2 },
  ],
  ['past a short list', [{}, { at: kmAway(60) }], { change: 'distance', km: 75, count: 2 }],
  [
    'the nearer end of the ages',
    [{ age: 22 }, { age: 39 }],
    { change: 'age', ageMin: 22, count: 1 },
  ],
  ['to no upper age', [{ age: 101 }], { change: 'age', ageMax: 99, count: 1 }],
  [
    'both when neither is enough',
    [{ age: 50, at: kmAway(220) }],
    { change: 'both', ageMax: 50, km: 250, count: 1 },
  ],
])('widens %s', async (_, members, expected) => {
  const viewer = await server.addMember();
  for (const traits of members) await server.addMember(traits);
  const { widening } = await viewer.call(discoveryApi.widen, { query });
  expect(widening).toEqual({ ageMin: 25, ageMax: 35, km: 50, capped: false, ...expected });
});

it('never widens identity, nor past 500 km', async () => {
  const viewer = await server.addMember();
  await server.addMember({ genderIdentity: 'trans_man' });
  await server.addMember({ at: kmAway(502) });
  expect(await viewer.call(discoveryApi.widen, { query })).toEqual({ widening: null });
});
