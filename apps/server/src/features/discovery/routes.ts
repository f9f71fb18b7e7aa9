import { discoveryApi } from '@td/core/api/discovery';
import { onlineSince } from '@td/core/rules/presence';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';
import { countMembers, filtersOf, listMembers, listOnline } from './lists';
import { showProfile } from './profile';
import { sweepOffline } from './queries';
import { widen } from './widen';

export function discoveryRoutes(
  route: Router,
  parts: Parts<'db' | 'clock' | 'secrets' | 'jobs'>,
): void {
  route(discoveryApi.members, ({ caller, query }) =>
    listMembers(parts, caller, filtersOf(caller, query), query.cursor),
  );

  route(discoveryApi.count, ({ caller, query }) =>
    countMembers(parts, caller, filtersOf(caller, query)),
  );

  route(discoveryApi.widen, async ({ caller, query }) => ({
    widening: await widen(parts, caller, filtersOf(caller, query)),
  }));

  route(discoveryApi.online, ({ caller, query }) => listOnline(parts, caller, query.cursor));

  route(discoveryApi.member, ({ caller, params }) => showProfile(parts, caller, params.id));

  parts.jobs.every(millisecondsInMinute, 'sweep-offline', () =>
    sweepOffline(parts.db, onlineSince(parts.clock.now())),
  );
}
