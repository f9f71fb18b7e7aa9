import type { Database, Tables } from '../../platform/database/database';

export type HeldPhoto = Pick<Tables['photos'], 'key' | 'status' | 'createdAt'>;

/** Frees the login at once, so that the address can sign up afresh. */
export async function markDeleted(trx: Database, userId: string, now: Date): Promise<void> {
  await trx
    .updateTable('users')
    .set({ status: 'deleted', deletedAt: now, authUid: null, email: null, passwordHash: null })
    .where('id', '=', userId)
    .execute();
}

export async function findDeletedBy(db: Database, cutoff: Date): Promise<string[]> {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('deletedAt', '<=', cutoff)
    .execute();
  return users.map(({ id }) => id);
}

export function findPhotos(db: Database, userId: string): Promise<HeldPhoto[]> {
  return db
    .selectFrom('photos')
    .select(['key', 'status', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('position')
    .execute();
}
