import { discoveryApi } from '@td/core/api/discovery';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Router } from '../../platform/http/router';
import type { Platform } from '../../platform/platform';
import { filtersOf, listMembers, listOnline } from './lists';
import { createMirror } from './mirror/mirror';
import { pruneLog } from './mirror/log';
import { lookAround } from './nearby';
import { showProfile } from './profile';
import { widen } from './widen';

export async function discoveryRoutes(
  route: Router,
  { db, clock, secrets, jobs }: Pick<Platform, 'db' | 'clock' | 'secrets' | 'jobs'>,
): Promise<void> {
  const mirror = createMirror(db);
  // The members are read before the server listens, so that no search waits for them.
  await mirror.catchUp();
  jobs.onEachServer('catch-up-with-members', () => mirror.catchUp());
  jobs.every(5 * millisecondsInMinute, 'prune-member-log', () => pruneLog(db));

  const parts = { db, clock, secrets, mirror };

  route(discoveryApi.members, ({ caller, query }) =>
    listMembers(parts, caller, filtersOf(caller, query), query.cursor),
  );

  route(discoveryApi.count, async ({ caller, query }) =>
    (await lookAround(mirror, caller, clock.now())).count(filtersOf(caller, query)),
  );

  route(discoveryApi.widen, async ({ caller, query }) => ({
    widening: widen(await lookAround(mirror, caller, clock.now()), filtersOf(caller, query)),
  }));

  route(discoveryApi.online, ({ caller, query }) => listOnline(parts, caller, query.cursor));

  route(discoveryApi.member, ({ caller, params }) => showProfile(parts, caller, params.id));
}
