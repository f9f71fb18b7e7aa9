import type { LikeItem, LikesPage, LikesQuery, LikesSummary } from '@td/core/api/likes';
import { isLocked, LIKE_SEGMENTS, type LikeSegment } from '@td/core/rules/likes';
import { z } from 'zod';
import type { Member } from '../../platform/http/caller';
import { openPager } from '../../platform/paging';
import type { Parts } from '../../platform/platform';
import { toCard } from '../members/cards';
import { findEntries, tallySegments, type EntryRow } from './segment-queries';

const entryKey = z.object({ nearness: z.int(), at: z.coerce.date(), memberId: z.string() });

function toItem(row: EntryRow, viewer: Member, now: Date): LikeItem {
  return {
    member: toCard(row, viewer, now),
    at: row.at.toISOString(),
    mutual: row.mutual,
    passed: row.myDecision === 'pass',
  };
}

/** Two queries, whatever the size of the list or the depth of the page. */
export async function listSegment(
  caller: Member,
  { db, clock, secrets }: Parts<'db' | 'clock' | 'secrets'>,
  { segment, sort, cursor }: LikesQuery,
): Promise<LikesPage> {
  const now = clock.now();
  const [tally] = await tallySegments(db, caller, [segment], now);
  const count = tally?.count ?? 0;
  // Decided before any card is read, so that no later change can let one out.
  if (isLocked(segment, caller.entitlement)) {
    return { items: [], nextCursor: null, count, locked: true };
  }

  const list = `likes:${segment}:${sort}`;
  const pager = openPager(secrets, entryKey, { viewerId: caller.id, list, cursor });
  const rows = await findEntries(db, caller, { segment, sort, after: pager.after }, now);
  const page = pager.page(
    rows,
    (row) => toItem(row, caller, now),
    ({ nearness, at, memberId }) => ({ nearness, at, memberId }),
  );
  return { ...page, count, locked: false, seenThrough: tally?.shownThrough?.toISOString() };
}

export async function summarise(
  caller: Member,
  { db, clock }: Parts<'db' | 'clock'>,
): Promise<LikesSummary> {
  const tallies = await tallySegments(db, caller, LIKE_SEGMENTS, clock.now());
  const read = (field: 'count' | 'unseen', segment: LikeSegment): number =>
    tallies.find((tally) => tally.segment === segment)?.[field] ?? 0;

  return {
    counts: {
      liked_me: read('count', 'liked_me'),
      i_liked: read('count', 'i_liked'),
      mutual: read('count', 'mutual'),
    },
    unseen: { liked_me: read('unseen', 'liked_me'), mutual: read('unseen', 'mutual') },
  };
}
