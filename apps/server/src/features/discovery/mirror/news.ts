import { sql, type RawBuilder } from 'kysely';
import { defineStatement } from '../../../platform/database/statement';
import { exceptionsFor, type Exceptions } from '../../members/visibility';
import { entryRowsIn, type EntryRow } from './entry';
import { BOOKMARK, type Bookmark } from './log';
import type { Snapshot } from './snapshot';

/** With this many changes to fetch, a server reads all members again. */
export const MAX_CHANGES = 50_000;

export interface Question {
  viewerId: string | null;
  hidesSwiped: boolean;
}

/** Each list of exceptions is the bytes of its ids, end to end. */
export interface News extends Bookmark, Record<keyof Exceptions, Uint8Array | null> {
  /** The row is null for a member who is not discoverable now. */
  changes: { memberId: string; row: EntryRow | null }[] | null;
}

const idsIn = (query: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`(select string_agg(uuid_send(id), '') from ${query} ids)`;

function changesSince(snapshot: RawBuilder<unknown>): RawBuilder<unknown> {
  // A transaction that was still running then may have a lower id than some that had ended.
  const changed = sql`
    select member_id from member_changes where changed_in >= pg_snapshot_xmax(${snapshot})
    union all
    select member_id from member_changes
    where changed_in = any(array(select pg_snapshot_xip(${snapshot})))
    limit ${sql.lit(MAX_CHANGES)}`;
  const row = entryRowsIn(sql`discoverable_member(changed.member_id)`);
  return sql`(
    select json_agg(change) from (
      select member_id as "memberId", (select found from (${row}) found) as row
      from (${changed}) changed
    ) change
  )`;
}

/** The one round trip of a search: what changed since a snapshot, and the viewer's exceptions. */
export const findNews = defineStatement<Question & { since: Snapshot }, News>(
  { viewerId: 'uuid', hidesSwiped: 'boolean', since: 'pg_snapshot' },
  ($) => {
    const { hidden, privateLikers } = exceptionsFor($.viewerId);
    const hiddenOrSwiped = sql`(
      ${hidden} union all
      select to_user from swipes where ${$.hidesSwiped} and in_force and from_user = ${$.viewerId}
    )`;
    return sql`
      select bookmark.*, ${changesSince($.since)} as changes, ${idsIn(hiddenOrSwiped)} as hidden,
        ${idsIn(privateLikers)} as "privateLikers"
      from (${BOOKMARK}) bookmark`;
  },
);
