import type { PendingPhoto, PhotoVerdict } from '@td/core/api/moderation';
import type { Page } from '@td/core/api/shapes';
import type { Caller } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { toPhoto } from '../members/cards';
import { reviewPhoto } from '../photos/review';
import { insertLogEntry } from './account-queries';
import { pageByTime } from './lists';
import { findPendingPhotos } from './queue-queries';

const ACTIONS = { approved: 'approve_photo', rejected: 'reject_photo' } as const;

export function listPendingPhotos(
  caller: Caller,
  { db, secrets }: Parts<'db' | 'secrets'>,
  cursor: string | undefined,
): Promise<Page<PendingPhoto>> {
  return pageByTime(
    caller,
    secrets,
    { list: 'photos', cursor },
    (after) => findPendingPhotos(db, after),
    ({ id, owner, createdAt }) => ({
      photo: toPhoto(id),
      owner,
      createdAt: createdAt.toISOString(),
    }),
  );
}

export function decidePhoto(
  caller: Caller,
  parts: Parts<'db' | 'clock' | 'files' | 'events' | 'log'>,
  key: string,
  verdict: PhotoVerdict,
): Promise<void> {
  return reviewPhoto(parts, key, verdict, (trx, memberId) =>
    insertLogEntry(trx, {
      action: ACTIONS[verdict],
      moderatorId: caller.id,
      memberId,
      createdAt: parts.clock.now(),
    }),
  );
}
