import { randomUUID } from 'node:crypto';
import type { OwnPhoto } from '@td/core/api/profiles';
import { PHOTO_LIMITS } from '@td/core/rules/photos';
import type { Database } from '../../platform/database/database';
import type { Parts } from '../../platform/platform';
import { invalidField, Refusal, unavailable } from '../../platform/refusal';
import { lockProfile } from '../profiles/changes';
import { toOwnPhoto } from '../profiles/me';
import { refreshSummary } from '../profiles/summary';
import { savePhotoFiles, type PhotoFiles } from './files';
import { clearLoose, noteLoose, removeLoose } from './loose-files';
import {
  deletePhoto,
  deleteRejectedPhotos,
  findKeptPhotos,
  findPhoto,
  insertPhoto,
  orderPhotos,
} from './queries';

type AlbumParts = Parts<'db' | 'clock' | 'files' | 'events' | 'log'>;

/** Runs a change while the member's photos stand still. It is given the keys that count, in order. */
async function changeAlbum<Result>(
  userId: string,
  { db, events }: Parts<'db' | 'events'>,
  change: (trx: Database, keys: string[]) => Promise<Result>,
): Promise<Result> {
  const result = await db.transaction().execute(async (trx) => {
    await lockProfile(trx, userId);
    const keys = (await findKeptPhotos(trx, userId)).map(({ key }) => key);
    const changed = await change(trx, keys);
    await refreshSummary(trx, userId);
    return changed;
  });
  events.publish(userId, { type: 'stale', topics: ['me'] });
  return result;
}

function requireRoom(photoCount: number): void {
  if (photoCount < PHOTO_LIMITS.perMember) return;
  throw new Refusal(
    'conflict',
    `A profile holds at most ${PHOTO_LIMITS.perMember} photos. Remove one first.`,
  );
}

/** Spares the work of an upload that is bound to be refused. `addPhoto` has the last word. */
export async function checkCanAdd(userId: string, db: Database): Promise<void> {
  await lockProfile(db, userId);
  requireRoom((await findKeptPhotos(db, userId)).length);
}

export async function addPhoto(
  userId: string,
  parts: AlbumParts & Parts<'settings'>,
  photo: PhotoFiles,
): Promise<OwnPhoto> {
  const key = randomUUID();
  const createdAt = parts.clock.now();
  const status = parts.settings.PHOTO_REVIEW === 'auto' ? 'approved' : 'pending';

  await noteLoose(parts.db, key, createdAt);
  // If the store fails, a write may still be under way, so the files are left to the sweep.
  await savePhotoFiles(parts.files, key, photo);
  try {
    return await changeAlbum(userId, parts, async (trx, keys) => {
      requireRoom(keys.length);
      await deleteRejectedPhotos(trx, userId);
      await orderPhotos(trx, userId, keys);
      await insertPhoto(trx, { key, userId, position: keys.length, status, createdAt });
      await clearLoose(trx, key);
      return toOwnPhoto({ key, status }, keys.length);
    });
  } catch (error) {
    // After any other error the commit may have gone through, and the files would be needed.
    if (error instanceof Refusal) await removeLoose(parts, key);
    throw error;
  }
}

export function reorderPhotos(
  userId: string,
  parts: Parts<'db' | 'events'>,
  order: string[],
): Promise<void> {
  return changeAlbum(userId, parts, (trx, keys) => {
    if (order.length !== keys.length || !keys.every((key) => order.includes(key))) {
      throw invalidField('keys', 'Name each of your photos once.');
    }
    return orderPhotos(trx, userId, order);
  });
}

export async function removePhoto(userId: string, parts: AlbumParts, key: string): Promise<void> {
  await changeAlbum(userId, parts, async (trx, keys) => {
    if ((await findPhoto(trx, key))?.userId !== userId) throw unavailable();
    if (keys.length === 1 && keys[0] === key) {
      throw new Refusal('conflict', 'A profile needs at least one photo. Add another first.');
    }
    await deletePhoto(trx, key);
    await noteLoose(trx, key, parts.clock.now());
  });
  await removeLoose(parts, key);
}
