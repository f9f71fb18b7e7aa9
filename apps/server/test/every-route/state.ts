import { sql } from 'kysely';
import { tableNames } from '../database';
import type { TestServer } from '../server';

/** They count attempts, so a refusal rightly changes them. They hold no member's data. */
const TALLIES = ['rate_limits', 'mailed_codes'];
/** Never put back: without it, the server reads again the members who were. */
const MEMBER_LOG = ['member_log', 'member_changes'];

/** Remembers every row and file, to tell what a request changed and to take it back. */
export async function saveState({ db, storedFiles }: TestServer) {
  const selects = (await tableNames(db))
    .filter((name) => !MEMBER_LOG.includes(name))
    .map(
      (name) =>
        `select '${name}' as name, json_agg(t order by t::text)::text as rows from ${name} t`,
    );
  const dump = async () =>
    (await sql.raw<{ name: string; rows: string | null }>(selects.join(' union all ')).execute(db))
      .rows;
  // It moves with every write, and is far cheaper to read than the tables.
  const readMark = async () =>
    (await sql<{ mark: string }>`select pg_current_snapshot()::text as mark`.execute(db)).rows[0]
      ?.mark;

  const saved = new Map((await dump()).map(({ name, rows }) => [name, rows]));
  const files = new Map(storedFiles);
  let mark = await readMark();

  async function restoreTables() {
    if (mark === (await readMark())) return [];
    const changed = (await dump()).filter(({ name, rows }) => rows !== saved.get(name));
    const refills = changed.map(({ name }) => {
      const rows = saved.get(name)?.replaceAll("'", "''") ?? '[]';
      return `delete from ${name};
        insert into ${name} select * from json_populate_recordset(null::${name}, '${rows}');`;
    });
    await sql
      .raw(
        `set local session_replication_role = replica; ${refills.join('')} delete from member_log`,
      )
      .execute(db);
    mark = await readMark();
    return changed.map(({ name }) => name);
  }

  /** Puts everything back, and names the member data that had changed. */
  return async function restore() {
    const changed = await restoreTables();
    if ([...storedFiles.keys()].join() !== [...files.keys()].join()) changed.push('photo files');
    storedFiles.clear();
    for (const [name, bytes] of files) storedFiles.set(name, bytes);
    return changed.filter((name) => !TALLIES.includes(name));
  };
}
