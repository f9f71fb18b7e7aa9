import type { Database, Tables } from '../../platform/database/database';

type StoredSubscription = Tables['subscriptions'];

export async function findSubscription(
  db: Database,
  userId: string,
): Promise<StoredSubscription | null> {
  const row = await db
    .selectFrom('subscriptions')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row ?? null;
}

export async function saveSubscription(db: Database, row: StoredSubscription): Promise<void> {
  await db
    .insertInto('subscriptions')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
}

/** Private mode that has run out stays off. */
export async function extendPrivateMode(
  db: Database,
  userId: string,
  now: Date,
  until: Date,
): Promise<void> {
  await db
    .updateTable('profiles')
    .set({ privateUntil: until })
    .where('userId', '=', userId)
    .where('privateUntil', '>', now)
    .execute();
}

export function markCancelled(db: Database, userId: string): Promise<StoredSubscription> {
  return db
    .updateTable('subscriptions')
    .set({ state: 'canceled_pending_end' })
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
