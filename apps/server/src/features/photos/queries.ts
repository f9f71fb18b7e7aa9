import { sql } from 'kysely';
import type { Database, Tables } from '../../platform/database/database';
import { canSee, type Viewer } from '../members/visibility';

type Photo = Tables['photos'];

export function findPhoto(db: Database, key: string): Promise<Photo | undefined> {
  return db.selectFrom('photos').selectAll().where('key', '=', key).executeTakeFirst();
}

/** A member's photos in order, without those that were rejected. */
export function findKeptPhotos(db: Database, userId: string): Promise<Photo[]> {
  return db
    .selectFrom('photos')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', '<>', 'rejected')
    .orderBy('position')
    .execute();
}

export async function isShownTo(
  db: Database,
  viewer: Viewer,
  key: string,
  now: Date,
): Promise<boolean> {
  const photo = await db
    .selectFrom('photos')
    .innerJoin('profiles', 'profiles.userId', 'photos.userId')
    .innerJoin('users', 'users.id', 'photos.userId')
    .select('key')
    .where('key', '=', key)
    .where('photos.status', '=', 'approved')
    .where(canSee(viewer, now))
    .executeTakeFirst();
  return photo !== undefined;
}

export async function isReported(db: Database, userId: string): Promise<boolean> {
  const report = await db
    .selectFrom('reports')
    .select('id')
    .where('reported', '=', userId)
    .limit(1)
    .executeTakeFirst();
  return report !== undefined;
}

export async function insertPhoto(trx: Database, photo: Photo): Promise<void> {
  await trx.insertInto('photos').values(photo).execute();
}

export async function deletePhoto(trx: Database, key: string): Promise<void> {
  await trx.deleteFrom('photos').where('key', '=', key).execute();
}

export async function deleteRejectedPhotos(trx: Database, userId: string): Promise<void> {
  await trx
    .deleteFrom('photos')
    .where('userId', '=', userId)
    .where('status', '=', 'rejected')
    .execute();
}

/** False when the photo has that status already, or was rejected and so has no files. */
export async function settlePhoto(
  trx: Database,
  key: string,
  status: Photo['status'],
): Promise<boolean> {
  const settled = await trx
    .updateTable('photos')
    .set({ status })
    .where('key', '=', key)
    .where('status', '<>', 'rejected')
    .where('status', '<>', status)
    .returning('key')
    .executeTakeFirst();
  return settled !== undefined;
}

/** Photos that are not named, the rejected ones, go last. */
export async function orderPhotos(trx: Database, userId: string, keys: string[]): Promise<void> {
  await trx
    .updateTable('photos')
    .set({ position: sql`coalesce(array_position(${keys}::uuid[], key) - 1, ${keys.length})` })
    .where('userId', '=', userId)
    .execute();
}
