import { sql, type Expression } from 'kysely';
import type { Database } from './database';

/** A query's rows, `size` at a time, so that no result has to fit in memory. Needs a transaction. */
export async function* readInChunks<Row>(
  trx: Database,
  query: Expression<Row>,
  size: number,
): AsyncGenerator<Row[]> {
  await sql`declare chunks cursor for ${query}`.execute(trx);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(size)} from chunks`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close chunks`.execute(trx);
}
