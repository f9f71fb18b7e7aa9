import { expect, it } from 'vitest';
import { createTestClock } from '../../test/clock';
import { createLocalLimit } from './limits';

it('ends a window on time after the clock has been set back', () => {
  const clock = createTestClock({ ticking: false });
  const count = createLocalLimit({ name: 'test', max: 1, windowMs: 1000, description: '' }, clock);
  count('earlier');
  clock.advance(-60_000);
  count('later');
  expect(() => count('later')).toThrow('Try again later');
  clock.advance(1000);
  expect(() => count('later')).not.toThrow();
});
