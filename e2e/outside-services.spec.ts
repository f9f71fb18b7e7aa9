import { once } from 'node:events';
import type { OAuth2Server } from 'oauth2-mock-server';
import { PASSWORD } from '../apps/server/test/members';
import {
  startMailServer,
  startProvider,
  type MailServer,
} from '../apps/server/test/outside-services';
import { button, field, heading } from './support/locators';
import { expect, test as base } from './support/test';

/** A server whose operator has set up a mail server and Google sign-in, both on loopback. */
const test = base.extend<{ mail: MailServer; provider: OAuth2Server }>({
  async mail({}, provide) {
    const mail = await startMailServer();
    await provide(mail);
    await mail.stop();
  },

  async provider({}, provide) {
    const provider = await startProvider();
    await provide(provider);
    await provider.stop();
  },

  env: ({ mail, provider }, provide) =>
    provide({
      SMTP_URL: mail.url,
      GOOGLE_ISSUER: provider.issuer.url ?? '',
      GOOGLE_CLIENT_IDS: 'the-app',
    }),
});

test('with a mail server, no account exists until the mailed code is entered', async ({
  server,
  page,
  mail,
}) => {
  await page.goto('/app/sign-up');
  await field(page, 'Email').fill('Sam@Example.com ');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(page.getByText('sent to sam@example.com')).toBeVisible();
  await button(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  expect(await server.db.selectFrom('users').select('id').execute()).toEqual([]);

  await field(page, 'Code').fill(mail.lastCode());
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
