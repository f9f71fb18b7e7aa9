import { sql } from 'kysely';
import { pino } from 'pino';
import { createDatabase } from '../../../tooling/postgres';
import type { Database } from '../src/platform/database/database';
import { openEmbedded } from '../src/platform/database/embedded';
import { migrate } from '../src/platform/database/migrate';
import { openPostgres } from '../src/platform/database/postgres';

/** A new, migrated database: in the cluster if there is one, else embedded in memory. */
export async function openTestDatabase(clusterUrl?: string, migration?: string) {
  const db = clusterUrl
    ? openPostgres(await createDatabase(clusterUrl), pino({ level: 'silent' }))
    : await openEmbedded();
  await migrate(db, migration);
  return db;
}

export async function tableNames(db: Database) {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%'`.execute(db);
  return rows.map(({ name }) => name);
}

/** For a few rows, deleting with triggers off is many times faster than truncating. */
export async function emptyDatabase(db: Database) {
  const deletes = (await tableNames(db)).map((name) => `delete from ${name};`).join('');
  await sql.raw(`set local session_replication_role = replica; ${deletes}`).execute(db);
}
