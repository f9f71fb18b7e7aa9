import { MINIMUM_AGE } from './age';

/** A filter whose upper age is `max` has no upper limit. */
export const AGE_FILTER = { min: MINIMUM_AGE, max: 99 } as const;
export const DISTANCE_FILTER_KM = { min: 5, max: 500, default: 50 } as const;
