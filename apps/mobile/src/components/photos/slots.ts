import { PHOTO_LIMITS } from '@td/core/rules/photos';
import { sizes, space } from '../../constants/theme';

const COLUMNS = 3;
const ROWS = PHOTO_LIMITS.perMember / COLUMNS;
const GAP = space.sm;

export interface Point {
  x: number;
  y: number;
}

/** The geometry of the photo grid. */
export interface Slots {
  size: { width: number; height: number };
  gridHeight: number;
  cornerOf: (slot: number) => Point;
  nearestTo: (corner: Point) => number;
}

const within = (value: number, count: number): number =>
  Math.max(0, Math.min(count - 1, Math.round(value)));

export function slotsAcross(gridWidth: number): Slots {
  const width = Math.max(0, gridWidth - GAP * (COLUMNS - 1)) / COLUMNS;
  const height = width / sizes.tileRatio;
  const [stepX, stepY] = [width + GAP, height + GAP];
  return {
    size: { width, height },
    gridHeight: ROWS * stepY - GAP,
    cornerOf: (slot) => ({ x: (slot % COLUMNS) * stepX, y: Math.floor(slot / COLUMNS) * stepY }),
    nearestTo: ({ x, y }) => within(y / stepY, ROWS) * COLUMNS + within(x / stepX, COLUMNS),
  };
}
