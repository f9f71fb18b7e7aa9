import {
  LIKE_COUNT_LIMIT,
  type Decision,
  type LikeSegment,
  type LikeSort,
} from '@td/core/rules/likes';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { Member } from '../../platform/http/caller';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import type { CardRow } from '../members/cards';
import { wholeKmFrom } from '../members/distance';
import { cardRows } from '../members/queries';
import { canSeeListed, type MemberColumns } from '../members/visibility';

const ENTRY: MemberColumns = {
  id: sql.ref('entry.memberId'),
  interestMask: sql.ref('entry.interestMask'),
  privateUntil: sql.ref('entry.privateUntil'),
};

/** Lists and counts both pick their rows with this, so they cannot disagree. */
function isIn(
  segment: LikeSegment | RawBuilder<string>,
  viewer: Member,
  now: Date,
): RawBuilder<SqlBool> {
  return sql`entry.owner_id = ${viewer.id} and entry.segment = ${segment} and entry.listed
    and ${canSeeListed(viewer, ENTRY, now)}`;
}

interface SegmentTally {
  segment: LikeSegment;
  count: number;
  unseen: number;
  shownThrough: Date | null;
}

export async function tallySegments(
  db: Database,
  viewer: Member,
  segments: readonly LikeSegment[],
  now: Date,
): Promise<SegmentTally[]> {
  const { rows } = await sql<SegmentTally>`
    select asked.segment, tally.*, seen.shown_through
    from unnest(${segments}::text[]) asked (segment)
    left join likes_seen seen on seen.user_id = ${viewer.id} and seen.segment = asked.segment
    cross join lateral (
      select count(*), count(*) filter (where (at <= seen.noticed_through) is not true) as unseen
      from (
        select at from like_entries entry where ${isIn(sql`asked.segment`, viewer, now)}
        order by at desc limit ${sql.lit(LIKE_COUNT_LIMIT)}
      ) newest
    ) tally`.execute(db);
  return rows;
}

/** A place in a list, which runs from the highest of these to the lowest. */
interface EntryKey {
  /** Minus the whole kilometres, or 0 where distance plays no part. */
  nearness: number;
  at: Date;
  memberId: string;
}

export interface EntryRow extends CardRow, EntryKey {
  myDecision: Decision | null;
  mutual: boolean;
}

interface PageRequest {
  segment: LikeSegment;
  sort: LikeSort;
  after: EntryKey | undefined;
}

function newestKeys(
  picked: RawBuilder<SqlBool>,
  after: EntryKey | undefined,
): RawBuilder<EntryKey> {
  const isLater = after ? sql`(at, member_id) < (${after.at}, ${after.memberId})` : sql`true`;
  return sql`
    select 0 as nearness, at, member_id from like_entries entry
    where ${picked} and ${isLater} order by at desc, member_id desc`;
}

/** Members move too often for their positions to be copied, so this reads the whole segment. */
function nearestKeys(
  picked: RawBuilder<SqlBool>,
  after: EntryKey | undefined,
  viewer: Member,
): RawBuilder<EntryKey> {
  const nearness = sql`-${wholeKmFrom(viewer)}`;
  const isLater = after
    ? sql`(${nearness}, at, member_id) < (${after.nearness}, ${after.at}, ${after.memberId})`
    : sql`true`;
  return sql`
    select ${nearness} as nearness, at, member_id
    from like_entries entry join profiles on profiles.user_id = entry.member_id
    where ${picked} and ${isLater} order by nearness desc, at desc, member_id desc`;
}

/** Only the page's own rows are joined to cards. */
export function findEntries(
  db: Database,
  viewer: Member,
  { segment, sort, after }: PageRequest,
  now: Date,
): Promise<EntryRow[]> {
  const picked = isIn(segment, viewer, now);
  const keys = sort === 'newest' ? newestKeys(picked, after) : nearestKeys(picked, after, viewer);
  const page = sql<EntryKey>`(${keys} limit ${sql.lit(PAGE_FETCH_SIZE)})`.as('page');

  return cardRows(db)
    .innerJoin(page, 'page.memberId', 'profiles.userId')
    .select([
      'page.nearness',
      'page.at',
      sql<Decision | null>`(
        select decision from swipes
        where in_force and from_user = ${viewer.id} and to_user = page.member_id
      )`.as('myDecision'),
      sql<boolean>`exists (
        select from like_entries
        where member_id = page.member_id and owner_id = ${viewer.id} and segment = 'mutual' offset 0
      )`.as('mutual'),
    ])
    .orderBy(sql`page.nearness desc, page.at desc, page.member_id desc`)
    .execute();
}
