import { likesApi } from '@td/core/api/likes';
import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';
import { markSeen } from './seen';
import { listSegment, summarise } from './segments';
import { unmatch } from './sever';
import { swipe, undoSwipe } from './swipes';

export function likeRoutes(
  route: Router,
  parts: Parts<'db' | 'clock' | 'secrets' | 'events'>,
): void {
  route(likesApi.swipe, ({ caller, body }) => swipe(caller, parts, body));
  route(likesApi.undo, ({ caller }) => undoSwipe(caller, parts));
  route(likesApi.list, ({ caller, query }) => listSegment(caller, parts, query));
  route(likesApi.summary, ({ caller }) => summarise(caller, parts));
  route(likesApi.markSeen, ({ caller, body }) => markSeen(caller, parts, body));
  route(likesApi.unmatch, ({ caller, params }) => unmatch(caller, parts, params.memberId));
}
