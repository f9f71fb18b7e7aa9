import type { Widening } from '@td/core/api/discovery';
import { ageOn, utcDate } from '@td/core/rules/age';
import {
  AGE_FILTER,
  DISTANCE_FILTER_KM,
  DISTANCE_STEPS_KM,
  distanceStepCovering,
  type Filters,
} from '@td/core/rules/filters';
import type { Parts } from '../../platform/platform';
import { countMembers } from './lists';
import { searchFor, type Searcher } from './search';
import { findAgeNeighbours, findFirstRingKm } from './search-queries';

type WidenParts = Parts<'db' | 'clock'>;

/** Looking a few years out first keeps the scan short where members are many. */
const AGE_REACHES = [2, 10, AGE_FILTER.max];
const FARTHEST = DISTANCE_FILTER_KM.max;

/** The first stop of the slider that adds a member. */
async function fartherOut(
  { db, clock }: WidenParts,
  viewer: Searcher,
  filters: Filters,
): Promise<Filters | undefined> {
  if (filters.km === FARTHEST) return undefined;
  const edges = [filters.km, ...DISTANCE_STEPS_KM.filter((step) => step > filters.km)];
  const km = await findFirstRingKm(db, searchFor(viewer, filters, clock.now()), edges);
  return km === undefined ? undefined : { ...filters, km: distanceStepCovering(km) };
}

/** Moves one end of the age range by the fewest years that add a member; the upper end on a tie. */
async function moreAges(
  { db, clock }: WidenParts,
  viewer: Searcher,
  filters: Filters,
): Promise<Filters | undefined> {
  const now = clock.now();
  const today = utcDate(now);
  const own = searchFor(viewer, filters, now);
  let searched = filters;

  for (const years of AGE_REACHES) {
    if (searched.ageMin === AGE_FILTER.min && searched.ageMax === AGE_FILTER.max) break;
    searched = {
      ...filters,
      ageMin: Math.max(filters.ageMin - years, AGE_FILTER.min),
      ageMax: Math.min(filters.ageMax + years, AGE_FILTER.max),
    };
    const found = await findAgeNeighbours(db, searchFor(viewer, searched, now), own);
    if (!found?.older && !found?.younger) continue;

    const ageMax = found.older ? Math.min(ageOn(found.older, today), AGE_FILTER.max) : Infinity;
    const ageMin = found.younger ? ageOn(found.younger, today) : -Infinity;
    const upIsNearer = ageMax - filters.ageMax <= filters.ageMin - ageMin;
    return upIsNearer ? { ...filters, ageMax } : { ...filters, ageMin };
  }
  return undefined;
}

async function smallestChange(
  parts: WidenParts,
  viewer: Searcher,
  filters: Filters,
): Promise<[Widening['change'], Filters] | undefined> {
  const farther = await fartherOut(parts, viewer, filters);
  if (farther) return ['distance', farther];
  const otherAges = await moreAges(parts, viewer, filters);
  if (otherAges) return ['age', otherAges];
  if (filters.km === FARTHEST) return undefined;
  const anywhere = await moreAges(parts, viewer, { ...filters, km: FARTHEST });
  const both = anywhere && (await fartherOut(parts, viewer, { ...anywhere, km: filters.km }));
  return both && ['both', both];
}

/** The smallest change that gives more members: distance first, then age, and never identity. */
export async function widen(
  parts: WidenParts,
  viewer: Searcher,
  filters: Filters,
): Promise<Widening | null> {
  const found = await smallestChange(parts, viewer, filters);
  if (!found) return null;
  const [change, wider] = found;
  const { ageMin, ageMax, km } = wider;
  return { change, ageMin, ageMax, km, ...(await countMembers(parts, viewer, wider)) };
}
