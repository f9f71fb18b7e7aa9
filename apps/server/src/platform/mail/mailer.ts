import { randomUUID } from 'node:crypto';
import { createTransport } from 'nodemailer';
import type { FileStore } from '../files/file-store';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

const SMTP_TIMEOUT_MS = 5000;

// The sender's name says nothing about the app: others may see a member's inbox.
const sender = (address: string): { name: string; address: string } => ({ name: 'TD', address });

export function createSmtpMailer(url: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: sender(fromAddress) });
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
