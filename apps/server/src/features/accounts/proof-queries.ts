/** Mailed codes, spent nonces and barred logins: keyed hashes that name nobody and expire. */
import type { Database, Tables } from '../../platform/database/database';

export async function upsertCode(db: Database, code: Tables['mailedCodes']): Promise<void> {
  await db
    .insertInto('mailedCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('key').doUpdateSet(code))
    .execute();
}

/** Counts a try and gives the code's hash in one statement, so guesses made at once all count. */
export async function countTry(
  db: Database,
  key: string,
  maxTries: number,
  now: Date,
): Promise<string | undefined> {
  const code = await db
    .updateTable('mailedCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('key', '=', key)
    .where('tries', '<', maxTries)
    .where('expiresAt', '>', now)
    .returning('codeHash')
    .executeTakeFirst();
  return code?.codeHash;
}

/** False when the code was used or replaced meanwhile. */
export async function deleteCode(db: Database, key: string, codeHash: string): Promise<boolean> {
  const deleted = await db
    .deleteFrom('mailedCodes')
    .where('key', '=', key)
    .where('codeHash', '=', codeHash)
    .returning('key')
    .executeTakeFirst();
  return deleted !== undefined;
}

/** False when the nonce was already spent. */
export async function insertSpentNonce(
  db: Database,
  nonce: Tables['spentNonces'],
): Promise<boolean> {
  const inserted = await db
    .insertInto('spentNonces')
    .values(nonce)
    .onConflict((conflict) => conflict.doNothing())
    .returning('hash')
    .executeTakeFirst();
  return inserted !== undefined;
}

export async function upsertBar(db: Database, bar: Tables['barredLogins']): Promise<void> {
  await db
    .insertInto('barredLogins')
    .values(bar)
    .onConflict((conflict) => conflict.column('hash').doUpdateSet(bar))
    .execute();
}

export async function findBarReason(
  db: Database,
  hash: string,
  now: Date,
): Promise<Tables['barredLogins']['reason'] | undefined> {
  const bar = await db
    .selectFrom('barredLogins')
    .select('reason')
    .where('hash', '=', hash)
    .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', now))
    .executeTakeFirst();
  return bar?.reason;
}

export async function deleteExpiredProofs(db: Database, now: Date): Promise<void> {
  for (const table of ['mailedCodes', 'spentNonces', 'barredLogins'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}
