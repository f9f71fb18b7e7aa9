import { accountsApi } from '@td/core/api/accounts';
import { chatApi } from '@td/core/api/chat';
import { discoveryApi } from '@td/core/api/discovery';
import { flirtsApi } from '@td/core/api/flirts';
import { likesApi } from '@td/core/api/likes';
import { moderationApi } from '@td/core/api/moderation';
import { profileFields, profilesApi } from '@td/core/api/profiles';
import { covers, IDENTITIES } from '@td/core/rules/identity';
import { bandOf, coordinatesOf, distanceKm } from '@td/core/rules/place';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { setUpServer } from '../../test/setup';
import { readPhotoFile } from '../features/photos/files';
import { largestTowns } from '../features/places/towns';
import { FICTIONAL_NOTE } from './about';
import { startDemo } from './demo';
import { GREETING_DELAY_MS, watchNewcomers } from './newcomers';
import { inventPeople } from './people';
import { withPortraits } from './portrait-store';

const server = setUpServer();

async function seeded() {
  const { logins, stop } = await startDemo(server, 2);
  await stop();
  return logins;
}

async function logIn({ email, password }: { email: string; password: string }) {
  const session = await server.stranger.call(accountsApi.login, { body: { email, password } });
  return server.withToken(session.accessToken);
}

test('in each of the 150 cities, anyone finds a screenful of valid profiles in several bands', () => {
  for (const [index, town] of largestTowns(150).entries()) {
    const people = inventPeople(town, index * 72, server.clock.now());
    expect(new Set(people.map(({ displayName }) => displayName)).size).toBe(people.length);
    for (const identity of IDENTITIES) {
      const distances = people
        .filter(({ interestedIn }) => covers(interestedIn, identity))
        .map((person) => distanceKm(town, person))
        .filter((km) => km < 50);
      expect(distances.length).toBeGreaterThan(30);
      expect(new Set(distances.map(bandOf)).size).toBe(5);
    }
    const invalid = people.filter((person) => profileFields.partial().safeParse(person).error);
    expect(invalid).toEqual([]);
  }
});

test('the logins have their plans, likes, flirts and chats, and the moderator a report', async () => {
  const logins = await seeded();
  const members = await Promise.all(logins.map(logIn));
  const plans = [];
  for (const member of members) {
    plans.push((await member.call(profilesApi.me)).entitlement.plan);
    for (const segment of ['liked_me', 'i_liked', 'mutual'] as const) {
      expect((await member.call(likesApi.list, { query: { segment } })).count).toBeGreaterThan(2);
    }
    expect(await member.call(flirtsApi.summary)).toMatchObject({ received: 3, unseen: 2, sent: 1 });
    expect((await member.call(chatApi.list)).items).toHaveLength(2);
    expect((await member.call(discoveryApi.online)).items.length).toBeGreaterThan(5);
  }
  expect(plans).toEqual([null, 'week', 'month', null]);
  expect((await members[3].call(moderationApi.reports)).items).toHaveLength(1);
});

test('a later start adds nobody, and renews a plan that has run out', async () => {
  const everyone = () => server.db.selectFrom('users').select('id').orderBy('id').execute();
  await seeded();
  const before = await everyone();
  server.clock.advance(40 * 24 * 3_600_000);
  const [, week] = await seeded();

  expect(await everyone()).toEqual(before);
  expect((await (await logIn(week)).call(profilesApi.me)).entitlement.vip).toBe(true);
});

test.each([
  ['a large city', () => coordinatesOf(largestTowns(1)[0])],
  ['a town far from any', () => ({ lat: 64.14, lng: -21.9 })],
])('a newcomer in %s gets one flirt, and a match with their first like', async (_, at) => {
  await seeded();
  const newcomer = await server.addMember({ at: at(), interestedIn: ['trans_man'] });
  for (const round of [watchNewcomers(server), watchNewcomers(server)]) {
    await round();
    server.clock.advance(GREETING_DELAY_MS);
    await round();
  }

  expect(await newcomer.call(flirtsApi.summary)).toMatchObject({ received: 1 });
  const { items } = await newcomer.call(discoveryApi.members);
  expect(items.length).toBeGreaterThan(8);
  const profile = await newcomer.call(discoveryApi.member, { params: { id: items[0].id } });
  expect(profile.about).toContain(FICTIONAL_NOTE);
  const body = { toUser: profile.id, decision: 'like' } as const;
  expect(await newcomer.call(likesApi.swipe, { body })).toEqual({ matched: true });
});

test('portraits are drawn when asked for, each its own, and uploads still come from the store', async () => {
  const files = withPortraits(server.files);
  const people = inventPeople(largestTowns(1)[0], 0, server.clock.now()).slice(0, 8);
  const keys = people.map(({ photoKeys }) => photoKeys[0]);
  const thumbs = await Promise.all(keys.map((key) => readPhotoFile(files, key, 'thumb')));

  expect(new Set(thumbs.map((bytes) => bytes?.toString('hex'))).size).toBe(8);
  expect(await sharp(thumbs[0]).metadata()).toMatchObject({ format: 'jpeg', width: 384 });
  expect(await sharp(await readPhotoFile(files, keys[0], 'full')).metadata()).toMatchObject({
    width: 720,
  });
  expect(server.storedFiles.size).toBe(0);
  const [uploaded] = (await server.addMember()).photoKeys;
  expect(await readPhotoFile(files, uploaded, 'full')).toBeInstanceOf(Buffer);
});
