import { accountsApi } from '@td/core/api/accounts';
import { expect, it } from 'vitest';
import { logIn, SAM, signUp } from '../../../test/accounts';
import { codeIn } from '../../../test/outside-services';
import { setUpServer } from '../../../test/setup';
import { createMemoryStore } from '../../platform/files/memory-store';
import { createOutboxMailer } from '../../platform/mail/mailer';

const outbox = new Map<string, Buffer>();
const mailer = createOutboxMailer(createMemoryStore(outbox), 'no-reply@localhost');
const server = setUpServer({ parts: { mailer } });

it('puts a reset code in the outbox when there is no mail server', async () => {
  const { userId } = await signUp(server);
  expect(outbox.size).toBe(0);

  await server.stranger.call(accountsApi.reset, { body: { email: SAM } });
  const [mail] = [...outbox.values()].map(String);
  expect([...outbox.keys()]).toEqual([expect.stringMatching(/^[\w-]+\.eml$/)]);
  expect(mail).toContain(`To: ${SAM}`);

  const body = { email: SAM, code: codeIn(mail), password: 'a brand new password' };
  await server.stranger.call(accountsApi.confirmReset, { body });
  expect((await logIn(server, SAM, body.password)).userId).toBe(userId);
});
