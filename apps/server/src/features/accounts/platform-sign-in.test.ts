import { accountsApi, type Provider } from '@td/core/api/accounts';
import { privacyApi } from '@td/core/api/privacy';
import { millisecondsInMinute } from 'date-fns/constants';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import type { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, describe, expect, it } from 'vitest';
import { accountCount, logIn, SAM, signUp, statusesOf, whoIs } from '../../../test/accounts';
import { tablesHolding } from '../../../test/history';
import { startProvider } from '../../../test/outside-services';
import { setUpServer } from '../../../test/setup';

const providers = { google: await startProvider(), apple: await startProvider() };
afterAll(() => Promise.all(Object.values(providers).map((provider) => provider.stop())));

const issuerOf = (provider: OAuth2Server) => provider.issuer.url ?? '';
const google = { GOOGLE_ISSUER: issuerOf(providers.google), GOOGLE_CLIENT_IDS: 'web,android' };
const apple = { APPLE_ISSUER: issuerOf(providers.apple), APPLE_CLIENT_IDS: 'ios' };
const server = setUpServer({ env: { ...google, ...apple } });

const newNonce = async () => (await server.stranger.call(accountsApi.nonce)).nonce;

async function proofFrom(provider: Provider, claims: object = {}, given?: string) {
  const nonce = given ?? (await newNonce());
  const now = server.clock.now().getTime() / 1000;
  const aud = provider === 'google' ? 'android' : 'ios';
  const usual = { sub: 'subject', aud, nonce, iat: now, nbf: now, exp: now + 3600 };
  const idToken = await providers[provider].issuer.buildToken({
    scopesOrTransform: (_header, payload) => void Object.assign(payload, usual, claims),
  });
  return { provider, idToken, nonce };
}

const present = (body: object) => server.stranger.send(accountsApi.platform, { body });
const signIn = async (provider: Provider, claims?: object) =>
  server.stranger.call(accountsApi.platform, { body: await proofFrom(provider, claims) });

it('finds the account by provider and subject, and takes no name or photo', async () => {
  const first = await signIn('google', { name: 'Old Name', picture: 'old-face.jpg' });
  expect(await whoIs(server, first)).toMatchObject({ profile: null, email: null });
  expect(await tablesHolding(server, 'Old Name', 'old-face')).toEqual([]);
  expect((await signIn('google', { aud: 'web' })).userId).toBe(first.userId);
  expect((await signIn('apple')).userId).not.toBe(first.userId);
});

it('never joins accounts by email, and gives a platform account no password', async () => {
  const vouched = { email: SAM, email_verified: true };
  const sessions = [await signIn('google', vouched), await signIn('apple', vouched)];
  await expect(logIn(server)).rejects.toThrow('unauthorized');
  await server.stranger.call(accountsApi.reset, { body: { email: SAM } });
  expect(server.outbox[0]?.text).not.toMatch(/\d{6}/);

  sessions.push(await signUp(server), await signIn('google', { ...vouched, sub: 'another' }));
  expect(new Set(sessions.map(({ userId }) => userId)).size).toBe(4);
});

it.each([
  [true, SAM],
  ['true', SAM],
  [false, null],
  ['false', null],
  [undefined, null],
])('with email_verified %j keeps the address %j', async (verified, email) => {
  const session = await signIn('apple', { email: 'Sam@Example.com', email_verified: verified });
  expect((await whoIs(server, session)).email).toBe(email);
});

async function withToken(forge: (real: string) => Promise<string> | string) {
  const proof = await proofFrom('google');
  return { ...proof, idToken: await forge(proof.idToken) };
}

it.each<[string, () => Promise<object>]>([
  [
    'another signature',
    () =>
      withToken(async (real) =>
        new SignJWT(decodeJwt(real))
          .setProtectedHeader({ ...decodeProtectedHeader(real), alg: 'RS256' })
          .sign((await generateKeyPair('RS256')).privateKey),
      ),
  ],
  ['no signature', () => withToken((real) => new UnsecuredJWT(decodeJwt(real)).encode())],
  ['no structure', () => withToken(() => 'not a token')],
  [
    "the other provider's key",
    async () => ({
      ...(await proofFrom('apple', { iss: google.GOOGLE_ISSUER, aud: 'web' })),
      provider: 'google',
    }),
  ],
  ['another issuer', () => proofFrom('google', { iss: apple.APPLE_ISSUER })],
  ['another audience', () => proofFrom('google', { aud: 'ios' })],
  ['a past expiry', () => proofFrom('google', { exp: server.clock.now().getTime() / 1000 })],
  ['no expiry', () => proofFrom('google', { exp: undefined })],
  ['no subject', () => proofFrom('google', { sub: undefined })],
  ['no nonce', () => proofFrom('google', { nonce: undefined })],
  ['another nonce', async () => proofFrom('google', { nonce: await newNonce() })],
  ['a nonce that was never issued', () => proofFrom('google', {}, 'made-up')],
])('refuses a token with %s', async (_fault, makeProof) => {
  expect((await present(await makeProof())).json().error.code).toBe('unauthorized');
  expect(await accountCount(server)).toBe(0);
});

it('takes a nonce once, and for 10 minutes', async () => {
  const [proof, late] = [await proofFrom('google'), await proofFrom('google')];
  expect(await statusesOf(4, () => present(proof))).toEqual({ 200: 1, 401: 3 });

  server.clock.advance(10 * millisecondsInMinute - 1);
  await server.jobs.runDue();
  expect((await present(proof)).statusCode).toBe(401);
  server.clock.advance(1);
  expect((await present(late)).statusCode).toBe(401);
});

it('makes one account of simultaneous first sign-ins', async () => {
  expect(await statusesOf(4, async () => present(await proofFrom('apple')))).toEqual({ 200: 4 });
  expect(await accountCount(server)).toBe(1);
});

it('starts afresh after a deletion, and not after an age under 18', async () => {
  const first = await signIn('apple');
  await server.withToken(first.accessToken).call(privacyApi.deleteAccount);
  const second = await signIn('apple');
  expect(second.userId).not.toBe(first.userId);

  const body = { birthdate: '2012-06-01' };
  await server.withToken(second.accessToken).refusal(accountsApi.setBirthdate, { body });
  await expect(signIn('apple')).rejects.toThrow('under_age');
});

describe('a server with only Google turned on', () => {
  const other = setUpServer({ env: google });

  it('lists only Google, and refuses Apple', async () => {
    expect((await other.stranger.call(accountsApi.providers)).items).toEqual([
      { provider: 'google', issuer: google.GOOGLE_ISSUER, clientId: 'web' },
    ]);
    const refusal = await other.stranger.refusal(accountsApi.platform, {
      body: await proofFrom('apple'),
    });
    expect(refusal.fields).toHaveProperty('provider');
  });

  it('says to try later while the provider is down, and then takes the same token', async () => {
    const body = await proofFrom('google');
    const { port } = providers.google.address();
    await providers.google.stop();
    const refusal = await other.stranger.refusal(accountsApi.platform, { body });
    await providers.google.start(port, '127.0.0.1');
    providers.google.issuer.url = google.GOOGLE_ISSUER;

    expect(refusal.code).toBe('try_later');
    expect((await other.stranger.send(accountsApi.platform, { body })).statusCode).toBe(200);
  });
});
