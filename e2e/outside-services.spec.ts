import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { OAuth2Server } from 'oauth2-mock-server';
import { SMTPServer } from 'smtp-server';
import { PASSWORD } from '../apps/server/test/members';
import { button, field, heading } from './support/locators';
import { expect, test as base } from './support/test';

/** A server whose operator has set up a mail server and Google sign-in, both on loopback. */
const test = base.extend<{ inbox: string[]; provider: OAuth2Server }>({
  inbox: ({}, provide) => provide([]),

  async provider({}, provide) {
    const provider = new OAuth2Server();
    await provider.issuer.keys.generate('RS256');
    await provider.start(0, '127.0.0.1');
    provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
    await provide(provider);
    await provider.stop();
  },

  async env({ inbox, provider }, provide) {
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, _session, done) =>
        void text(stream).then((mail) => done(void inbox.push(mail))),
    });
    const listener = smtp.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    await provide({
      SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
      GOOGLE_ISSUER: provider.issuer.url ?? '',
      GOOGLE_CLIENT_IDS: 'the-app',
    });
    smtp.close();
  },
});

test('with a mail server, no account exists until the mailed code is entered', async ({
  server,
  page,
  inbox,
}) => {
  await page.goto('/app/sign-up');
  await field(page, 'Email').fill('Sam@Example.com ');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(page.getByText('sent to sam@example.com')).toBeVisible();
  await button(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  expect(await server.db.selectFrom('users').select('id').execute()).toEqual([]);

  await field(page, 'Code').fill(/code is (\d{6})/.exec(inbox[1])?.[1] ?? '');
  await button(page, 'Confirm').click();
  await expect(heading(page, 'When were you born?')).toBeVisible();
});

test('platform sign-in asks for no profile, and leads to the age gate', async ({
  server,
  page,
  provider,
}) => {
  const asked = once(provider.service, 'beforeAuthorizeRedirect');
  await page.goto('/');
  await button(page, 'Continue with Google').click();
  await expect(heading(page, 'When were you born?')).toBeVisible();

  const [, request] = await asked;
  expect(request.query).toMatchObject({ scope: 'openid email', code_challenge_method: 'S256' });
  const accounts = await server.db
    .selectFrom('users')
    .select(['authUid', 'passwordHash'])
    .execute();
  expect(accounts).toEqual([{ authUid: 'google:johndoe', passwordHash: null }]);
});
