/** A real mail server and a real OpenID provider, both on loopback. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { OAuth2Server } from 'oauth2-mock-server';
import { SMTPServer } from 'smtp-server';

/** The mail server refuses this address for good. */
export const UNDELIVERABLE = 'nobody@undeliverable.example';

export const codeIn = (mail = '') => /code is (\d{6})/.exec(mail)?.[1] ?? '';

/** With `offersTls` its certificate is self-signed, as that of most relays on the same machine. */
export async function startMailServer({ offersTls = false } = {}) {
  const inbox: { to: string[]; raw: string }[] = [];
  let smtp: SMTPServer;

  async function listen(port: number) {
    smtp = new SMTPServer({
      disabledCommands: offersTls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, done) =>
        done(address === UNDELIVERABLE ? new Error('No such mailbox') : undefined),
      onData(stream, { envelope }, done) {
        const to = envelope.rcptTo.map(({ address }) => address);
        void text(stream).then((raw) => done(void inbox.push({ to, raw })));
      },
    });
    const listener = smtp.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return (listener.address() as AddressInfo).port;
  }

  const port = await listen(0);
  return {
    url: `smtp://127.0.0.1:${port}`,
    inbox,
    lastCode: () => codeIn(inbox.at(-1)?.raw),
    stop: () => new Promise<void>((resolve) => smtp.close(() => resolve())),
    restart: () => listen(port),
  };
}

export type MailServer = Awaited<ReturnType<typeof startMailServer>>;

export async function startProvider() {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  return provider;
}
