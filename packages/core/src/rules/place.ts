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

/** Haversine distance. */
export function distanceKm(from: Cell, to: Cell): number {
  const haversine = (cells: number): number => Math.sin((cells * RADIANS_PER_CELL) / 2) ** 2;
  const arc =
    haversine(to.latCell - from.latCell) +
    Math.cos(from.latCell * RADIANS_PER_CELL) *
      Math.cos(to.latCell * RADIANS_PER_CELL) *
      haversine(to.lngCell - from.lngCell);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, arc)));
}

export const DISTANCE_BANDS = ['<1', '5', '10', '25', '50', '100', '100+'] as const;
export type DistanceBand = (typeof DISTANCE_BANDS)[number];

const BAND_LIMITS_KM = [1, 5, 10, 25, 50, 100];

/** The first band that the distance is under. */
export function bandOf(km: number): DistanceBand {
  return DISTANCE_BANDS[BAND_LIMITS_KM.findIndex((limit) => km < limit)] ?? '100+';
}
