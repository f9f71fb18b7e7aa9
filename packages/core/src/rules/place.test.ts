import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  bandOf,
  cellOf,
  coordinatesOf,
  distanceKm,
  greatestDistanceKm,
  leastDistanceKm,
  type Cell,
} from './place';

const cell = fc.record({
  latCell: fc.integer({ min: -9000, max: 9000 }),
  lngCell: fc.integer({ min: -18000, max: 18000 }),
});

it('rounds every position in a cell to that cell', () => {
  const offset = fc.double({ min: -0.0049, max: 0.0049, noNaN: true });
  fc.assert(
    fc.property(cell, offset, offset, (centre, north, east) => {
      const { lat, lng } = coordinatesOf(centre);
      expect(cellOf({ lat: lat + north, lng: lng + east })).toEqual(centre);
    }),
  );
});

it.each([
  ['London to Paris', { lat: 51.51, lng: -0.13 }, { lat: 48.86, lng: 2.35 }, 343],
  ['across longitude 180', { lat: 0, lng: 179.99 }, { lat: 0, lng: -179.99 }, 2],
  ['within the pole', { lat: 90, lng: 0 }, { lat: 90, lng: 120 }, 0],
  ['to the antipode', { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, 20015],
])('measures %s', (_, from, to, km) => {
  expect(Math.floor(distanceKm(cellOf(from), cellOf(to)))).toBe(km);
});

it('measures the same both ways, and never shorter by a detour', () => {
  fc.assert(
    fc.property(cell, cell, cell, (a, b, via) => {
      expect(distanceKm(a, b)).toBe(distanceKm(b, a));
      expect(distanceKm(a, b)).toBeLessThan(distanceKm(a, via) + distanceKm(via, b) + 0.001);
    }),
  );
});

it('bounds the distance to any cell of a box, and exactly for a box of one cell', () => {
  const boxAround = (...cells: Cell[]) => ({
    south: Math.min(...cells.map(({ latCell }) => latCell)),
    north: Math.max(...cells.map(({ latCell }) => latCell)),
    west: Math.min(...cells.map(({ lngCell }) => lngCell)),
    east: Math.max(...cells.map(({ lngCell }) => lngCell)),
  });
  fc.assert(
    fc.property(cell, cell, fc.array(cell, { maxLength: 2 }), (from, to, others) => {
      const km = distanceKm(from, to);
      expect(leastDistanceKm(from, boxAround(to, ...others))).toBeLessThan(km + 0.001);
      expect(greatestDistanceKm(from, boxAround(to, ...others))).toBeGreaterThan(km - 0.001);
      expect(leastDistanceKm(from, boxAround(to))).toBeCloseTo(km, 2);
      expect(greatestDistanceKm(from, boxAround(to))).toBe(km);
    }),
  );
});

it('measures to a box that reaches a pole', () => {
  const box = { south: 8900, north: 9000, west: 0, east: 100 };
  expect(leastDistanceKm({ latCell: 8990, lngCell: 9000 }, box)).toBe(0);
});

it.each([
  [1, '<1', '5'],
  [5, '5', '10'],
  [10, '10', '25'],
  [25, '25', '50'],
  [50, '50', '100'],
  [100, '100', '100+'],
])('changes band at exactly %i km', (km, under, from) => {
  expect([bandOf(km - 0.001), bandOf(km)]).toEqual([under, from]);
});
