import type { PlatformProof } from '@td/core/api/accounts';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Parts } from '../../platform/platform';
import { startSession, type IssuedSession } from '../sessions/sessions';
import { notVerified, type IdentityVerifier } from './identity-tokens';
import { SIGN_UPS } from './limits';
import { platformLogin } from './logins';
import { insertSpentNonce } from './proof-queries';
import { findAccountByLogin, holdAccountByLogin } from './queries';
import { createAccount } from './sign-up';

const PURPOSE = 'nonce';
const NONCE_LIFETIME_MS = 10 * millisecondsInMinute;

/** A nonce is its own sealed expiry, so asking for one stores nothing. */
export function issueNonce({ secrets, clock }: Parts<'secrets' | 'clock'>): string {
  return secrets.seal(PURPOSE, clock.now().getTime() + NONCE_LIFETIME_MS);
}

/** The account is found by provider and subject alone, and never joined to another by email. */
export async function signInWithPlatform(
  parts: Parts<'db' | 'clock' | 'secrets' | 'limits'>,
  verify: IdentityVerifier,
  network: string,
  proof: PlatformProof,
): Promise<IssuedSession> {
  const { subject, email } = await verify(proof);
  const expiry = parts.secrets.open(PURPOSE, proof.nonce);
  if (typeof expiry !== 'number' || expiry <= parts.clock.now().getTime()) throw notVerified();
  const nonce = {
    hash: parts.secrets.keyedHash(PURPOSE, proof.nonce),
    expiresAt: new Date(expiry),
  };

  const authUid = platformLogin(proof.provider, subject);
  if (!(await findAccountByLogin(parts.db, authUid))) await parts.limits.spend(SIGN_UPS, network);

  return parts.db.transaction().execute(async (db) => {
    if (!(await insertSpentNonce(db, nonce))) throw notVerified();
    const userId =
      (await createAccount({ ...parts, db }, { authUid, email, passwordHash: null })) ??
      (await holdAccountByLogin(db, authUid))?.id;
    if (!userId) throw notVerified();
    return startSession({ ...parts, db }, userId);
  });
}
