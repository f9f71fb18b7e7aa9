export const EARTH_RADIUS_KM = 6371;
export const CELLS_PER_DEGREE = 100;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A position in whole hundredths of a degree, about 1 km: the finest that is ever kept. */
export interface Cell {
  latCell: number;
  lngCell: number;
}

// Adding zero turns -0 into 0.
const toHundredths = (degrees: number): number => Math.round(degrees * CELLS_PER_DEGREE) + 0;

export function cellOf({ lat, lng }: Coordinates): Cell {
  return { latCell: toHundredths(lat), lngCell: toHundredths(lng) };
}

export function coordinatesOf({ latCell, lngCell }: Cell): Coordinates {
  return { lat: latCell / CELLS_PER_DEGREE, lng: lngCell / CELLS_PER_DEGREE };
}

export const RADIANS_PER_CELL = Math.PI / 180 / CELLS_PER_DEGREE;

const FULL_TURN = 360 * CELLS_PER_DEGREE;

/** Keeps the results of an even function of an angle, since a search asks for the same few often. */
function tabulated(ofRadians: (radians: number) => number): (cells: number) => number {
  const table = new Float64Array(FULL_TURN + 1);
  return (cells) => (table[Math.abs(cells)] ||= ofRadians(cells * RADIANS_PER_CELL));
}

const haversine = tabulated((radians) => Math.sin(radians / 2) ** 2);
const cosine = tabulated(Math.cos);

function haversineKm(latGap: number, lngGap: number, fromLat: number, toLat: number): number {
  const arc = haversine(latGap) + cosine(fromLat) * cosine(toLat) * haversine(lngGap);
  // Rounding can carry it just below 0 at a pole, and just past 1 at the antipode.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, Math.max(0, arc))));
}

export function distanceKm(from: Cell, to: Cell): number {
  const { latCell, lngCell } = from;
  return haversineKm(to.latCell - latCell, to.lngCell - lngCell, latCell, to.latCell);
}

/** The edges of a rectangle of cells that does not cross longitude 180. */
export type CellBox = Record<'south' | 'north' | 'west' | 'east', number>;

/** No cell of the box is nearer than this, since each term of the distance is taken at its least. */
export function leastDistanceKm(from: Cell, { south, north, west, east }: CellBox): number {
  const { latCell, lngCell } = from;
  const latGap = Math.max(south - latCell, latCell - north, 0);
  const lngGap = Math.min(
    Math.max(west - lngCell, lngCell - east, 0),
    FULL_TURN - Math.max(east - lngCell, lngCell - west),
  );
  return haversineKm(latGap, lngGap, latCell, Math.max(north, -south));
}

/** No cell of the box is farther than this: the way to its middle, and on to a corner. */
export function greatestDistanceKm(from: Cell, { south, north, west, east }: CellBox): number {
  const middle = { latCell: (south + north) >> 1, lngCell: (west + east) >> 1 };
  const cellsToCorner = Math.hypot(north - middle.latCell, east - middle.lngCell);
  return distanceKm(from, middle) + cellsToCorner * RADIANS_PER_CELL * EARTH_RADIUS_KM;
}

export const DISTANCE_BANDS = ['<1', '5', '10', '25', '50', '100', '100+'] as const;
export type DistanceBand = (typeof DISTANCE_BANDS)[number];

const BAND_LIMITS_KM = [1, 5, 10, 25, 50, 100];

/** The first band that the distance is under. */
export function bandOf(km: number): DistanceBand {
  return DISTANCE_BANDS[BAND_LIMITS_KM.findIndex((limit) => km < limit)] ?? '100+';
}
