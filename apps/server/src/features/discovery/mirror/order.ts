/** Discovery's order: whole kilometres, then completeness from high to low, then id. */

/** A member's place in that order. */
export interface Rank {
  km: number;
  completeness: number;
  memberId: string;
}

/** Kilometres and completeness as one number, which rises along the order. */
export type Tier = number;

const TIERS_PER_KM = 128;

export function tierOf(km: number, completeness: number): Tier {
  return (km + 1) * TIERS_PER_KM - 1 - completeness;
}

/** It comes before every member at that distance, since completeness stops at 100. */
export function firstTierAt(km: number): Tier {
  return km * TIERS_PER_KM;
}

export function kmOf(tier: Tier): number {
  return Math.floor(tier / TIERS_PER_KM);
}
