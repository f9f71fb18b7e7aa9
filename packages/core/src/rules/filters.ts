import { MINIMUM_AGE } from './age';
import type { Identity } from './identity';

/** A filter whose upper age is `max` has no upper limit. */
export const AGE_FILTER = { min: MINIMUM_AGE, max: 99 } as const;
export const DISTANCE_FILTER_KM = { min: 5, max: 500, default: 50 } as const;

/** The stops of the distance slider, finer at the near end. */
export const DISTANCE_STEPS_KM: readonly number[] = [
  5, 10, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200, 250, 300, 400, 500,
];

/** A count of members stops here, and is then shown as "100+". */
export const COUNT_CAP = 100;

export interface Filters {
  ageMin: number;
  ageMax: number;
  /** Members are under this far away. */
  km: number;
  identities: Identity[];
}

interface SavedFilters {
  interestedIn: Identity[];
  filterAgeMin: number;
  filterAgeMax: number;
  filterDistanceKm: number;
  filterIdentities: Identity[] | null;
}

/** The identity filter follows `interestedIn` until it is set. */
export function savedFilters(profile: SavedFilters): Filters {
  return {
    ageMin: profile.filterAgeMin,
    ageMax: profile.filterAgeMax,
    km: profile.filterDistanceKm,
    identities: profile.filterIdentities ?? profile.interestedIn,
  };
}

/** The first stop of the slider that takes in a member this far away. */
export function distanceStepCovering(km: number): number {
  return DISTANCE_STEPS_KM.find((step) => km < step) ?? DISTANCE_FILTER_KM.max;
}
