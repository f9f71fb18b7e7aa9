import type { Confirmation } from '@td/core/api/accounts';
import type { Parts } from '../../platform/platform';
import { deleteSessionsOf } from '../sessions/queries';
import { startSession, type IssuedSession } from '../sessions/sessions';
import { mailCode, redeemCode, wrongCode, type MailingParts } from './codes';
import { RESETS } from './limits';
import { emailLogin } from './logins';
import { noPasswordLetter, resetLetter } from './mails';
import { findAccountByLogin, updatePassword } from './queries';

/**
 * An address without an account gets a mail too, without the code. The work is then the same for
 * both, so the answer, its time, the limit and a mail server's failure are the same as well.
 */
export async function requestReset(
  parts: MailingParts,
  network: string,
  email: string,
): Promise<void> {
  const account = await findAccountByLogin(parts.db, emailLogin(email));
  const write = account ? resetLetter : noPasswordLetter;
  await mailCode(parts, { purpose: 'reset', email, use: [RESETS, network], write });
}

export async function confirmReset(
  parts: Parts<'db' | 'clock' | 'secrets' | 'events'>,
  confirmation: Confirmation,
): Promise<IssuedSession> {
  const session = await redeemCode(parts, 'reset', confirmation, async (db, passwordHash) => {
    const userId = await updatePassword(db, emailLogin(confirmation.email), passwordHash);
    if (!userId) throw wrongCode();
    await deleteSessionsOf(db, userId);
    return startSession({ ...parts, db }, userId);
  });
  parts.events.publish(session.userId, { type: 'access.changed' });
  return session;
}
