import { EXPORT_FILE_NAME, privacyApi } from '@td/core/api/privacy';
import { millisecondsInHour } from 'date-fns/constants';
import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';
import { clearCookie } from '../sessions/cookie';
import { deleteAccount, purgeDeleted } from './deletion';
import { exportData } from './export';
import { createSpooler } from './spool';

export function privacyRoutes(
  route: Router,
  parts: Parts<'db' | 'clock' | 'secrets' | 'events' | 'files' | 'jobs' | 'log'>,
): void {
  const spool = createSpooler();

  route(privacyApi.exportData, async ({ caller, reply }) => {
    const { stream, size } = await spool(caller.id, (write) => exportData(caller, parts, write));
    reply.header('content-length', size);
    reply.header('content-disposition', `attachment; filename="${EXPORT_FILE_NAME}"`);
    return stream;
  });

  route(privacyApi.deleteAccount, async ({ caller, reply }) => {
    await deleteAccount(caller, parts);
    clearCookie(reply);
  });

  parts.jobs.every(millisecondsInHour, 'purge-deleted', () => purgeDeleted(parts));
}
