import { sql, type RawBuilder } from 'kysely';
import { defineStatement } from '../../../platform/database/statement';
import { exceptionsFor, type Exception } from '../../members/visibility';
import type { EntryRow } from './entry';
import { idListOf, type IdList } from './id-list';
import { BOOKMARK, type Bookmark } from './log';
import type { Snapshot } from './snapshot';

/** With this many changes to fetch, a server reads all members again. */
export const MAX_CHANGES = 50_000;

export interface Question {
  viewerId: string;
  hidesSwiped: boolean;
}

export interface News extends Bookmark, Record<Exception, IdList> {
  /** The row is null for a member who is not discoverable now. */
  changes: { memberId: string; row: EntryRow | null }[] | null;
}

const changesSince = (snapshot: RawBuilder<unknown>): RawBuilder<unknown> => sql`
  case when exists (select from member_changes where changed_in >= pg_snapshot_xmin(${snapshot}))
  then members_changed(${snapshot}, ${sql.lit(MAX_CHANGES)}) end`;

/** The one round trip of a search: what changed since a snapshot, and the viewer's exceptions. */
export const findNews = defineStatement<Question & { since: Snapshot }, News>(
  { viewerId: 'uuid', hidesSwiped: 'boolean', since: 'pg_snapshot' },
  ($) => {
    const { hidden, privateLikers } = exceptionsFor($.viewerId);
    const hiddenOrSwiped = sql`${hidden} union all
      select to_user from swipes where ${$.hidesSwiped} and in_force and from_user = ${$.viewerId}`;
    return sql`
      select bookmark.*, ${changesSince($.since)} as changes, ${idListOf(hiddenOrSwiped)} as hidden,
        ${idListOf(privateLikers)} as "privateLikers"
      from (${BOOKMARK}) bookmark`;
  },
);
