import { expect, it } from 'vitest';
import { DISTANCE_FILTER_KM, DISTANCE_STEPS_KM, distanceStepCovering } from './filters';

it('has slider stops at both ends of the filter and at its default', () => {
  expect(DISTANCE_STEPS_KM[0]).toBe(DISTANCE_FILTER_KM.min);
  expect(DISTANCE_STEPS_KM.at(-1)).toBe(DISTANCE_FILTER_KM.max);
  expect(DISTANCE_STEPS_KM).toContain(DISTANCE_FILTER_KM.default);
});

it('covers a distance with the first stop that it is under', () => {
  expect([0, 4, 5, 99, 100, 499].map(distanceStepCovering)).toEqual([5, 5, 10, 100, 150, 500]);
});
