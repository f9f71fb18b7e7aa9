import { likesApi } from '@td/core/api/likes';
import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';
import { unmatch } from './sever';
import { swipe, undoSwipe } from './swipes';

export function likeRoutes(
  route: Router,
  parts: Parts<'db' | 'clock' | 'secrets' | 'events'>,
): void {
  route(likesApi.swipe, ({ caller, body }) => swipe(caller, parts, body));
  route(likesApi.undo, ({ caller }) => undoSwipe(caller, parts));
  route(likesApi.unmatch, ({ caller, params }) => unmatch(caller, parts, params.memberId));
}
