import type { MemberCount } from '@td/core/api/discovery';
import { ageOn, latestBirthdateFor, utcDate } from '@td/core/rules/age';
import { AGE_FILTER, COUNT_CAP, type Filters } from '@td/core/rules/filters';
import { coverageMask, identityBit } from '@td/core/rules/identity';
import type { Cell } from '@td/core/rules/place';
import { onlineSince } from '@td/core/rules/presence';
import { millisecondsInDay } from 'date-fns/constants';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import type { CardRow } from '../members/cards';
import { discoverableBy, type Viewer } from '../members/visibility';
import { cardRowOf } from './mirror/entry';
import { compareKeys, keyOf, keysIn } from './mirror/keys';
import type { Mirror } from './mirror/mirror';
import type { Match } from './mirror/nearest';
import { firstTierAt, kmOf, tierOf, type Rank } from './mirror/order';
import type { Scope } from './mirror/scope';

export type Searcher = Viewer & Cell;
export type List = 'members' | 'online';
export type Found = CardRow & Rank;

/** The members whom one list may show to one viewer. Asking it costs no further query. */
export interface Nearby {
  page: (filters: Filters, after?: Rank) => Found[];
  count: (filters: Filters) => MemberCount;
  nearest: (filters: Filters, fromKm?: number) => { km: number; age: number } | undefined;
}

function foundFrom({ tier, entry }: Match): Found {
  return Object.assign(cardRowOf(entry), { km: kmOf(tier), completeness: entry.completeness });
}

function startingAfter({ km, completeness, memberId }: Rank, scope: Scope): Scope {
  const fromTier = tierOf(km, completeness);
  const lastKey = keyOf(memberId);
  const admits: Scope['admits'] = (entry, tier) =>
    (tier > fromTier || compareKeys(entry.key, lastKey) > 0) && scope.admits(entry, tier);
  return { ...scope, fromTier, admits };
}

export async function lookAround(
  mirror: Mirror,
  viewer: Searcher,
  list: List,
  now: Date,
): Promise<Nearby> {
  const question = { viewerId: viewer.id, hidesSwiped: list === 'members' };
  const { tree, news } = await mirror.catchUp(question);
  const exceptions = { hidden: keysIn(news.hidden), privateLikers: keysIn(news.privateLikers) };
  const admits = discoverableBy(viewer, exceptions, now);
  const today = utcDate(now);
  const lastBornAged = (age: number): number =>
    Date.parse(latestBirthdateFor(age, today)) / millisecondsInDay;

  const scopeOf = ({ ageMin, ageMax, km, identities }: Filters, fromKm = 0): Scope => ({
    latCell: viewer.latCell,
    lngCell: viewer.lngCell,
    fromTier: firstTierAt(fromKm),
    km,
    identityMask: coverageMask(identities),
    interestBit: identityBit(viewer.genderIdentity),
    bornAfter: ageMax === AGE_FILTER.max ? -Infinity : lastBornAged(ageMax + 1),
    bornBy: lastBornAged(ageMin),
    activeSince: list === 'online' ? onlineSince(now).getTime() : 0,
    admits,
  });

  return {
    page(filters, after) {
      const scope = after ? startingAfter(after, scopeOf(filters)) : scopeOf(filters);
      return tree.nearest(scope, PAGE_FETCH_SIZE).map(foundFrom);
    },
    count(filters) {
      const { length } = tree.nearest(scopeOf(filters), COUNT_CAP + 1);
      return { count: Math.min(length, COUNT_CAP), capped: length > COUNT_CAP };
    },
    nearest(filters, fromKm) {
      const [found] = tree.nearest(scopeOf(filters, fromKm), 1).map(foundFrom);
      return found && { km: found.km, age: ageOn(found.birthdate, today) };
    },
  };
}
