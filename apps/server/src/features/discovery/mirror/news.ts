import { sql, type RawBuilder } from 'kysely';
import type { Connection } from '../../../platform/database/database';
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

export interface Change {
  memberId: string;
  /** When they were active, if all that changed is that this time moved on. */
  activeAt: number | null;
  /** For any other change, the member as they are now, unless they are not discoverable. */
  row: EntryRow | null;
}

export interface News extends Bookmark, Record<Exception, IdList> {
  changes: Change[];
}

interface Terms {
  viewerId: string;
  /** Null reads no swipes. */
  swiperId: string | null;
  since: Snapshot;
}

const changesSince = (snapshot: RawBuilder<unknown>): RawBuilder<unknown> => sql`
  case when exists (select from member_changes where changed_in >= pg_snapshot_xmin(${snapshot}))
  then members_changed(${snapshot}, ${sql.lit(MAX_CHANGES)}) end`;

/** Fields between tabs, since a column for each costs both ends more. JSON escapes its own tabs. */
const findFields = defineStatement<Terms, { fields: string }>(
  { viewerId: 'uuid', swiperId: 'uuid', since: 'pg_snapshot' },
  ($) => {
    const { hidden, privateLikers } = exceptionsFor($.viewerId);
    const hiddenOrSwiped = sql`${hidden} union all
      select to_user from swipes where in_force and from_user = ${$.swiperId}`;
    return sql`
      select concat_ws(chr(9), "logId", snapshot, "prunedThrough", ${idListOf(hiddenOrSwiped)},
        ${idListOf(privateLikers)}, coalesce(${changesSince($.since)}, '[]')) as fields
      from (${BOOKMARK}) bookmark`;
  },
);

type Fields = [string, Snapshot, Snapshot, IdList, IdList, string];

/** The one round trip of a search: what changed since a snapshot, and the viewer's exceptions. */
export async function findNews(
  connection: Connection,
  { viewerId, hidesSwiped }: Question,
  since: Snapshot,
): Promise<News | undefined> {
  const swiperId = hidesSwiped ? viewerId : null;
  const [row] = await findFields(connection, { viewerId, swiperId, since });
  if (!row) return undefined;
  const fields = row.fields.split('\t') as Fields;
  const [logId, snapshot, prunedThrough, hidden, privateLikers, changesJson] = fields;
  const changes = JSON.parse(changesJson) as Change[];
  return { logId, snapshot, prunedThrough, hidden, privateLikers, changes };
}
