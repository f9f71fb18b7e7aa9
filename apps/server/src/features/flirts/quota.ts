import type { RecentFlirts } from '@td/core/api/flirts';
import {
  flirtLapsesAt,
  FLIRTS_THAT_DECIDE,
  quotaAt,
  type FlirtSender,
  type Quota,
} from '@td/core/rules/flirts';
import type { Database } from '../../platform/database/database';
import type { Member } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { findCountingFlirts } from './queries';

export async function loadSender(
  db: Database,
  { id, entitlement }: Pick<Member, 'id' | 'entitlement'>,
  now: Date,
): Promise<FlirtSender> {
  const flirts = await findCountingFlirts(db, id, now, FLIRTS_THAT_DECIDE);
  return { entitlement, sentAt: flirts.map(({ createdAt }) => createdAt) };
}

export async function readQuota(
  caller: Member,
  { db, clock }: Parts<'db' | 'clock'>,
): Promise<Quota> {
  const now = clock.now();
  return quotaAt(await loadSender(db, caller, now), now);
}

/** Members who have since left or blocked the caller stay listed: a gap would give them away. */
export async function listRecentFlirts(
  caller: Member,
  { db, clock }: Parts<'db' | 'clock'>,
): Promise<RecentFlirts> {
  const flirts = await findCountingFlirts(db, caller.id, clock.now());
  return {
    items: flirts.map(({ toUser, createdAt }) => ({
      memberId: toUser,
      againAt: flirtLapsesAt(createdAt).toISOString(),
    })),
  };
}
