import {
  CELLS_PER_DEGREE,
  EARTH_RADIUS_KM,
  RADIANS_PER_CELL,
  type Cell,
} from '@td/core/rules/place';

const HALF_TURN = 180 * CELLS_PER_DEGREE;
/** Each ring ends this many kilometres past the start of the first. */
const RING_ENDS_KM = [2, 4, 8, 14, 22, 35, 60, 100, 170, 280];

/**
 * Rings of whole kilometres around a viewer, nearest first, as arrays for SQL. Ring `i` runs from
 * `edges[i]` to just under `edges[i + 1]`, and fits in a box of cells.
 */
export interface Rings {
  edges: number[];
  latReaches: number[];
  wests: number[];
  easts: number[];
  /** Every strip that the outermost box touches. */
  strips: number[];
  /** What to add to a box's longitudes: 0, and a full turn if a box crosses longitude 180. */
  turns: number[];
}

/** Starts with thin rings, which fill a page in a city, and widens them for the countryside. */
export function edgesBetween(fromKm: number, toKm: number): number[] {
  if (fromKm >= toKm) return [];
  // Farther out a single kilometre is a long ring, which often fills the page.
  const ends = fromKm === 0 ? RING_ENDS_KM : [1, ...RING_ENDS_KM];
  // A last ring that was only a sliver would scan nearly the same box twice.
  const inner = ends.map((km) => fromKm + km).filter((km) => km < 0.75 * toKm);
  return [fromKm, ...inner, toKm];
}

function latReach(km: number): number {
  return Math.floor(km / EARTH_RADIUS_KM / RADIANS_PER_CELL);
}

function lngReach(latCell: number, km: number): number {
  const sine = Math.sin(km / EARTH_RADIUS_KM) / Math.cos(latCell * RADIANS_PER_CELL);
  // A circle that holds a pole takes in every longitude.
  return sine >= 0 && sine < 1 ? Math.floor(Math.asin(sine) / RADIANS_PER_CELL) : HALF_TURN;
}

/** Every group of 2^`shift` numbers that holds one from `first` to `last`. */
export function groupsBetween(first: number, last: number, shift: number): number[] {
  const groups = [];
  for (let group = first >> shift; group <= last >> shift; group++) groups.push(group);
  return groups;
}

export function ringsAround(
  { latCell, lngCell }: Cell,
  edges: number[],
  stripShift: number,
): Rings {
  const toKm = Math.max(0, ...edges);
  const radii = edges.slice(1);
  const lngReaches = radii.map((km) => lngReach(latCell, km));
  const wraps = Math.abs(lngCell) + lngReach(latCell, toKm) >= HALF_TURN;
  return {
    edges,
    latReaches: radii.map(latReach),
    wests: lngReaches.map((reach) => lngCell - reach),
    // Half a turn east is half a turn west, which must not be scanned twice.
    easts: lngReaches.map((reach) => lngCell + Math.min(reach, HALF_TURN - 1)),
    strips: groupsBetween(latCell - latReach(toKm), latCell + latReach(toKm), stripShift),
    turns: wraps ? [0, (lngCell > 0 ? -2 : 2) * HALF_TURN] : [0],
  };
}
