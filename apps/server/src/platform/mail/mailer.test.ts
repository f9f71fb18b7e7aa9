import { expect, it, onTestFinished } from 'vitest';
import { startMailServer } from '../../../test/outside-services';
import { createSmtpMailer } from './mailer';

it('delivers through a relay on this machine whose certificate is self-signed', async () => {
  const relay = await startMailServer({ offersTls: true });
  onTestFinished(relay.stop);

  const mail = { to: 'sam@example.com', subject: 'Hello', text: 'Hello' };
  await createSmtpMailer(relay.url, 'no-reply@example.org').send(mail);
  expect(relay.inbox).toMatchObject([{ to: [mail.to] }]);
});
