import { email } from '@td/core/rules/credentials';
import type { Parts } from '../../platform/platform';
import { Refusal } from '../../platform/refusal';
import { findActiveByEmail, insertLogEntry, markModerator } from './account-queries';

/** The operator's way to give the role. No route does, so a stolen sign-in cannot spread it. */
export async function makeModerator(
  { db, clock }: Parts<'db' | 'clock'>,
  typedEmail: string,
): Promise<void> {
  const address = email.safeParse(typedEmail).data;
  const [account, another] = address ? await findActiveByEmail(db, address) : [];
  if (!account) {
    throw new Refusal('unavailable', 'No active account has this address. Sign up with it first.');
  }
  if (another) {
    throw new Refusal('conflict', 'Several accounts have this address. Use one that only one has.');
  }
  await db.transaction().execute(async (trx) => {
    await markModerator(trx, account.id);
    await insertLogEntry(trx, { action: 'appoint', memberId: account.id, createdAt: clock.now() });
  });
}
