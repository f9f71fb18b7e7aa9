import type { FlirtBox, FlirtEntry, FlirtSummary, SeenFlirts } from '@td/core/api/flirts';
import type { Page } from '@td/core/api/shapes';
import type { Member } from '../../platform/http/caller';
import { openPager, PAGE_FETCH_SIZE } from '../../platform/paging';
import type { Parts } from '../../platform/platform';
import { unavailable } from '../../platform/refusal';
import { positionOf, timePosition } from '../../platform/time-position';
import { toCard } from '../members/cards';
import { requireVisibleMember } from '../members/queries';
import { countBox, findBoxRows, updateDismissed, updateSeen } from './inbox-queries';
import { findLastFlirt } from './queries';

const SENDERS_SHOWN = 3;

export async function listFlirts(
  caller: Member,
  { db, clock, secrets }: Parts<'db' | 'clock' | 'secrets'>,
  { box, cursor }: { box: FlirtBox; cursor?: string },
): Promise<Page<FlirtEntry>> {
  const now = clock.now();
  const pager = openPager(secrets, timePosition, {
    viewerId: caller.id,
    list: `flirts:${box}`,
    cursor,
  });
  return pager.page(
    await findBoxRows(db, { viewer: caller, box, now }, PAGE_FETCH_SIZE, pager.after),
    (row) => ({
      member: toCard(row, caller, now),
      kind: row.kind,
      at: row.createdAt.toISOString(),
      count: row.tally,
      isNew: box === 'received' && !row.seen,
      liked: row.matched !== null,
      matched: row.matched === true,
    }),
    positionOf,
  );
}

export async function summariseFlirts(
  caller: Member,
  { db, clock }: Parts<'db' | 'clock'>,
): Promise<FlirtSummary> {
  const now = clock.now();
  const [received, sent, newest] = await Promise.all([
    countBox(db, { viewer: caller, box: 'received', now }),
    countBox(db, { viewer: caller, box: 'sent', now }),
    findBoxRows(db, { viewer: caller, box: 'received', now }, SENDERS_SHOWN),
  ]);
  return {
    received: received.total,
    unseen: received.unseen,
    sent: sent.total,
    senders: newest.map((row) => toCard(row, caller, now)),
  };
}

/** Only the flirts that were on the screen, so one that arrives meanwhile stays new. */
export async function markFlirtsSeen(
  caller: Member,
  { db, events }: Parts<'db' | 'events'>,
  shown: SeenFlirts,
): Promise<void> {
  const changed = await updateSeen(db, caller.id, shown);
  if (changed) events.publish(caller.id, { type: 'stale', topics: ['flirts'] });
}

/** The sender is not told, and their next flirt shows as any other. */
export async function setFlirtDismissed(
  caller: Member,
  { db, clock, events }: Parts<'db' | 'clock' | 'events'>,
  senderId: string,
  dismissed: boolean,
): Promise<void> {
  await requireVisibleMember(db, caller, senderId, clock.now());
  const flirt = await findLastFlirt(db, senderId, caller.id);
  if (!flirt) throw unavailable();
  await updateDismissed(db, flirt.id, dismissed);
  events.publish(caller.id, { type: 'stale', topics: ['flirts'] });
}
