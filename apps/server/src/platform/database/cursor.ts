import { setImmediate } from 'node:timers/promises';
import { sql, type Expression, type QueryResult } from 'kysely';
import type { Database } from './database';

/** A query's rows, `size` at a time, so that no result has to fit in memory. Needs a transaction. */
export async function* readInChunks<Row>(
  trx: Database,
  query: Expression<Row>,
  size: number,
): AsyncGenerator<Row[]> {
  await sql`declare chunks cursor for ${query}`.execute(trx);
  const fetchAhead = (): Promise<QueryResult<Row>> => {
    const chunk = sql<Row>`fetch ${sql.lit(size)} from chunks`.execute(trx);
    // A reader that gives up never awaits it.
    chunk.catch(() => undefined);
    return chunk;
  };
  for (let { rows } = await fetchAhead(); rows.length > 0;) {
    const next = fetchAhead();
    // Lets that request go out, so that the database and the reader work at the same time.
    await setImmediate();
    yield rows;
    ({ rows } = await next);
  }
  await sql`close chunks`.execute(trx);
}
