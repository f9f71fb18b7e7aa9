import { latestBirthdateFor, utcDate, type CalendarDate } from '@td/core/rules/age';
import { AGE_FILTER, type Filters } from '@td/core/rules/filters';
import { coveredIdentities, identityBit } from '@td/core/rules/identity';
import type { Cell } from '@td/core/rules/place';
import { onlineSince } from '@td/core/rules/presence';
import type { Viewer } from '../members/visibility';

const BEFORE_ANY_BIRTH = '0001-01-01';

export type Searcher = Viewer & Cell;

/** Who is looking, and for whom, in the terms of the index. */
export interface Search extends Cell {
  viewerId: string;
  viewerBit: number;
  km: number;
  identityBits: number[];
  bornAfter: CalendarDate;
  bornBy: CalendarDate;
  now: Date;
  onlineSince: Date;
}

/** A member's place in the order of discovery. */
export interface Rank {
  km: number;
  completeness: number;
  memberId: string;
}

export function searchFor(viewer: Searcher, filters: Filters, now: Date): Search {
  const today = utcDate(now);
  const { ageMin, ageMax, km, identities } = filters;
  return {
    viewerId: viewer.id,
    viewerBit: identityBit(viewer.genderIdentity),
    latCell: viewer.latCell,
    lngCell: viewer.lngCell,
    km,
    identityBits: coveredIdentities(identities).map(identityBit),
    bornAfter: ageMax === AGE_FILTER.max ? BEFORE_ANY_BIRTH : latestBirthdateFor(ageMax + 1, today),
    bornBy: latestBirthdateFor(ageMin, today),
    now,
    onlineSince: onlineSince(now),
  };
}
