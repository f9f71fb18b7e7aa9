import { sessionsApi } from '@td/core/api/sessions';
import { millisecondsInDay } from 'date-fns/constants';
import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';
import { clearCookie, handOver, tokenInCookie } from './cookie';
import { endSession, refreshSession, sweepIdleSessions } from './sessions';

export function sessionRoutes(
  route: Router,
  parts: Parts<'db' | 'clock' | 'secrets' | 'events' | 'jobs'>,
): void {
  route(sessionsApi.refresh, async ({ body, request, reply }) => {
    const token = body.refreshToken ?? tokenInCookie(request) ?? '';
    return handOver(await refreshSession(parts, token), reply);
  });

  route(sessionsApi.logout, async ({ body, request, reply }) => {
    await endSession(parts, body.refreshToken ?? tokenInCookie(request) ?? '');
    clearCookie(reply);
  });

  parts.jobs.every(millisecondsInDay, 'sweep-sessions', () => sweepIdleSessions(parts));
}
