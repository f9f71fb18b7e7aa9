import {
  CELLS_PER_DEGREE,
  EARTH_RADIUS_KM,
  RADIANS_PER_CELL,
  type Cell,
} from '@td/core/rules/place';

/** As in the migration: a strip is 2⁴ cells of latitude. */
export const STRIP_SHIFT = 4;
const HALF_TURN = 180 * CELLS_PER_DEGREE;
const GROWTH = 2.5;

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
function edgesBetween(fromKm: number, toKm: number): number[] {
  const edges = [fromKm];
  for (let width = 1; fromKm + width < toKm; width = Math.floor(width * GROWTH)) {
    edges.push(fromKm + width);
  }
  return fromKm < toKm ? [...edges, toKm] : edges;
}

function latReach(km: number): number {
  return Math.floor(km / EARTH_RADIUS_KM / RADIANS_PER_CELL);
}

function lngReach(latCell: number, km: number): number {
  const sine = Math.sin(km / EARTH_RADIUS_KM) / Math.cos(latCell * RADIANS_PER_CELL);
  // A circle that holds a pole takes in every longitude.
  return sine >= 0 && sine < 1 ? Math.floor(Math.asin(sine) / RADIANS_PER_CELL) : HALF_TURN;
}

export function ringsAround({ latCell, lngCell }: Cell, fromKm: number, toKm: number): Rings {
  const edges = edgesBetween(fromKm, toKm);
  const radii = edges.slice(1);
  const lngReaches = radii.map((km) => lngReach(latCell, km));
  const strips = [];
  const lastStrip = (latCell + latReach(toKm)) >> STRIP_SHIFT;
  for (let strip = (latCell - latReach(toKm)) >> STRIP_SHIFT; strip <= lastStrip; strip++) {
    strips.push(strip);
  }
  const wraps = Math.abs(lngCell) + lngReach(latCell, toKm) >= HALF_TURN;
  return {
    edges,
    latReaches: radii.map(latReach),
    wests: lngReaches.map((reach) => lngCell - reach),
    // Half a turn east is half a turn west, which must not be scanned twice.
    easts: lngReaches.map((reach) => lngCell + Math.min(reach, HALF_TURN - 1)),
    strips,
    turns: wraps ? [0, (lngCell > 0 ? -2 : 2) * HALF_TURN] : [0],
  };
}
