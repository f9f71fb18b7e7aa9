import type { MemberCount } from '@td/core/api/discovery';
import { ageOn, utcDate } from '@td/core/rules/age';
import { COUNT_CAP, type Filters } from '@td/core/rules/filters';
import { discoverableBy } from '../members/visibility';
import type { Found } from './mirror/entry';
import type { Mirror } from './mirror/mirror';
import { firstTierAt } from './mirror/order';
import { scopeOf, type Searcher } from './search';

/** What Matches would hold under any filters. Asking it costs no further query. */
export interface Nearby {
  count: (filters: Filters) => MemberCount;
  nearest: (filters: Filters, fromKm?: number) => { km: number; age: number } | undefined;
}

export async function lookAround(mirror: Mirror, viewer: Searcher, now: Date): Promise<Nearby> {
  const { tree, exceptions } = await mirror.catchUp({ viewerId: viewer.id, hidesSwiped: true });
  const admits = discoverableBy(viewer, exceptions, now);

  function first(count: number, filters: Filters, fromKm = 0): Found[] {
    const scope = scopeOf({ list: 'members', viewer, filters, now });
    scope.fromTier = firstTierAt(fromKm);
    return tree.walk(scope).next(count, admits);
  }

  return {
    count(filters) {
      const { length } = first(COUNT_CAP + 1, filters);
      return { count: Math.min(length, COUNT_CAP), capped: length > COUNT_CAP };
    },
    nearest(filters, fromKm) {
      const [found] = first(1, filters, fromKm);
      return found && { km: found.km, age: ageOn(found.birthdate, utcDate(now)) };
    },
  };
}
