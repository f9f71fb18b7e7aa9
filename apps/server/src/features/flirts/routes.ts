import { flirtsApi } from '@td/core/api/flirts';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Router } from '../../platform/http/router';
import type { Limit } from '../../platform/limits';
import type { Parts } from '../../platform/platform';
import { listFlirts, markFlirtsSeen, setFlirtDismissed, summariseFlirts } from './inbox';
import { listRecentFlirts, readQuota } from './quota';
import { sendFlirt } from './send';

const FLIRTS: Limit = {
  name: 'flirts',
  max: 60,
  windowMs: millisecondsInMinute,
  description: '60 flirts a minute',
};

export function flirtRoutes(
  route: Router,
  parts: Parts<'db' | 'clock' | 'secrets' | 'events' | 'limits'>,
): void {
  route(flirtsApi.send, async ({ caller, body }) => {
    await parts.limits.spend(FLIRTS, caller.id);
    return { quota: await sendFlirt(caller, parts, body) };
  });
  route(flirtsApi.quota, ({ caller }) => readQuota(caller, parts));
  route(flirtsApi.recent, ({ caller }) => listRecentFlirts(caller, parts));

  route(flirtsApi.list, ({ caller, query }) => listFlirts(caller, parts, query));
  route(flirtsApi.summary, ({ caller }) => summariseFlirts(caller, parts));
  route(flirtsApi.markSeen, ({ caller, body }) => markFlirtsSeen(caller, parts, body));
  route(flirtsApi.setDismissed, ({ caller, params, body }) =>
    setFlirtDismissed(caller, parts, params.memberId, body.dismissed),
  );
}
