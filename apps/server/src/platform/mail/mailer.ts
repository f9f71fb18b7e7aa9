import { randomUUID } from 'node:crypto';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { FileStore } from '../files/file-store';
import { isLoopback } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail is accepted for delivery, and never waits long. */
  send: (mail: Mail) => Promise<void>;
}

/** The mail server works, but will never take mail for this address. */
export class UndeliverableError extends Error {}

const SMTP_STEP_TIMEOUT_MS = 5000;
const SMTP_DEADLINE_MS = 8000;

const refusedRecipient = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

// The sender's name says nothing about the app: others may see a member's inbox.
const sender = (address: string): { name: string; address: string } => ({ name: 'TD', address });

/** A server that answers each step just in time would outlast the timeouts on the steps. */
function withinDeadline(sending: Promise<unknown>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Mail took too long.')), SMTP_DEADLINE_MS);
    void sending.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createSmtpMailer(url: string, fromAddress: string): Mailer {
  // A relay on the same machine usually offers a self-signed certificate, and needs none.
  const isLocal = isLoopback(new URL(url).hostname);
  const transport = createTransport({
    url,
    dnsTimeout: SMTP_STEP_TIMEOUT_MS,
    connectionTimeout: SMTP_STEP_TIMEOUT_MS,
    greetingTimeout: SMTP_STEP_TIMEOUT_MS,
    socketTimeout: SMTP_STEP_TIMEOUT_MS,
    ignoreTLS: isLocal,
    requireTLS: !isLocal,
  });
  return {
    async send(mail) {
      try {
        await withinDeadline(transport.sendMail({ ...mail, from: sender(fromAddress) }));
      } catch (error) {
        throw refusedRecipient.safeParse(error).success ? new UndeliverableError() : error;
      }
    },
  };
}

/** Without a mail server, each mail becomes an .eml file. */
export function createOutboxMailer(outbox: FileStore, fromAddress: string): Mailer {
  const transport = createTransport({ streamTransport: true, buffer: true });
  return {
    async send(mail) {
      const { message } = await transport.sendMail({ ...mail, from: sender(fromAddress) });
      await outbox.write(`${randomUUID()}.eml`, message as Buffer);
    },
  };
}
