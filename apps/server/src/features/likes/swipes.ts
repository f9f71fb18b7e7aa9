import type { Card } from '@td/core/api/shapes';
import type { Notice } from '@td/core/api/socket';
import { effectOf, isUndoable, swipeBy, type Decision } from '@td/core/rules/likes';
import type { Transaction } from 'kysely';
import type { Tables } from '../../platform/database/database';
import { lock, lockPair } from '../../platform/database/locks';
import { requireVip, type Member } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { Refusal } from '../../platform/refusal';
import { toCard } from '../members/cards';
import { findVisibleMember, requireVisibleMember } from '../members/queries';
import {
  endMatch,
  findLatestSwipe,
  findSwipeInForce,
  hasActiveMatch,
  insertSwipe,
  markUndone,
  startMatch,
  type StoredSwipe,
} from './swipe-queries';

type SwipeParts = Parts<'db' | 'clock' | 'events'>;

// The list of flirts shows whom a member has liked, too.
const STALE: Notice = { type: 'stale', topics: ['likes', 'flirts'] };

/** What a swipe came to. The other member hears of `like` and `match`, and of nothing else. */
type Outcome = 'unchanged' | 'stillMatched' | 'unheard' | 'like' | 'match';

async function recordSwipe(
  caller: Member,
  trx: Transaction<Tables>,
  { toUser, decision, now }: { toUser: string; decision: Decision; now: Date },
): Promise<Outcome> {
  await requireVisibleMember(trx, caller, toUser, now);
  const next = swipeBy(caller.entitlement, decision);
  const inForce = await findSwipeInForce(trx, caller.id, toUser);
  const effect = effectOf(next, inForce);
  if (effect === 'refused') throw new Refusal('conflict', 'A like cannot become a pass.');
  if (effect === 'repeat') {
    return (await hasActiveMatch(trx, caller.id, toUser)) ? 'stillMatched' : 'unchanged';
  }

  const replaces = inForce?.id ?? null;
  await insertSwipe(trx, { ...next, fromUser: caller.id, toUser, createdAt: now, replaces });
  if (decision === 'pass') return 'unheard';

  const theirs = await findSwipeInForce(trx, toUser, caller.id);
  // News of a like that moves no count would point at someone whom the member has dismissed.
  if (theirs?.decision !== 'like') return theirs?.dismisses ? 'unheard' : 'like';
  await startMatch(trx, caller.id, toUser, now);
  return 'match';
}

export async function swipe(
  caller: Member,
  { db, clock, events }: SwipeParts,
  { toUser, decision }: { toUser: string; decision: Decision },
): Promise<{ matched: boolean }> {
  const outcome = await db.transaction().execute(async (trx) => {
    // Of two likes at the same instant, the second sees the first and makes the one match.
    await lockPair(trx, caller.id, toUser);
    return recordSwipe(caller, trx, { toUser, decision, now: clock.now() });
  });

  if (outcome === 'like') events.publish(toUser, { type: 'like.new' });
  if (outcome === 'match') events.publish(toUser, { type: 'match.new', memberId: caller.id });
  if (outcome !== 'unchanged' && outcome !== 'stillMatched') {
    events.publish(caller.id, { type: 'swipe.made', memberId: toUser, decision });
    // A free member's pass changes no list, so their other devices have nothing to reload.
    if (decision === 'like' || caller.entitlement.vip) events.publish(caller.id, STALE);
  }
  return { matched: outcome === 'match' || outcome === 'stillMatched' };
}

/** Locks the pair of the caller's latest swipe, and returns that swipe as it is under the lock. */
async function lockLatestSwipe(
  caller: Member,
  trx: Transaction<Tables>,
  now: Date,
): Promise<StoredSwipe> {
  await lock(trx, `swipes:${caller.id}`);
  const latest = await findLatestSwipe(trx, caller.id);
  if (!latest || !isUndoable(latest.createdAt, now)) {
    throw new Refusal('nothing_to_undo', 'There is no swipe from the last 10 minutes to undo.');
  }
  await lockPair(trx, caller.id, latest.toUser);
  // A block or a newer swipe on the same member may have come in while this waited.
  return (await findSwipeInForce(trx, caller.id, latest.toUser)) ?? { ...latest, inForce: false };
}

/** The card is null when the member has become unavailable; the swipe is undone all the same. */
export async function undoSwipe(
  caller: Member,
  { db, clock, events }: SwipeParts,
): Promise<{ member: Card | null }> {
  requireVip(caller);
  const now = clock.now();

  const { toUser, wasHeard } = await db.transaction().execute(async (trx) => {
    const latest = await lockLatestSwipe(caller, trx, now);
    await markUndone(trx, latest);
    if (!latest.inForce || latest.decision === 'pass') return { ...latest, wasHeard: false };
    await endMatch(trx, caller.id, latest.toUser);
    const theirs = await findSwipeInForce(trx, latest.toUser, caller.id);
    return { ...latest, wasHeard: !theirs?.dismisses };
  });

  if (wasHeard) events.publish(toUser, STALE);
  events.publish(caller.id, { type: 'swipe.undone', memberId: toUser });
  events.publish(caller.id, STALE);
  const member = await findVisibleMember(db, caller, toUser, now);
  return { member: member ? toCard(member, caller, now) : null };
}
