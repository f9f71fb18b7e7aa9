import { accountsApi } from '@td/core/api/accounts';
import { profilesApi } from '@td/core/api/profiles';
import { safetyApi } from '@td/core/api/safety';
import { millisecondsInDay } from 'date-fns/constants';
import { afterEach, expect, it, vi } from 'vitest';
import { logIn, SAM, signUp, statusesOf, whoIs } from '../../../test/accounts';
import { dumpTables, tablesHolding } from '../../../test/history';
import { setUpServer } from '../../../test/setup';

const server = setUpServer();
afterEach(() => vi.unstubAllEnvs());

const born = (birthdate: unknown) => ({ body: { birthdate } });

it.each(['America/Los_Angeles', 'Pacific/Kiritimati', 'UTC'])(
  'keeps the date as it was given on a server in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    const sam = await signUp(server);
    await sam.send(accountsApi.setBirthdate, born('2000-03-15'));
    expect((await whoIs(server, sam)).profile?.birthdate).toBe('2000-03-15');
  },
);

it.each([
  ['2008-02-29', '2026-02-28T23:59:59Z', 403],
  ['2008-02-29', '2026-03-01T00:00:00Z', 204],
  ['2009-01-15', '2027-01-14T23:59:59Z', 403],
  ['2009-01-15', '2027-01-15T00:00:00Z', 204],
])('answers someone born %s, at %s, with %i', async (birthdate, now, status) => {
  server.clock.set(now);
  const member = await server.addMember({ onboarded: false });
  expect((await member.send(accountsApi.setBirthdate, born(birthdate))).statusCode).toBe(status);
});

it('takes a missing or impossible date as a slip, and keeps the account', async () => {
  const sam = await signUp(server);
  const slips = [
    undefined,
    '',
    '2001-02-29',
    '2030-01-01',
    '0000-01-01',
    '2000-03-15T00:00:00Z',
    2000,
  ];
  for (const slip of slips) {
    expect(await sam.refusal(accountsApi.setBirthdate, born(slip))).toMatchObject({
      status: 400,
      fields: { birthdate: 'Enter a real date.' },
    });
  }
  expect((await whoIs(server, sam)).profile).toBeNull();
});

it('takes one birthdate, and a second one under 18 erases nothing', async () => {
  const sam = await signUp(server);
  const send = (index: number) => sam.send(accountsApi.setBirthdate, born(`199${index}-05-05`));
  expect(await statusesOf(4, send)).toEqual({ 204: 1, 409: 3 });

  const before = await whoIs(server, sam);
  expect((await sam.refusal(accountsApi.setBirthdate, born('2015-01-01'))).code).toBe('conflict');
  expect(await whoIs(server, sam)).toEqual(before);
});

it('erases a minor at once, and refuses their login for 30 days', async () => {
  const sam = await signUp(server);
  await sam.call(safetyApi.sendFeedback, { body: { topic: 'help', body: 'Where do I begin?' } });

  expect((await sam.refusal(accountsApi.setBirthdate, born('2012-06-01'))).code).toBe('under_age');
  expect((await sam.refusal(profilesApi.me)).status).toBe(401);
  await expect(logIn(server)).rejects.toThrow('unauthorized');
  expect(Object.keys(await dumpTables(server)).sort()).toEqual(['barred_logins', 'rate_limits']);
  expect(await tablesHolding(server, sam.userId, SAM, '2012-06-01')).toEqual([]);

  server.clock.advance(30 * millisecondsInDay - 1);
  await server.jobs.runDue();
  await expect(signUp(server, ' SAM@example.com')).rejects.toThrow('under_age');
  server.clock.advance(1);
  expect((await signUp(server)).userId).not.toBe(sam.userId);

  server.clock.advance(millisecondsInDay);
  await server.jobs.runDue();
  expect(await dumpTables(server)).not.toHaveProperty('barred_logins');
});
