import { accountsApi } from '@td/core/api/accounts';
import { TOKEN_STORE_HEADER } from '@td/core/api/sessions';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  accountCount,
  answerIn,
  credentials,
  logIn,
  SAM,
  signUp,
  statusesOf,
  whoIs,
} from '../../../test/accounts';
import { tablesHolding } from '../../../test/history';
import { PASSWORD } from '../../../test/members';
import { setUpServer } from '../../../test/setup';
import type { Limit } from '../../platform/limits';
import { FAILED_LOGINS, networkOf, SIGN_UPS } from './limits';

const server = setUpServer({ env: { TRUST_PROXY: 'true' } });
afterEach(() => vi.restoreAllMocks());

const [HOME, CAFE] = ['192.0.2.1', '198.51.100.1'];
const from = (ip: string, email = SAM, password = PASSWORD) => ({
  ...credentials(email, password),
  headers: { 'x-forwarded-for': ip },
});
const tryLogin = (...attempt: Parameters<typeof from>) =>
  server.stranger.send(accountsApi.login, from(...attempt));

async function useUp(limit: Limit, ip: string, uses: number) {
  for (let use = 0; use < uses; use++) await server.limits.spend(limit, networkOf(ip));
}

describe('sign-up without a mail server', () => {
  it('signs in at once, and keeps only an argon2id hash of the password', async () => {
    const sam = await signUp(server, 'Sam@Example.com ');
    expect(await whoIs(server, sam)).toMatchObject({ email: SAM, onboarded: false, profile: null });
    expect((await logIn(server, SAM)).userId).toBe(sam.userId);
    expect(await tablesHolding(server, '$argon2id$')).toEqual(['users']);
    expect(await tablesHolding(server, PASSWORD, sam.refreshToken ?? '')).toEqual([]);
  });

  it("puts a browser's refresh token in a cookie only", async () => {
    const request = { ...credentials(), headers: { [TOKEN_STORE_HEADER]: 'cookie' } };
    for (const route of [accountsApi.signUp, accountsApi.login]) {
      const response = await server.stranger.send(route, request);
      expect(Object.keys(response.json())).toEqual(['userId', 'accessToken']);
      expect(response.cookies).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
    }
  });

  it('makes one account of simultaneous sign-ups, and keeps its password', async () => {
    const send = () => server.stranger.send(accountsApi.signUp, credentials());
    expect(await statusesOf(4, send)).toEqual({ 200: 1, 409: 3 });
    await expect(signUp(server, 'SAM@example.com', 'another password')).rejects.toThrow('conflict');
    expect(await accountCount(server)).toBe(1);
    expect((await tryLogin(HOME)).statusCode).toBe(200);
  });

  it.each([
    ['email', { email: 'sam@example', password: PASSWORD }],
    ['email', { email: 'sam\u0000@example.com', password: PASSWORD }],
    ['email', { email: [SAM], password: PASSWORD }],
    ['password', { email: SAM, password: 'seven77' }],
    ['password', { email: SAM, password: 'x'.repeat(129) }],
    ['password', { email: SAM }],
  ])('names a bad %s and saves nothing', async (field, body) => {
    const { status, fields = {} } = await server.stranger.refusal(accountsApi.signUp, { body });
    expect([status, Object.keys(fields)]).toEqual([400, [field]]);
    expect(await accountCount(server)).toBe(0);
  });

  it('allows 30 an hour from one network, also when they come at once', async () => {
    await useUp(SIGN_UPS, HOME, 28);
    const send = (ip: string, number: number) =>
      server.stranger.send(accountsApi.signUp, from(ip, `new${number}@example.com`));
    expect(await statusesOf(5, (number) => send(HOME, number))).toEqual({ 200: 2, 429: 3 });
    expect((await send(CAFE, 5)).statusCode).toBe(200);

    const refused = await send(HOME, 6);
    expect(refused.headers['retry-after']).toBe('3600');
    expect(refused.json().error.message).toContain('30 sign-ups an hour');
    server.clock.advance(millisecondsInHour);
    expect((await send(HOME, 6)).statusCode).toBe(200);
  });
});

describe('login', () => {
  it.each([
    ['  spaces count  ', 'spaces count'],
    ['Case Counts', 'case counts'],
    ['caf\u00e9 au lait', 'cafe\u0301 au lait'],
    ['before\u0000after', 'before\u0000other'],
    ['🏳️‍⚧️'.repeat(128), '🏳️‍⚧️'.repeat(127)],
  ])('takes password %# as typed', async (password, nearly) => {
    await signUp(server, SAM, password);
    expect((await tryLogin(HOME, SAM, nearly)).statusCode).toBe(401);
    expect((await tryLogin(HOME, SAM, password)).statusCode).toBe(200);
  });

  it('answers alike for a known and an unknown address, up to and past the limit', async () => {
    await signUp(server);
    const statuses = [];
    for (let attempt = 0; attempt < 11; attempt++) {
      const known = answerIn(await tryLogin(HOME, SAM, 'wrong'));
      expect(answerIn(await tryLogin(HOME, 'who@example.com', 'wrong'))).toEqual(known);
      statuses.push(known.statusCode);
    }
    expect(statuses).toEqual([...Array(10).fill(401), 429]);
  });

  it('stops simultaneous guesses at 10, and a stranger cannot lock the owner out', async () => {
    await signUp(server);
    const guess = (number: number) =>
      tryLogin(CAFE, number % 2 ? SAM : ' SAM@example.com', 'wrong');
    expect(await statusesOf(16, guess)).toEqual({ 401: 10, 429: 6 });
    expect((await tryLogin(HOME)).statusCode).toBe(200);

    server.clock.advance(15 * millisecondsInMinute - 1);
    expect((await tryLogin(CAFE)).statusCode).toBe(429);
    server.clock.advance(1);
    expect((await tryLogin(CAFE)).statusCode).toBe(200);
  });

  it('does not count right passwords, however many come at once', async () => {
    await signUp(server);
    expect(await statusesOf(12, () => tryLogin(HOME))).toEqual({ 200: 12 });
  });

  it("does not count attempts that the server's own fault has failed", async () => {
    await signUp(server);
    vi.spyOn(server.log, 'error').mockReturnValue();
    const outage = vi.spyOn(server.db, 'selectFrom').mockImplementation(() => {
      throw new Error('The database is down.');
    });
    expect(await statusesOf(11, () => tryLogin(HOME))).toEqual({ 503: 11 });
    outage.mockRestore();
    expect((await tryLogin(HOME)).statusCode).toBe(200);
  });

  it('allows 100 failures from one network, counting an IPv6 /64 as one', async () => {
    await useUp(FAILED_LOGINS, '2001:db8:0:1::1', 98);
    const guess = (number: number) => tryLogin(`2001:db8:0:1::${number}`, `a${number}@example.com`);
    expect(await statusesOf(4, guess)).toEqual({ 401: 2, 429: 2 });
    expect((await tryLogin('2001:db8:0:2::1')).statusCode).toBe(401);
    expect(networkOf(`::ffff:${HOME}`)).toBe(networkOf(HOME));
  });

  it('lets a suspended member in to read the reason', async () => {
    const { email } = await server.addMember({ status: 'suspended' });
    expect(await whoIs(server, await logIn(server, email))).toMatchObject({ status: 'suspended' });
  });
});
