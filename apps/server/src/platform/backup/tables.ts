/** Any table's rows as JSON text and back, in a form that every PostgreSQL version reads. */
import { sql } from 'kysely';
import { readInChunks } from '../database/cursor';
import type { Database } from '../database/database';

const ROWS_PER_CHUNK = 1000;

interface Table {
  name: string;
  /** An unlogged table means something only to this run of this database. */
  isLasting: boolean;
}

/** Every table of the product, each after the tables that it refers to. */
export async function tablesInOrder(db: Database): Promise<Table[]> {
  const { rows } = await sql<Table>`
    with recursive depths(id, depth) as (
      select oid, 0 from pg_class
      where relkind = 'r' and relnamespace = current_schema()::regnamespace
        and relname not like 'kysely%'
      union
      select conrelid, depth + 1 from depths
      join pg_constraint on contype = 'f' and confrelid = id and conrelid <> id
    )
    select relname as name, relpersistence = 'p' as is_lasting
    from depths join pg_class on oid = id group by 1, 2 order by max(depth), name`.execute(db);
  return rows;
}

/** Yields JSON arrays of rows. */
export async function* readTable(trx: Database, table: string): AsyncGenerator<string> {
  const query = sql<{ json: string }>`
    select to_json(source)::text as json from ${sql.table(table)} source`;
  for await (const rows of readInChunks(trx, query, ROWS_PER_CHUNK)) {
    yield `[${rows.map(({ json }) => json).join(',')}]`;
  }
}

export async function insertRows(trx: Database, table: string, json: string): Promise<void> {
  await sql`insert into ${sql.table(table)}
    select * from json_populate_recordset(null::${sql.table(table)}, ${json}::text::json)`.execute(
    trx,
  );
}

/** Empties the tables and lets `load` fill them. Derived tables are loaded too, so no trigger runs. */
export async function replaceTables(trx: Database, load: () => Promise<void>): Promise<void> {
  const tables = (await tablesInOrder(trx)).map(({ name }) => name);
  const switchTriggers = async (state: 'enable' | 'disable'): Promise<void> => {
    for (const table of tables) {
      await sql`alter table ${sql.table(table)} ${sql.raw(state)} trigger user`.execute(trx);
    }
  };
  await sql`truncate ${sql.join(tables.map((table) => sql.table(table)))}`.execute(trx);
  await switchTriggers('disable');
  await load();
  await switchTriggers('enable');
  await moveCountersOn(trx);
  await sql`analyze`.execute(trx);
}

async function moveCountersOn(trx: Database): Promise<void> {
  const { rows } = await sql<{ tableName: string; columnName: string }>`
    select table_name, column_name from information_schema.columns
    where table_schema = current_schema() and is_identity = 'YES'`.execute(trx);
  for (const { tableName, columnName } of rows) {
    await sql`select setval(pg_get_serial_sequence(${tableName}, ${columnName}),
      max(${sql.ref(columnName)})) from ${sql.table(tableName)}`.execute(trx);
  }
}
