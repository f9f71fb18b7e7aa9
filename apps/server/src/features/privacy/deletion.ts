import { PURGE_AFTER_DAYS } from '@td/core/api/privacy';
import { millisecondsInDay } from 'date-fns/constants';
import type { Caller } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { barLogin } from '../accounts/logins';
import { deleteAccountRow, lockAccount } from '../accounts/queries';
import { deletePhotoFiles } from '../photos/files';
import { refreshContacts } from '../safety/contacts';
import { deleteSessionsOf } from '../sessions/queries';
import { findDeletedBy, findPhotos, markDeleted } from './queries';

/** Hides the member and ends their sign-ins. The rest waits for the purge. */
export async function deleteAccount(
  caller: Caller,
  parts: Parts<'db' | 'clock' | 'secrets' | 'events'>,
): Promise<void> {
  await parts.db.transaction().execute(async (db) => {
    const account = await lockAccount(db, caller.id);
    if (!account) return;
    if (account.status === 'suspended') {
      await barLogin({ ...parts, db }, account.login, 'suspended');
    }
    await markDeleted(db, caller.id, parts.clock.now());
    await deleteSessionsOf(db, caller.id);
  });

  parts.events.publish(caller.id, { type: 'access.changed' });
  await refreshContacts(parts, caller.id);
}

/**
 * Files go before the rows that name them, so a purge that stops half-way, or runs on two servers
 * at once, leaves nothing behind that the next one cannot find.
 */
export async function purgeDeleted({
  db,
  clock,
  files,
  log,
}: Parts<'db' | 'clock' | 'files' | 'log'>): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - PURGE_AFTER_DAYS * millisecondsInDay);
  for (const userId of await findDeletedBy(db, cutoff)) {
    try {
      const keys = (await findPhotos(db, userId)).map(({ key }) => key);
      await deletePhotoFiles(files, keys);
      await deleteAccountRow(db, userId);
    } catch (error) {
      log.error({ err: error }, 'an account was left for the next purge');
    }
  }
}
