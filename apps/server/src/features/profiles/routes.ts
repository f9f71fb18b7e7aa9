import { profilesApi } from '@td/core/api/profiles';
import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';
import { setLocation, updateProfile } from './changes';
import { describeMe } from './me';
import { markActive } from './queries';

export function profileRoutes(
  route: Router,
  parts: Parts<'db' | 'clock' | 'events' | 'limits'>,
): void {
  route(profilesApi.me, ({ caller }) => describeMe(caller, parts));

  route(profilesApi.update, async ({ caller, body }) => {
    await updateProfile(caller, parts, body);
    return describeMe(caller, parts);
  });

  route(profilesApi.setLocation, async ({ caller, body }) => {
    await setLocation(caller, parts, body);
    return describeMe(caller, parts);
  });

  route(profilesApi.heartbeat, ({ caller }) => markActive(parts.db, caller.id, parts.clock.now()));
}
