import type { Database } from '../../platform/database/database';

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

export async function findPhotoKeys(db: Database, userId: string): Promise<string[]> {
  const photos = await db.selectFrom('photos').select('key').where('userId', '=', userId).execute();
  return photos.map(({ key }) => key);
}
