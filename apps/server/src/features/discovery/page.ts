import { distanceKm } from '@td/core/rules/place';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import { discoverableBy } from '../members/visibility';
import type { Found } from './mirror/entry';
import { compareKeys, keyOf } from './mirror/keys';
import type { Mirror } from './mirror/mirror';
import type { News } from './mirror/news';
import type { Rank } from './mirror/order';
import type { Admits, Scope } from './mirror/scope';
import { admittedFor, scopeOf, type Search } from './search';

/** A draft is made before the viewer's exceptions are known, so it holds members to spare. */
export const DRAFT_SIZE = 2 * PAGE_FETCH_SIZE;

/** For the same reason it takes in everyone whom the exceptions could let through. */
const WIDEST_EXCEPTIONS = { hidden: { has: () => false }, privateLikers: { has: () => true } };

/** The page that a draft holds, unless it is too short or a member in or near it has changed. */
function pageIn(
  draft: Found[],
  scope: Scope,
  { changes }: News,
  admits: Admits,
): Found[] | undefined {
  const cutOff = draft[DRAFT_SIZE - 1];
  const reachKm = cutOff ? cutOff.km + 1 : scope.km;
  const isOutdated = changes?.some(({ memberId, row }) => {
    const key = keyOf(memberId);
    return (
      (row && distanceKm(scope, row) < reachKm) ||
      draft.some((found) => compareKeys(found.key, key) === 0)
    );
  });
  if (isOutdated) return undefined;
  const page = draft.filter(admits).slice(0, PAGE_FETCH_SIZE);
  return cutOff && page.length < PAGE_FETCH_SIZE ? undefined : page;
}

/** Searches while the database is being asked, and again afterwards only if it must. */
export async function findPage(mirror: Mirror, search: Search, after?: Rank): Promise<Found[]> {
  const { list, viewer, now } = search;
  const scope = scopeOf(search, after);
  const { tree, news, draft } = await mirror.catchUp(
    { viewerId: viewer.id, hidesSwiped: list === 'members' },
    (earlier) => earlier.nearest(scope, DRAFT_SIZE, discoverableBy(viewer, WIDEST_EXCEPTIONS, now)),
  );
  const admits = admittedFor(viewer, news, now);
  return (
    (draft && pageIn(draft, scope, news, admits)) ?? tree.nearest(scope, PAGE_FETCH_SIZE, admits)
  );
}
