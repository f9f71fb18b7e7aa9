import { MAX_FLIRTS_COUNTED, type FlirtBox, type SeenFlirts } from '@td/core/api/flirts';
import type { FlirtKind } from '@td/core/rules/flirts';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import { isPast, type TimePosition } from '../../platform/time-position';
import type { CardRow } from '../members/cards';
import { visibleMembers } from '../members/queries';
import type { Viewer } from '../members/visibility';

export interface BoxRow extends CardRow {
  id: number;
  kind: FlirtKind;
  createdAt: Date;
  tally: number;
  seen: boolean;
  /** Null unless the viewer likes the member. */
  matched: boolean | null;
}

export interface BoxView {
  viewer: Viewer;
  box: FlirtBox;
  now: Date;
}

const BOXES = {
  received: { mine: sql`flirts.to_user`, theirs: sql`flirts.from_user`, shown: sql`not dismissed` },
  sent: { mine: sql`flirts.from_user`, theirs: sql`flirts.to_user`, shown: sql`true` },
};

/**
 * The clauses that walk a box along its index, newest first, and stop at `limit`. The "offset 0"
 * keeps the check of who sees whom a probe for each row that the walk meets.
 */
function walk(
  db: Database,
  { viewer, box, now }: BoxView,
  limit: number,
  after?: TimePosition,
): RawBuilder<unknown> {
  const { mine, theirs, shown } = BOXES[box];
  const member = visibleMembers(db, viewer, now)
    .where(sql<boolean>`profiles.user_id = ${theirs}`)
    .offset(sql.lit(0));
  return sql`
    from flirts, lateral ${member} member
    where ${mine} = ${viewer.id} and newest and ${shown}
      and ${isPast([sql`flirts.created_at`, sql`flirts.id`], '<', after)}
    order by flirts.created_at desc, flirts.id desc
    limit ${sql.lit(limit)}`;
}

export async function findBoxRows(
  db: Database,
  view: BoxView,
  limit: number,
  after?: TimePosition,
): Promise<BoxRow[]> {
  const { rows } = await sql<BoxRow>`
    select member.*, flirts.id, kind, flirts.created_at, tally, seen, (
      select exists (
        select from matches where active
          and user_a = least(mine.from_user, mine.to_user)
          and user_b = greatest(mine.from_user, mine.to_user)
      )
      from swipes mine where in_force and decision = 'like'
        and mine.from_user = ${view.viewer.id} and mine.to_user = member.member_id
    ) as matched
    ${walk(db, view, limit, after)}`.execute(db);
  return rows;
}

export async function countBox(
  db: Database,
  view: BoxView,
): Promise<{ total: number; unseen: number }> {
  const { rows } = await sql<{ total: number; unseen: number }>`
    select count(*) as total, count(*) filter (where not seen) as unseen
    from (select seen ${walk(db, view, MAX_FLIRTS_COUNTED)}) counted`.execute(db);
  return rows[0] ?? { total: 0, unseen: 0 };
}

/** Whether anything changed. */
export async function updateSeen(
  db: Database,
  toUser: string,
  { memberIds, upTo }: SeenFlirts,
): Promise<boolean> {
  const changed = await db
    .updateTable('flirts')
    .set({ seen: true })
    .where('toUser', '=', toUser)
    .where('fromUser', '=', sql<string>`any(${memberIds}::uuid[])`)
    .where('createdAt', '<=', new Date(upTo))
    .where('seen', 'is', false)
    .returning('id')
    .execute();
  return changed.length > 0;
}

export async function updateDismissed(db: Database, id: number, dismissed: boolean): Promise<void> {
  await db.updateTable('flirts').set({ dismissed, seen: true }).where('id', '=', id).execute();
}
