import { profilesApi } from '@td/core/api/profiles';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { setUpServer } from '../../../test/setup';

const server = setUpServer();
const BOGOTA = 3688689;

describe('GET /me', () => {
  it('has no profile before the birthdate, and refuses changes until then', async () => {
    const newcomer = await server.addMember({ onboarded: false });
    expect(await newcomer.call(profilesApi.me)).toMatchObject({ onboarded: false, profile: null });
    const refusals = [
      await newcomer.refusal(profilesApi.update, { body: { displayName: 'Sam' } }),
      await newcomer.refusal(profilesApi.setLocation, { body: { cityId: BOGOTA } }),
    ];
    expect(refusals.map(({ code }) => code)).toEqual([
      'onboarding_required',
      'onboarding_required',
    ]);
  });

  it('shows the profile with its photos in order, and none of its internal columns', async () => {
    const member = await server.addMember({ birthdate: '2000-03-15', photos: 2 });
    const { profile } = await member.call(profilesApi.me);
    expect(profile).toMatchObject({
      birthdate: '2000-03-15',
      completeness: 70,
      lat: 52.52,
      town: null,
    });
    expect(profile?.photos.map(({ key, order }) => [order, key])).toEqual([
      ...member.photoKeys.entries(),
    ]);
    expect(profile).not.toHaveProperty('interestMask');
  });
});

describe('PATCH /me/profile', () => {
  it('saves text as typed, tidied, and raises completeness', async () => {
    const member = await server.addMember({ pronouns: 'she/her' });
    const about = '<b>hi</b> '.padEnd(50, 'x');
    const { profile } = await member.call(profilesApi.update, {
      body: { displayName: '  Zoe\u0308 ', about, pronouns: ' ' },
    });
    expect(profile).toMatchObject({ displayName: 'Zoë', about, pronouns: null, completeness: 80 });
    expect(server.eventsFor(member.id)).toEqual([{ type: 'stale', topics: ['me'] }]);
  });

  it('accepts an empty change', async () => {
    const member = await server.addMember();
    expect(await member.call(profilesApi.update, { body: {} })).toEqual(
      await member.call(profilesApi.me),
    );
  });

  it.each([
    { birthdate: '1990-01-01' },
    { displayName: 'x' },
    { displayName: 'a\u0000b' },
    { about: 'x'.repeat(501) },
    { interestedIn: [] },
    { genderIdentity: 'robot' },
    { filterDistanceKm: 501 },
    { filterAgeMin: 40, filterAgeMax: 30 },
    { filterAgeMin: 51 },
    { filterAgeMax: 24 },
  ])('refuses %j and saves nothing beside it', async (change) => {
    const member = await server.addMember({ filterAgeMin: 25, filterAgeMax: 50 });
    const before = await member.call(profilesApi.me);
    const body = { pronouns: 'they/them', ...change };
    expect(await member.refusal(profilesApi.update, { body })).toMatchObject({ code: 'invalid' });
    expect(await member.call(profilesApi.me)).toEqual(before);
  });

  it('keeps private mode for VIPs, though anyone may turn it off', async () => {
    const member = await server.addMember();
    expect(await member.refusal(profilesApi.update, { body: { isPrivate: true } })).toMatchObject({
      code: 'vip_required',
    });
    const { profile } = await member.call(profilesApi.update, { body: { isPrivate: false } });
    expect(profile?.isPrivate).toBe(false);
  });

  it('ends private mode at the instant that VIP ends', async () => {
    const member = await server.addMember({ plan: 'week' });
    await member.call(profilesApi.update, { body: { isPrivate: true } });
    server.clock.advance(7 * millisecondsInDay - 1);
    expect((await member.call(profilesApi.me)).profile?.isPrivate).toBe(true);
    server.clock.advance(1);
    expect((await member.call(profilesApi.me)).profile?.isPrivate).toBe(false);
  });
});

describe('PUT /me/location', () => {
  it('switches between a town and a position, which it rounds', async () => {
    const member = await server.addMember();
    const inTown = await member.call(profilesApi.setLocation, { body: { cityId: BOGOTA } });
    expect(inTown.profile).toMatchObject({ lat: 4.61, lng: -74.08, town: { name: 'Bogotá' } });
    const moved = await member.call(profilesApi.setLocation, {
      body: { lat: 48.85661, lng: 2.35222 },
    });
    expect(moved.profile).toMatchObject({ lat: 48.86, lng: 2.35, town: null });
  });

  it.each([{ cityId: 1 }, { lat: 91, lng: 0 }, { lat: 1 }, { lat: 1, lng: 1, cityId: BOGOTA }])(
    'refuses %j',
    async (body) => {
      const member = await server.addMember();
      expect(await member.refusal(profilesApi.setLocation, { body })).toMatchObject({
        code: 'invalid',
      });
    },
  );

  it('allows 30 changes an hour', async () => {
    const member = await server.addMember();
    for (let lat = 0; lat < 30; lat++)
      await member.call(profilesApi.setLocation, { body: { lat, lng: 0 } });
    const body = { lat: 60, lng: 0 };
    expect(await member.refusal(profilesApi.setLocation, { body })).toMatchObject({
      code: 'rate_limited',
    });
    server.clock.advance(millisecondsInHour);
    expect((await member.call(profilesApi.setLocation, { body })).profile?.lat).toBe(60);
  });
});

it('records the time of the newest heartbeat', async () => {
  const member = await server.addMember();
  await member.call(profilesApi.heartbeat);
  server.clock.advance(120_000);
  await member.call(profilesApi.heartbeat);
  const { profile } = await member.call(profilesApi.me);
  expect(profile?.lastActiveAt).toBe(server.clock.now().toISOString());
});
