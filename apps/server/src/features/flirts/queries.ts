import { MAX_FLIRTS_COUNTED } from '@td/core/api/flirts';
import { flirtsCountAfter } from '@td/core/rules/flirts';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database, Tables } from '../../platform/database/database';

type Flirt = Selectable<Tables['flirts']>;
type LastFlirt = Pick<Flirt, 'id' | 'kind' | 'createdAt' | 'clientId' | 'tally'>;

export function findLastFlirt(
  db: Database,
  fromUser: string,
  toUser: string,
): Promise<LastFlirt | undefined> {
  return db
    .selectFrom('flirts')
    .select(['id', 'kind', 'createdAt', 'clientId', 'tally'])
    .where('toUser', '=', toUser)
    .where('fromUser', '=', fromUser)
    .where('newest', '=', sql.lit(true))
    .executeTakeFirst();
}

/** The sender's flirts that still count, newest first. */
export function findCountingFlirts(
  db: Database,
  fromUser: string,
  now: Date,
  limit = MAX_FLIRTS_COUNTED,
): Promise<Pick<Flirt, 'toUser' | 'createdAt'>[]> {
  return db
    .selectFrom('flirts')
    .select(['toUser', 'createdAt'])
    .where('fromUser', '=', fromUser)
    .where('createdAt', '>', flirtsCountAfter(now))
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
}

export async function insertFlirt(
  trx: Database,
  flirt: Insertable<Tables['flirts']>,
  last: LastFlirt | undefined,
): Promise<void> {
  if (last) {
    await trx.updateTable('flirts').set({ newest: false }).where('id', '=', last.id).execute();
  }
  await trx
    .insertInto('flirts')
    .values({ ...flirt, tally: (last?.tally ?? 0) + 1 })
    .execute();
}
