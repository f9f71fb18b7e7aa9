import type { Cell } from '@td/core/rules/place';
import fc from 'fast-check';

export const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));

/** Anywhere on Earth, and often at a pole or on longitude 180. */
export const anyCell = fc.record({
  latCell: fc.oneof(between(-9000, 9000), fc.constantFrom(9000, -9000, 8990, -8700, 0)),
  lngCell: fc.oneof(between(-18000, 18000), fc.constantFrom(18000, -18000, 17997, -17990, 0)),
});

/** The cell about `north` and `east` times `scale` kilometres from the centre. */
export function placed(
  centre: Cell,
  { north, east, scale }: Record<'north' | 'east' | 'scale', number>,
): Cell {
  const squeeze = Math.max(Math.cos((centre.latCell / 18000) * Math.PI), 0.001);
  const lngCell = centre.lngCell + Math.round((east * scale) / squeeze);
  return {
    latCell: Math.max(-9000, Math.min(9000, centre.latCell + Math.round(north * scale))),
    lngCell: lngCell - 36000 * Math.round(lngCell / 36000),
  };
}
