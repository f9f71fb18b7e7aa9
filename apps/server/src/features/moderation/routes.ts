import { moderationApi } from '@td/core/api/moderation';
import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';
import { listLog } from './log';
import { closeMessage, listMessages } from './messages';
import { decidePhoto, listPendingPhotos } from './photos';
import { countWaiting } from './queue-queries';
import { describeReport, dismissReport, listOpenReports } from './reports';
import { listSuspended, reinstate, suspendReported } from './suspensions';

export function moderationRoutes(
  route: Router,
  parts: Parts<'db' | 'clock' | 'secrets' | 'events' | 'files' | 'log'>,
): void {
  const api = moderationApi;
  route(api.workload, ({ caller }) => countWaiting(parts.db, caller.id));

  route(api.reports, ({ caller, query }) => listOpenReports(caller, parts, query.cursor));
  route(api.report, ({ caller, params }) => describeReport(caller, parts, params.id));
  route(api.dismiss, ({ caller, params }) => dismissReport(caller, parts, params.id));
  route(api.suspend, ({ caller, params, body }) =>
    suspendReported(caller, parts, params.id, body.reason),
  );

  route(api.suspended, ({ caller, query }) => listSuspended(caller, parts, query.cursor));
  route(api.reinstate, ({ caller, params }) => reinstate(caller, parts, params.userId));

  route(api.photos, ({ caller, query }) => listPendingPhotos(caller, parts, query.cursor));
  route(api.reviewPhoto, ({ caller, params, body }) =>
    decidePhoto(caller, parts, params.key, body.status),
  );

  route(api.messages, ({ caller, query }) => listMessages(caller, parts, query.cursor));
  route(api.closeMessage, ({ caller, params }) => closeMessage(caller, parts, params.id));

  route(api.log, ({ caller, query }) => listLog(caller, parts, query.cursor));
}
