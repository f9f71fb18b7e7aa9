import { safetyApi } from '@td/core/api/safety';
import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';
import { block, listBlocked, unblock } from './blocks';
import { insertFeedback } from './queries';
import { fileReport } from './reports';

export function safetyRoutes(
  route: Router,
  parts: Parts<'db' | 'clock' | 'secrets' | 'events'>,
): void {
  route(safetyApi.block, ({ caller, body }) => block(caller, parts, body.userId));
  route(safetyApi.blocked, ({ caller, query }) => listBlocked(caller, parts, query.cursor));
  route(safetyApi.unblock, ({ caller, params }) => unblock(caller, parts, params.userId));
  route(safetyApi.report, ({ caller, body }) => fileReport(caller, parts, body));
  route(safetyApi.sendFeedback, ({ caller, body }) =>
    insertFeedback(parts.db, { ...body, userId: caller.id, createdAt: parts.clock.now() }),
  );
}
