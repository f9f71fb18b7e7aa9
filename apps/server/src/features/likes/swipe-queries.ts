import type { Swipe } from '@td/core/rules/likes';
import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from '../../platform/database/database';
import { orderedPair } from '../../platform/database/locks';

export type StoredSwipe = Selectable<Tables['swipes']>;

// Written bare, so that a prepared statement can use the partial index.
const IN_FORCE = sql<boolean>`in_force`;

export function findSwipeInForce(
  db: Database,
  fromUser: string,
  toUser: string,
): Promise<StoredSwipe | undefined> {
  return db
    .selectFrom('swipes')
    .selectAll()
    .where(IN_FORCE)
    .where('fromUser', '=', fromUser)
    .where('toUser', '=', toUser)
    .executeTakeFirst();
}

export function findLatestSwipe(db: Database, fromUser: string): Promise<StoredSwipe | undefined> {
  return db
    .selectFrom('swipes')
    .selectAll()
    .where('fromUser', '=', fromUser)
    .where((eb) => eb.not('undone'))
    .orderBy('id', 'desc')
    .limit(sql.lit(1))
    .executeTakeFirst();
}

async function setInForce(db: Database, swipeId: number, inForce: boolean): Promise<void> {
  await db.updateTable('swipes').set({ inForce }).where('id', '=', swipeId).execute();
}

export async function insertSwipe(
  db: Database,
  swipe: Swipe & Pick<StoredSwipe, 'fromUser' | 'toUser' | 'createdAt' | 'replaces'>,
): Promise<void> {
  if (swipe.replaces !== null) await setInForce(db, swipe.replaces, false);
  await db.insertInto('swipes').values(swipe).execute();
}

export async function markUndone(db: Database, swipe: StoredSwipe): Promise<void> {
  await db
    .updateTable('swipes')
    .set({ undone: true, inForce: false })
    .where('id', '=', swipe.id)
    .execute();
  if (swipe.inForce && swipe.replaces !== null) await setInForce(db, swipe.replaces, true);
}

export async function voidLike(db: Database, fromUser: string, toUser: string): Promise<void> {
  await db
    .updateTable('swipes')
    .set({ inForce: false })
    .where(IN_FORCE)
    .where('decision', '=', 'like')
    .where('fromUser', '=', fromUser)
    .where('toUser', '=', toUser)
    .execute();
}

/** Liking again after an undo or a lifted block revives the pair's one match. */
export async function startMatch(
  db: Database,
  one: string,
  other: string,
  now: Date,
): Promise<void> {
  const [userA, userB] = orderedPair(one, other);
  await db
    .insertInto('matches')
    .values({ userA, userB, createdAt: now })
    .onConflict((conflict) =>
      conflict.columns(['userA', 'userB']).doUpdateSet({ active: true, createdAt: now }),
    )
    .execute();
}

/** False when the two had no active match. */
export async function endMatch(
  db: Database,
  one: string,
  other: string,
  { forGood = false } = {},
): Promise<boolean> {
  const [userA, userB] = orderedPair(one, other);
  const ended = await db
    .updateTable('matches')
    .set({ active: false, unmatched: forGood })
    .where('userA', '=', userA)
    .where('userB', '=', userB)
    .where('active', '=', true)
    .returning('id')
    .executeTakeFirst();
  return ended !== undefined;
}

export async function hasActiveMatch(db: Database, one: string, other: string): Promise<boolean> {
  const [userA, userB] = orderedPair(one, other);
  const match = await db
    .selectFrom('matches')
    .select('active')
    .where('userA', '=', userA)
    .where('userB', '=', userB)
    .executeTakeFirst();
  return match?.active ?? false;
}
