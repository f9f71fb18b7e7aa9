import type { Transaction } from 'kysely';
import type { Tables } from '../../platform/database/database';
import { lockPair } from '../../platform/database/locks';
import type { Member } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { unavailable } from '../../platform/refusal';
import { LISTS_CHANGED } from '../members/notices';
import { requireVisibleMember } from '../members/queries';
import { endMatch, voidLike } from './swipe-queries';

/** Ends the pair's match and both of their likes. Passes stay. Publish `stale` after the commit. */
export async function voidLikesBetween(
  trx: Transaction<Tables>,
  one: string,
  other: string,
): Promise<void> {
  await lockPair(trx, one, other);
  await endMatch(trx, one, other);
  await voidLike(trx, one, other);
  await voidLike(trx, other, one);
}

export async function unmatch(
  caller: Member,
  { db, clock, events }: Parts<'db' | 'clock' | 'events'>,
  memberId: string,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockPair(trx, caller.id, memberId);
    await requireVisibleMember(trx, caller, memberId, clock.now());
    if (!(await endMatch(trx, caller.id, memberId, { forGood: true }))) throw unavailable();
    await voidLikesBetween(trx, caller.id, memberId);
  });

  for (const userId of [caller.id, memberId]) events.publish(userId, LISTS_CHANGED);
}
