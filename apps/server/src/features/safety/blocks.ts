import type { BlockedMember } from '@td/core/api/safety';
import type { Page } from '@td/core/api/shapes';
import { lockPair } from '../../platform/database/locks';
import type { Member } from '../../platform/http/caller';
import { openPager } from '../../platform/paging';
import type { Parts } from '../../platform/platform';
import { invalidField } from '../../platform/refusal';
import { positionOf, timePosition } from '../../platform/time-position';
import { voidLikesBetween } from '../likes/sever';
import { LISTS_CHANGED } from '../members/notices';
import { showsInListsOf } from './contacts';
import { deleteBlock, findBlocks, insertBlock } from './queries';

/** Works on any id, so that the answer says nothing about who exists or who is hidden. */
export async function block(
  caller: Member,
  { db, clock, events }: Parts<'db' | 'clock' | 'events'>,
  userId: string,
): Promise<void> {
  if (userId === caller.id) throw invalidField('userId', 'You cannot block yourself.');

  const changesTheirLists = await db.transaction().execute(async (trx) => {
    await lockPair(trx, caller.id, userId);
    const wasListed = await showsInListsOf(trx, caller.id, userId);
    await insertBlock(trx, { blocker: caller.id, blocked: userId, createdAt: clock.now() });
    await voidLikesBetween(trx, caller.id, userId);
    return wasListed;
  });

  events.publish(caller.id, LISTS_CHANGED);
  // Otherwise a stranger could keep somebody's phone reloading, by blocking and unblocking them.
  if (changesTheirLists) events.publish(userId, LISTS_CHANGED);
}

export async function unblock(
  caller: Member,
  { db, events }: Parts<'db' | 'events'>,
  userId: string,
): Promise<void> {
  await deleteBlock(db, caller.id, userId);
  events.publish(caller.id, LISTS_CHANGED);
}

export async function listBlocked(
  caller: Member,
  { db, clock, secrets }: Parts<'db' | 'clock' | 'secrets'>,
  cursor: string | undefined,
): Promise<Page<BlockedMember>> {
  const pager = openPager(secrets, timePosition, { viewerId: caller.id, list: 'blocks', cursor });
  return pager.page(
    await findBlocks(db, caller, clock.now(), pager.after),
    ({ id, displayName, createdAt }) => ({ userId: id, displayName, at: createdAt.toISOString() }),
    positionOf,
  );
}
