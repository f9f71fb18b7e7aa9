import { PAGE_FETCH_SIZE } from '../../platform/paging';
import { discoverableBy } from '../members/visibility';
import { Draft } from './draft';
import type { Found } from './mirror/entry';
import type { Mirror } from './mirror/mirror';
import type { Rank } from './mirror/order';
import { scopeOf, type Search } from './search';

/** A draft takes in all whom the exceptions could let through. */
const WIDEST_EXCEPTIONS = { hidden: { has: () => false }, privateLikers: { has: () => true } };

/** Starts the search while the database is being asked, and starts it again only if it must. */
export async function findPage(mirror: Mirror, search: Search, after?: Rank): Promise<Found[]> {
  const { list, viewer, now } = search;
  const { tree, changes, exceptions, draft } = await mirror.catchUp(
    { viewerId: viewer.id, hidesSwiped: list === 'members' },
    (earlier) =>
      new Draft(
        earlier.walk(scopeOf(search, after)),
        discoverableBy(viewer, WIDEST_EXCEPTIONS, now),
      ),
  );
  const admits = discoverableBy(viewer, exceptions, now);
  return (
    draft?.complete(changes, admits) ??
    tree.walk(scopeOf(search, after)).next(PAGE_FETCH_SIZE, admits)
  );
}
