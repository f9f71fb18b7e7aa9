import { privacyApi } from '@td/core/api/privacy';
import { millisecondsInHour } from 'date-fns/constants';
import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';
import { clearCookie } from '../sessions/cookie';
import { deleteAccount, purgeDeleted } from './deletion';

export function privacyRoutes(
  route: Router,
  parts: Parts<'db' | 'clock' | 'secrets' | 'events' | 'files' | 'jobs' | 'log'>,
): void {
  route(privacyApi.deleteAccount, async ({ caller, reply }) => {
    await deleteAccount(caller, parts);
    clearCookie(reply);
  });

  parts.jobs.every(millisecondsInHour, 'purge-deleted', () => purgeDeleted(parts));
}
