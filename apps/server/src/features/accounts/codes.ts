import { randomInt } from 'node:crypto';
import type { Confirmation } from '@td/core/api/accounts';
import { MAILED_CODE } from '@td/core/rules/credentials';
import { addMinutes } from 'date-fns';
import type { Database } from '../../platform/database/database';
import { UndeliverableError } from '../../platform/mail/mailer';
import type { Parts } from '../../platform/platform';
import { invalidField, Refusal } from '../../platform/refusal';
import type { Secrets } from '../../platform/secrets';
import { MAILS, refundAll, spendAll, type Use } from './limits';
import type { Letter } from './mails';
import { hashPassword } from './passwords';
import { countTry, deleteCode, upsertCode } from './proof-queries';

type Purpose = 'sign-up' | 'reset';

export type MailingParts = Parts<'db' | 'clock' | 'secrets' | 'limits' | 'mailer' | 'log'>;

function hashesOf(
  secrets: Secrets,
  purpose: Purpose,
  email: string,
  code: string,
): { key: string; codeHash: string } {
  const key = secrets.keyedHash(`code-key:${purpose}`, email);
  return { key, codeHash: secrets.keyedHash(`code:${key}`, code) };
}

/** The one answer for a code that is wrong, old, used up or was never sent. */
export function wrongCode(): Refusal {
  const { minutes, tries } = MAILED_CODE;
  return invalidField(
    'code',
    `That code is wrong or no longer works. A code lasts ${minutes} minutes and ${tries} tries.`,
  );
}

interface CodeRequest {
  purpose: Purpose;
  email: string;
  /** The caller's own limit, which is counted along with the address's. */
  use: Use;
  write: (code: string) => Letter;
}

/** Mails a code that replaces the last one. A mail server's failure costs the caller nothing. */
export async function mailCode(
  { db, clock, secrets, limits, mailer, log }: MailingParts,
  { purpose, email, use, write }: CodeRequest,
): Promise<void> {
  const uses: Use[] = [use, [MAILS, email]];
  await spendAll(limits, uses);
  const code = String(randomInt(10 ** MAILED_CODE.digits)).padStart(MAILED_CODE.digits, '0');
  try {
    await mailer.send({ to: email, ...write(code) });
  } catch (error) {
    log.warn({ err: error }, 'mail not sent');
    if (error instanceof UndeliverableError) {
      throw invalidField('email', 'Mail cannot be sent to this address. Check its spelling.');
    }
    await refundAll(limits, uses);
    throw new Refusal('try_later', 'Email cannot be sent right now. Try again shortly.');
  }
  const expiresAt = addMinutes(clock.now(), MAILED_CODE.minutes);
  await upsertCode(db, { ...hashesOf(secrets, purpose, email, code), tries: 0, expiresAt });
}

/** If the code is right, uses it up in one transaction with `apply`, which sets the password. */
export async function redeemCode<Result>(
  { db, clock, secrets }: Parts<'db' | 'clock' | 'secrets'>,
  purpose: Purpose,
  { email, code, password }: Confirmation,
  apply: (trx: Database, passwordHash: string) => Promise<Result>,
): Promise<Result> {
  const { key, codeHash } = hashesOf(secrets, purpose, email, code);
  if ((await countTry(db, key, MAILED_CODE.tries, clock.now())) !== codeHash) throw wrongCode();

  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    if (!(await deleteCode(trx, key, codeHash))) throw wrongCode();
    return apply(trx, passwordHash);
  });
}
