import { discoveryApi } from '@td/core/api/discovery';
import { profilesApi } from '@td/core/api/profiles';
import { expect, it } from 'vitest';
import { like } from '../../../test/likes';
import { kmAway } from '../../../test/members';
import { setUpServer } from '../../../test/setup';

const server = setUpServer();
const keysOf = (value: object | null) =>
  Object.keys(value ?? {})
    .sort()
    .join(' ');

it('tells another member nothing but these keys', async () => {
  const viewer = await server.addMember();
  const { id } = await server.addMember({ online: true });
  await server.addMember({ at: kmAway(60) });

  for (const route of [discoveryApi.members, discoveryApi.online]) {
    const page = await viewer.call(route);
    expect(keysOf(page)).toBe('items nextCursor');
    expect(keysOf(page.items[0])).toBe(
      'age displayName distanceBand genderIdentity id identityLabel online photo pronouns',
    );
    expect(keysOf(page.items[0].photo)).toBe('key thumbUrl url');
  }
  const profile = await viewer.call(discoveryApi.member, { params: { id } });
  expect(keysOf(profile)).toBe(
    'about age displayName distanceBand genderIdentity id identityLabel interestedIn online photo photos pronouns relation',
  );
  expect(keysOf(profile.photos[0])).toBe('key thumbUrl url');
  expect(keysOf(profile.relation)).toBe('chat conversationId flirtAgainAt flirtedMe matched swipe');
  expect(keysOf(await viewer.call(discoveryApi.count))).toBe('capped count');
  expect(keysOf((await viewer.call(discoveryApi.widen)).widening)).toBe(
    'ageMax ageMin capped change count km',
  );
});

it('shows no trace of a like until it is returned, and opens the profile after the match', async () => {
  const viewer = await server.addMember();
  const member = await server.addMember();
  const open = () => viewer.call(discoveryApi.member, { params: { id: member.id } });
  const before = await open();

  await like(member, viewer);
  expect(await open()).toEqual(before);
  await like(viewer, member);
  expect((await open()).relation).toMatchObject({ swipe: 'like', matched: true });
});

it('shows only approved photos, in order', async () => {
  const viewer = await server.addMember();
  const { id, photoKeys } = await server.addMember({ photos: 3 });
  await server.db
    .updateTable('photos')
    .set({ status: 'pending' })
    .where('key', '=', photoKeys[1])
    .execute();
  const { photos } = await viewer.call(discoveryApi.member, { params: { id } });
  expect(photos.map(({ key }) => key)).toEqual([photoKeys[0], photoKeys[2]]);
});

it('gives the same answers for any two positions in one cell', async () => {
  const viewer = await server.addMember({ filterDistanceKm: 5 });
  const member = await server.addMember({ online: true });
  for (const km of [1, 4, 5, 6, 10]) await server.addMember({ at: kmAway(km), online: true });

  async function answersAt(offset: number) {
    await viewer.call(profilesApi.setLocation, {
      body: { lat: 52.52 + offset, lng: 13.41 + offset },
    });
    await member.call(profilesApi.setLocation, {
      body: { lat: 52.56 - offset, lng: 13.44 - offset },
    });
    const { members, online, count, widen } = discoveryApi;
    return Promise.all([
      ...[members, online, count, widen].map((route) => viewer.call(route)),
      viewer.call(discoveryApi.member, { params: { id: member.id } }),
    ]);
  }
  expect(await answersAt(0.0049)).toEqual(await answersAt(-0.0049));
});
