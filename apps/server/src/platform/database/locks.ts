import { sql, type Transaction } from 'kysely';
import type { Tables } from './database';

/** Holds a named lock until the transaction ends, on every server. */
export async function lock(trx: Transaction<Tables>, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);
}

/** The order in which pairs are stored and locked. It is the same as PostgreSQL's for ids. */
export function orderedPair(one: string, other: string): [string, string] {
  return one < other ? [one, other] : [other, one];
}

/** Serialises what two members do to each other. Take a lock on one member before this one. */
export function lockPair(trx: Transaction<Tables>, one: string, other: string): Promise<void> {
  return lock(trx, `pair:${orderedPair(one, other).join(':')}`);
}
