import type { Confirmation, Credentials } from '@td/core/api/accounts';
import type { Parts } from '../../platform/platform';
import { Refusal } from '../../platform/refusal';
import { startSession, type IssuedSession } from '../sessions/sessions';
import { mailCode, redeemCode, type MailingParts } from './codes';
import { SIGN_UPS } from './limits';
import { emailLogin, refuseIfBarred } from './logins';
import { signUpLetter } from './mails';
import { hashPassword } from './passwords';
import { insertAccount, type NewAccount } from './queries';

type AccountParts = Parts<'db' | 'clock' | 'secrets'>;

/** Call it in a transaction. Undefined when the login already has an account. */
export async function createAccount(
  parts: AccountParts,
  account: NewAccount,
): Promise<string | undefined> {
  // The insert waits for a deletion that is freeing this login, so the bar is read after it.
  const userId = await insertAccount(parts.db, account, parts.clock.now());
  await refuseIfBarred(parts, account.authUid);
  return userId;
}

async function createEmailAccount(
  parts: AccountParts,
  email: string,
  passwordHash: string,
): Promise<IssuedSession> {
  const userId = await createAccount(parts, { authUid: emailLogin(email), email, passwordHash });
  if (!userId) throw new Refusal('conflict', 'This address already has an account. Sign in.');
  return startSession(parts, userId);
}

/**
 * With a mail server this never looks at the accounts, so neither its answer nor its time can
 * tell whether the address has one. The password that counts is the one sent with the code.
 */
export async function signUp(
  parts: MailingParts & Parts<'settings'>,
  network: string,
  { email, password }: Credentials,
): Promise<IssuedSession | undefined> {
  if (parts.settings.SMTP_URL) {
    const write = signUpLetter;
    await mailCode(parts, { purpose: 'sign-up', email, use: [SIGN_UPS, network], write });
    return undefined;
  }
  await parts.limits.spend(SIGN_UPS, network);
  const passwordHash = await hashPassword(password);
  return parts.db
    .transaction()
    .execute((db) => createEmailAccount({ ...parts, db }, email, passwordHash));
}

export function confirmSignUp(
  parts: AccountParts,
  confirmation: Confirmation,
): Promise<IssuedSession> {
  return redeemCode(parts, 'sign-up', confirmation, (db, passwordHash) =>
    createEmailAccount({ ...parts, db }, confirmation.email, passwordHash),
  );
}
