import type { Widening } from '@td/core/api/discovery';
import {
  AGE_FILTER,
  DISTANCE_FILTER_KM,
  distanceStepCovering,
  type Filters,
} from '@td/core/rules/filters';
import type { Nearby } from './nearby';

const FARTHEST = DISTANCE_FILTER_KM.max;

/** The first stop of the slider that adds a member. */
function fartherOut(nearby: Nearby, filters: Filters): Filters | undefined {
  if (filters.km === FARTHEST) return undefined;
  const next = nearby.nearest({ ...filters, km: FARTHEST }, filters.km);
  return next && { ...filters, km: distanceStepCovering(next.km) };
}

/** Each member found leaves only the ages beyond theirs to search, so a few searches do. */
function extremeAge(
  nearby: Nearby,
  filters: Filters,
  end: 'lowest' | 'highest',
): number | undefined {
  const found = filters.ageMin <= filters.ageMax ? nearby.nearest(filters) : undefined;
  if (!found) return undefined;
  const age = Math.min(found.age, AGE_FILTER.max);
  const beyond = end === 'lowest' ? { ageMax: age - 1 } : { ageMin: age + 1 };
  return extremeAge(nearby, { ...filters, ...beyond }, end) ?? age;
}

/** Moves one end of the age range by the fewest years that add a member; the upper end on a tie. */
function moreAges(nearby: Nearby, filters: Filters): Filters | undefined {
  const older = { ...filters, ageMin: filters.ageMax + 1, ageMax: AGE_FILTER.max };
  const younger = { ...filters, ageMin: AGE_FILTER.min, ageMax: filters.ageMin - 1 };
  const ageMax = extremeAge(nearby, older, 'lowest') ?? Infinity;
  const ageMin = extremeAge(nearby, younger, 'highest') ?? -Infinity;
  if (ageMax === Infinity && ageMin === -Infinity) return undefined;
  const upIsNearer = ageMax - filters.ageMax <= filters.ageMin - ageMin;
  return upIsNearer ? { ...filters, ageMax } : { ...filters, ageMin };
}

function smallestChange(
  nearby: Nearby,
  filters: Filters,
): [Widening['change'], Filters] | undefined {
  const farther = fartherOut(nearby, filters);
  if (farther) return ['distance', farther];
  const otherAges = moreAges(nearby, filters);
  if (otherAges) return ['age', otherAges];
  if (filters.km === FARTHEST) return undefined;
  const anywhere = moreAges(nearby, { ...filters, km: FARTHEST });
  const both = anywhere && fartherOut(nearby, { ...anywhere, km: filters.km });
  return both && ['both', both];
}

/** The smallest change that gives more members: distance first, then age, and never identity. */
export function widen(nearby: Nearby, filters: Filters): Widening | null {
  const found = smallestChange(nearby, filters);
  if (!found) return null;
  const [change, wider] = found;
  const { ageMin, ageMax, km } = wider;
  return { change, ageMin, ageMax, km, ...nearby.count(wider) };
}
