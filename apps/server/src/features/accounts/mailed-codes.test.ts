import { accountsApi } from '@td/core/api/accounts';
import { privacyApi } from '@td/core/api/privacy';
import { profilesApi } from '@td/core/api/profiles';
import type { Route } from '@td/core/api/route';
import { sessionsApi } from '@td/core/api/sessions';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  accountCount,
  answerIn,
  credentials,
  logIn,
  SAM,
  statusesOf,
  whoIs,
} from '../../../test/accounts';
import { tablesHolding } from '../../../test/history';
import { startMailServer, UNDELIVERABLE, type MailServer } from '../../../test/outside-services';
import { setUpServer } from '../../../test/setup';
import { connect } from '../../../test/socket';

let mail: MailServer;
const server = setUpServer(async () => {
  mail = await startMailServer();
  return { env: { SMTP_URL: mail.url } };
});
beforeEach(() => void mail.inbox.splice(0));
afterAll(() => mail.stop());

const { signUp, confirm, reset, confirmReset } = accountsApi;
const NEW_PASSWORD = 'a brand new password';

const ask = (route: Route, email: string) => server.stranger.send(route, credentials(email));
const enter = (route: Route, email: string, code = mail.lastCode()) =>
  server.stranger.send(route, { body: { email, code, password: NEW_PASSWORD } });
const wrongCode = () => (mail.lastCode() === '000000' ? '000001' : '000000');

describe.each([
  { name: 'sign-up', request: signUp, redeem: confirm, address: async () => SAM },
  {
    name: 'reset',
    request: reset,
    redeem: confirmReset,
    address: async () => (await server.addMember()).email,
  },
])('a $name code', ({ request, redeem, address }) => {
  let email: string;
  beforeEach(async () => {
    email = await address();
    expect((await ask(request, ` ${email.toUpperCase()}`)).statusCode).toBe(202);
  });

  it('comes in a neutral mail, and sets the password sent with it', async () => {
    expect(mail.inbox).toMatchObject([{ to: [email] }]);
    expect(mail.inbox[0]?.raw).toMatch(/^From: TD </m);
    expect(mail.inbox[0]?.raw).not.toMatch(/trans(?!fer)|gender|dating|queer|match|flirt/i);

    const session = (await enter(redeem, email, mail.lastCode().replace(/.../, '$& '))).json();
    expect(await whoIs(server, session)).toMatchObject({ email });
    expect((await logIn(server, email, NEW_PASSWORD)).userId).toBe(session.userId);
    await expect(logIn(server, email)).rejects.toThrow('unauthorized');
  });

  it('works once, even when entered several times at once', async () => {
    expect(await statusesOf(3, () => enter(redeem, email))).toEqual({ 200: 1, 400: 2 });
    expect((await enter(redeem, email)).json().error.fields).toHaveProperty('code');
  });

  it('lasts 15 minutes', async () => {
    server.clock.advance(15 * millisecondsInMinute);
    expect((await enter(redeem, email)).statusCode).toBe(400);
    await ask(request, email);
    server.clock.advance(15 * millisecondsInMinute - 1);
    expect((await enter(redeem, email)).statusCode).toBe(200);
  });

  it('has 5 tries, and a new code has its own', async () => {
    expect(await statusesOf(5, () => enter(redeem, email, wrongCode()))).toEqual({ 400: 5 });
    expect((await enter(redeem, email)).statusCode).toBe(400);
    await ask(request, email);
    await statusesOf(4, () => enter(redeem, email, wrongCode()));
    expect((await enter(redeem, email)).statusCode).toBe(200);
  });

  it('is mailed at most 3 times an hour', async () => {
    expect(await statusesOf(4, () => ask(request, email))).toEqual({ 202: 2, 429: 2 });
    expect(mail.inbox).toHaveLength(3);
    server.clock.advance(millisecondsInHour);
    expect((await ask(request, email)).statusCode).toBe(202);
  });

  it('is refused while the mail server is down, at no cost, and sent once it is back', async () => {
    await mail.stop();
    const refusals = [];
    for (const to of [email, email, email, 'who@example.com']) {
      refusals.push(answerIn(await ask(request, to)));
    }
    await mail.restart();
    expect(refusals).toEqual(Array(4).fill(refusals[0]));
    expect(refusals[0]).toMatchObject({
      statusCode: 503,
      body: expect.stringContaining('try_later'),
    });

    expect((await ask(request, email)).statusCode).toBe(202);
    expect((await enter(redeem, email)).statusCode).toBe(200);
  });
});

it.each([
  [signUp.path, signUp, confirm],
  [reset.path, reset, confirmReset],
])('%s answers alike for a known and an unknown address', async (_path, request, redeem) => {
  const answersFor = async (email: string) => [
    answerIn(await enter(redeem, email, '123456')),
    answerIn(await ask(request, email)),
    answerIn(await enter(redeem, email, wrongCode())),
    await statusesOf(3, () => ask(request, email)),
    answerIn(await ask(request, email)),
  ];
  const known = await answersFor((await server.addMember()).email);
  expect(await answersFor(SAM)).toEqual(known);
  expect(mail.inbox).toHaveLength(6);
});

it('holds no account and no address before the code is right', async () => {
  await ask(signUp, SAM);
  await enter(confirm, SAM, wrongCode());
  expect(await accountCount(server)).toBe(0);
  expect(await tablesHolding(server, SAM)).toEqual([]);
});

it('tells only the holder of the code that an address is taken or barred', async () => {
  const taken = await server.addMember();
  const barred = await server.addMember({ status: 'suspended' });
  await barred.call(privacyApi.deleteAccount);

  for (const [{ email }, code] of [
    [taken, 'conflict'],
    [barred, 'suspended'],
  ] as const) {
    expect((await ask(signUp, email)).statusCode).toBe(202);
    expect((await enter(confirm, email)).json().error.code).toBe(code);
  }
  expect((await logIn(server, taken.email)).userId).toBe(taken.id);
});

it('takes a code only for the address and the purpose that it was sent for', async () => {
  const [ada, bo] = [await server.addMember(), await server.addMember()];
  await ask(signUp, ada.email);
  expect((await enter(confirmReset, ada.email)).statusCode).toBe(400);
  await ask(reset, ada.email);
  expect((await enter(confirmReset, bo.email)).statusCode).toBe(400);
});

it('ends every other sign-in and its socket on a reset, and not before', async () => {
  const member = await server.addMember();
  const socket = await connect(server, member);
  await ask(reset, member.email);
  await socket.settle();

  const session = (await enter(confirmReset, member.email)).json();
  await socket.closed;
  expect((await member.refusal(profilesApi.me)).status).toBe(401);
  const body = { refreshToken: member.refreshToken };
  expect((await server.stranger.refusal(sessionsApi.refresh, { body })).status).toBe(401);
  expect((await whoIs(server, session)).id).toBe(member.id);
});

it('mails no reset code to an address without an account', async () => {
  await ask(reset, SAM);
  expect(mail.inbox).toMatchObject([{ to: [SAM] }]);
  expect(mail.lastCode()).toBe('');
});

it('points at the address when the mail server will never take it', async () => {
  expect((await ask(signUp, UNDELIVERABLE)).json().error.fields).toHaveProperty('email');
});

it.each(["o'neil+td@example.com", 'josé@exämple.com'])('delivers to %s', async (email) => {
  await ask(signUp, email);
  expect(mail.inbox).toMatchObject([{ to: [email] }]);
});
