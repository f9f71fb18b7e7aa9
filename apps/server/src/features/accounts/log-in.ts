import type { Credentials } from '@td/core/api/accounts';
import type { Parts } from '../../platform/platform';
import { createQueue } from '../../platform/queue';
import { Refusal } from '../../platform/refusal';
import { startSession, type IssuedSession } from '../sessions/sessions';
import { FAILED_LOGINS, FAILED_LOGINS_PER_EMAIL, refundAll, spendAll, type Use } from './limits';
import { emailLogin } from './logins';
import { isRightPassword, SIGN_IN_PATIENCE } from './passwords';
import { findAccountByLogin, holdAccountByLogin } from './queries';

/**
 * An attempt counts as failed until it succeeds, so guesses made at once cannot pass a limit.
 * Few are let in at a time, so a rush of right passwords does not reach one.
 */
const inTurn = createQueue(4, SIGN_IN_PATIENCE);

async function sessionFor(
  parts: Parts<'db' | 'clock' | 'secrets'>,
  { email, password }: Credentials,
): Promise<IssuedSession | undefined> {
  const login = emailLogin(email);
  const checked = await findAccountByLogin(parts.db, login);
  if (!(await isRightPassword(password, checked?.passwordHash))) return undefined;

  return parts.db.transaction().execute(async (db) => {
    // A reset or a deletion during the check ends every sign-in, this one included.
    const account = await holdAccountByLogin(db, login);
    if (!account || account.passwordHash !== checked?.passwordHash) return undefined;
    return startSession({ ...parts, db }, account.id);
  });
}

export function logIn(
  parts: Parts<'db' | 'clock' | 'secrets' | 'limits'>,
  network: string,
  credentials: Credentials,
): Promise<IssuedSession> {
  const uses: Use[] = [
    [FAILED_LOGINS, network],
    [FAILED_LOGINS_PER_EMAIL, `${network} ${credentials.email}`],
  ];
  return inTurn(async () => {
    await spendAll(parts.limits, uses);
    const session = await sessionFor(parts, credentials).catch(async (error: unknown) => {
      // The server's own fault is no guess, and must not lock anyone out.
      await refundAll(parts.limits, uses);
      throw error;
    });
    if (!session) throw new Refusal('unauthorized', 'That email and password do not match.');
    await refundAll(parts.limits, uses);
    return session;
  });
}
