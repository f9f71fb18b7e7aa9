import { photosApi } from '@td/core/api/photos';
import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';
import { describeMe } from '../profiles/me';
import { addPhoto, checkCanAdd, removePhoto, reorderPhotos } from './album';
import { receivePhoto } from './intake';
import { LOOSE_FILE_GRACE_MS, sweepLooseFiles } from './loose-files';
import { fetchPhoto } from './serving';

export function photoRoutes(
  route: Router,
  parts: Parts<'db' | 'clock' | 'files' | 'events' | 'jobs' | 'settings' | 'log'>,
): void {
  route(photosApi.upload, async ({ caller, request }) => {
    await checkCanAdd(caller.id, parts.db);
    return addPhoto(caller.id, parts, await receivePhoto(caller.id, request));
  });

  route(photosApi.reorder, async ({ caller, body }) => {
    await reorderPhotos(caller.id, parts, body.keys);
    return describeMe(caller, parts);
  });

  route(photosApi.remove, async ({ caller, params }) => {
    await removePhoto(caller.id, parts, params.key);
    return describeMe(caller, parts);
  });

  for (const size of ['full', 'thumb'] as const) {
    route(photosApi[size], ({ caller, params }) => fetchPhoto(caller, parts, params.key, size), {
      unmetered: true,
    });
  }

  parts.jobs.every(LOOSE_FILE_GRACE_MS, 'sweep-photo-files', () => sweepLooseFiles(parts));
}
