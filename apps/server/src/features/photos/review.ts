import type { Transaction } from 'kysely';
import type { Tables } from '../../platform/database/database';
import type { Parts } from '../../platform/platform';
import { Refusal, unavailable } from '../../platform/refusal';
import { lockProfile } from '../profiles/changes';
import { refreshSummary } from '../profiles/summary';
import { noteLoose, removeLoose } from './loose-files';
import { findPhoto, settlePhoto } from './queries';

/**
 * Approves or rejects a photo. A rejected one loses its files; its row stays to tell the owner.
 * `record` runs in the same transaction, for the moderators' log.
 */
export async function reviewPhoto(
  parts: Parts<'db' | 'clock' | 'files' | 'events' | 'log'>,
  key: string,
  verdict: 'approved' | 'rejected',
  record?: (trx: Transaction<Tables>, ownerId: string) => Promise<unknown>,
): Promise<void> {
  const photo = await findPhoto(parts.db, key);
  if (!photo) throw unavailable();

  await parts.db.transaction().execute(async (trx) => {
    await lockProfile(trx, photo.userId);
    if (!(await settlePhoto(trx, key, verdict))) {
      throw new Refusal('conflict', 'This photo has been reviewed already.');
    }
    if (verdict === 'rejected') await noteLoose(trx, key, parts.clock.now());
    await refreshSummary(trx, photo.userId);
    await record?.(trx, photo.userId);
  });
  parts.events.publish(photo.userId, { type: 'stale', topics: ['me'] });
  if (verdict === 'rejected') await removeLoose(parts, key);
}
