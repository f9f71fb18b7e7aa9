import type { Caller } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { unavailable } from '../../platform/refusal';
import { readPhotoFile, type PhotoSize } from './files';
import { findPhoto, isReported, isShownTo } from './queries';

async function maySee(
  caller: Caller,
  { db, clock }: Parts<'db' | 'clock'>,
  key: string,
): Promise<boolean> {
  // Nearly every fetch is of another member's photo, so that case takes one query.
  if (caller.onboarded && (await isShownTo(db, caller, key, clock.now()))) return true;

  const photo = await findPhoto(db, key);
  if (!photo || photo.status === 'rejected') return false;
  if (photo.userId === caller.id) return true;
  if (caller.role !== 'moderator') return false;
  return photo.status === 'pending' || isReported(db, photo.userId);
}

export async function fetchPhoto(
  caller: Caller,
  parts: Parts<'db' | 'clock' | 'files'>,
  key: string,
  size: PhotoSize,
): Promise<Buffer> {
  const bytes = (await maySee(caller, parts, key)) && (await readPhotoFile(parts.files, key, size));
  if (!bytes) throw unavailable();
  return bytes;
}
