import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from './database';

/**
 * Does the work of PostgreSQL's background processes, which the embedded database lacks. Without
 * it, dead rows and the write-ahead log would grow for as long as the server runs.
 */
export async function tidyEmbedded(db: Database): Promise<void> {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  // The threshold is autovacuum's for analysing.
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_stat_user_tables
    where n_mod_since_analyze > 50 + 0.1 * n_live_tup`.execute(db);
  for (const { name } of rows) {
    await sql`vacuum analyze ${sql.table(name)}`.execute(db);
    // Lets waiting requests in between tables.
    await setImmediate();
  }
  await sql`checkpoint`.execute(db);
}
