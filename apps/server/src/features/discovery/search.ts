import { latestBirthdateFor, utcDate, type CalendarDate } from '@td/core/rules/age';
import { AGE_FILTER, type Filters } from '@td/core/rules/filters';
import { coverageMask } from '@td/core/rules/identity';
import type { Cell } from '@td/core/rules/place';
import { onlineSince } from '@td/core/rules/presence';
import { millisecondsInDay } from 'date-fns/constants';
import type { Viewer } from '../members/visibility';
import { keyOf } from './mirror/keys';
import { tierOf, type Rank } from './mirror/order';
import type { Scope } from './mirror/scope';

export type Searcher = Viewer & Cell;
export type List = 'members' | 'online';

export interface Search {
  list: List;
  viewer: Searcher;
  filters: Filters;
  now: Date;
}

const lastBornAged = (age: number, today: CalendarDate): number =>
  Date.parse(latestBirthdateFor(age, today)) / millisecondsInDay;

export function scopeOf({ list, viewer, filters, now }: Search, after?: Rank): Scope {
  const { ageMin, ageMax, km, identities } = filters;
  const today = utcDate(now);
  return {
    latCell: viewer.latCell,
    lngCell: viewer.lngCell,
    fromTier: after ? tierOf(after.km, after.completeness) : 0,
    afterKey: after && keyOf(after.memberId),
    km,
    identityMask: coverageMask(identities),
    bornAfter: ageMax === AGE_FILTER.max ? -Infinity : lastBornAged(ageMax + 1, today),
    bornBy: lastBornAged(ageMin, today),
    activeSince: list === 'online' ? onlineSince(now).getTime() : 0,
  };
}
