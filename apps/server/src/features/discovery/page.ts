import { distanceKm } from '@td/core/rules/place';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import { foundFrom, type Found, type Match } from './mirror/entry';
import { keyOf } from './mirror/keys';
import type { Mirror } from './mirror/mirror';
import type { Admits } from './mirror/nearest';
import type { News } from './mirror/news';
import { kmOf, type Rank } from './mirror/order';
import type { Scope } from './mirror/scope';
import { admittedFor, scopeOf, type Search } from './search';

/** A draft is made before the viewer's exceptions are known, so it holds members to spare. */
export const DRAFT_SIZE = 2 * PAGE_FETCH_SIZE;

const everyone: Admits = () => true;

/** The page that a draft holds, unless it is too short or a member in or near it has changed. */
function pageIn(
  draft: Match[],
  scope: Scope,
  { changes }: News,
  admits: Admits,
): Match[] | undefined {
  const cutOff = draft[DRAFT_SIZE - 1];
  const reachKm = cutOff ? kmOf(cutOff.tier) + 1 : scope.km;
  const isOutdated = changes?.some(({ memberId, row }) => {
    const key = keyOf(memberId);
    return (
      (row && distanceKm(scope, row) < reachKm) || draft.some(({ entry }) => entry.key === key)
    );
  });
  if (isOutdated) return undefined;
  const page = draft.filter(({ entry }) => admits(entry)).slice(0, PAGE_FETCH_SIZE);
  return cutOff && page.length < PAGE_FETCH_SIZE ? undefined : page;
}

/** Searches while the database is being asked, and again afterwards only if it must. */
export async function findPage(mirror: Mirror, search: Search, after?: Rank): Promise<Found[]> {
  const { list, viewer, now } = search;
  const scope = scopeOf(search, after);
  const { tree, news, draft } = await mirror.catchUp(
    { viewerId: viewer.id, hidesSwiped: list === 'members' },
    (earlier) => earlier.nearest(scope, DRAFT_SIZE, everyone),
  );
  const admits = admittedFor(viewer, news, now);
  const page =
    (draft && pageIn(draft, scope, news, admits)) ?? tree.nearest(scope, PAGE_FETCH_SIZE, admits);
  return page.map(foundFrom);
}
