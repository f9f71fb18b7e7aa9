import { distanceKm } from '@td/core/rules/place';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import { discoverableBy } from '../members/visibility';
import type { Found } from './mirror/entry';
import { compareKeys, keyOf } from './mirror/keys';
import type { Mirror } from './mirror/mirror';
import type { News } from './mirror/news';
import type { Rank } from './mirror/order';
import type { Admits } from './mirror/scope';
import type { Walk } from './mirror/walk';
import { scopeOf, type Search } from './search';

/** A draft is made before the exceptions are known, so it takes in all whom they could let through. */
const WIDEST_EXCEPTIONS = { hidden: { has: () => false }, privateLikers: { has: () => true } };

interface Draft {
  members: Found[];
  rest: Walk;
}

/** The page that a draft leads to, unless a member in or near that page has changed. */
function completed(
  { members, rest }: Draft,
  changes: News['changes'],
  admits: Admits,
): Found[] | undefined {
  const kept = members.filter(admits);
  const page = kept.concat(rest.next(PAGE_FETCH_SIZE - kept.length, admits));
  const last = page[PAGE_FETCH_SIZE - 1];
  const reachKm = last ? last.km + 1 : rest.scope.km;
  const isOutdated = changes?.some(({ memberId, row }) => {
    const key = keyOf(memberId);
    return (
      (row && distanceKm(rest.scope, row) < reachKm) ||
      page.some((found) => compareKeys(found.key, key) === 0)
    );
  });
  return isOutdated ? undefined : page;
}

/** Starts the search while the database is being asked, and starts it again only if it must. */
export async function findPage(mirror: Mirror, search: Search, after?: Rank): Promise<Found[]> {
  const { list, viewer, now } = search;
  const { tree, changes, exceptions, draft } = await mirror.catchUp(
    { viewerId: viewer.id, hidesSwiped: list === 'members' },
    (earlier): Draft => {
      const rest = earlier.walk(scopeOf(search, after));
      const mayBeShown = discoverableBy(viewer, WIDEST_EXCEPTIONS, now);
      return { members: rest.next(PAGE_FETCH_SIZE, mayBeShown), rest };
    },
  );
  const admits = discoverableBy(viewer, exceptions, now);
  return (
    (draft && completed(draft, changes, admits)) ??
    tree.walk(scopeOf(search, after)).next(PAGE_FETCH_SIZE, admits)
  );
}
