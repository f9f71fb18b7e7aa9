/** The upkeep of the log of changed members, which the database's triggers write. */
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import type { Snapshot } from './snapshot';

/** A moment in one log. */
export interface Bookmark {
  logId: string;
  snapshot: Snapshot;
  prunedThrough: Snapshot;
}

/** With `=` it would open the index, which takes longer than reading the table's one row. */
const IS_FROM_THIS_RUN = sql`database_started_at is not distinct from pg_postmaster_start_time()`;

/** The present moment, or no row if the log is lost. `tableoid` tells it from a restored dump's. */
export const BOOKMARK = sql<Bookmark>`
  select concat(id, tableoid) as "logId", pg_current_snapshot() as snapshot,
    pruned_through as "prunedThrough"
  from member_log where ${IS_FROM_THIS_RUN}`;

/** Starts an empty log, unless there is one from this run of the database. */
export async function openLog(db: Database): Promise<void> {
  await sql`
    with opened as (insert into member_log default values on conflict do nothing returning id),
      outdated as (delete from member_log where exists (select from opened))
    delete from member_changes where exists (select from opened)`.execute(db);
}

/** Drops what was logged before the previous call, which every running server has read by now. */
export async function pruneLog(db: Database): Promise<void> {
  await sql`
    with moved as (
      update member_log set pruned_through = prune_next, prune_next = pg_current_snapshot()
      where ${IS_FROM_THIS_RUN} returning pruned_through
    )
    delete from member_changes using moved
    where pg_visible_in_snapshot(changed_in, pruned_through)`.execute(db);
}
