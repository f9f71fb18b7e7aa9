import { pushApi } from '@td/core/api/push';
import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';
import { notifyOfEvents } from './notify';
import { deleteDeviceOf, saveDevice } from './queries';

export function pushRoutes(
  route: Router,
  parts: Parts<'db' | 'events' | 'log' | 'pushSender'>,
): void {
  route(pushApi.register, ({ caller, body }) => saveDevice(parts.db, caller.sessionId, body));

  route(pushApi.unregister, ({ caller }) => deleteDeviceOf(parts.db, caller.sessionId));

  if (parts.pushSender) notifyOfEvents(parts, parts.pushSender);
}
