/**
 * The file store has no transactions. So a key is noted as loose for as long as its files may exist
 * without a photo, and a sweep removes what a crash or an outage of the store leaves behind.
 */
import { millisecondsInHour } from 'date-fns/constants';
import type { Database } from '../../platform/database/database';
import type { Parts } from '../../platform/platform';
import { deletePhotoFiles } from './files';

/** Far longer than any upload takes to be saved. */
export const LOOSE_FILE_GRACE_MS = millisecondsInHour;

export async function noteLoose(db: Database, key: string, since: Date): Promise<void> {
  await db
    .insertInto('loosePhotoFiles')
    .values({ key, since })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function clearLoose(db: Database, key: string): Promise<void> {
  await db.deleteFrom('loosePhotoFiles').where('key', '=', key).execute();
}

/** Never fails: what cannot be removed now stays noted for the sweep. */
export async function removeLoose(
  { db, files, log }: Parts<'db' | 'files' | 'log'>,
  key: string,
): Promise<void> {
  try {
    await deletePhotoFiles(files, [key]);
    await clearLoose(db, key);
  } catch (error) {
    log.warn({ err: error }, 'photo files were left for the sweep');
  }
}

export async function sweepLooseFiles(
  parts: Parts<'db' | 'files' | 'clock' | 'log'>,
): Promise<void> {
  const cutoff = new Date(parts.clock.now().getTime() - LOOSE_FILE_GRACE_MS);
  const loose = await parts.db
    .selectFrom('loosePhotoFiles')
    .select('key')
    .where('since', '<=', cutoff)
    .execute();
  for (const { key } of loose) await removeLoose(parts, key);
}
