import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { ageOn, latestBirthdateFor, utcDate } from './age';

const dayBetween = (min: string, max: string) =>
  fc.date({ min: new Date(min), max: new Date(max), noInvalidDate: true }).map(utcDate);
const today = fc.oneof(
  dayBetween('2024', '2060'),
  fc.constantFrom('2028-02-29', '2027-02-28', '2027-03-01'),
);
const dayAfter = (date: string) => utcDate(new Date(Date.parse(date) + 86_400_000));

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['2026-02-28', 17],
  ['2026-03-01', 18],
  ['2028-02-28', 19],
  ['2028-02-29', 20],
])('on %s someone born on 2008-02-29 is %i', (date, age) => {
  expect(ageOn('2008-02-29', date)).toBe(age);
});

it.each(['America/Los_Angeles', 'Pacific/Kiritimati', 'UTC'])(
  'counts on the UTC date in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(ageOn('2000-03-15', utcDate(new Date('2018-03-14T23:59:59Z')))).toBe(17);
    expect(ageOn('2000-03-15', utcDate(new Date('2018-03-15T00:00:00Z')))).toBe(18);
    expect(latestBirthdateFor(18, '2018-03-15')).toBe('2000-03-15');
  },
);

it('writes the date of any moment as ISO 8601 does', () => {
  const moment = fc.date({ min: new Date('1880'), max: new Date('2200'), noInvalidDate: true });
  fc.assert(fc.property(moment, (now) => utcDate(now) === now.toISOString().slice(0, 10)));
});

it('finds the very last birthdate that gives an age', () => {
  fc.assert(
    fc.property(fc.integer({ min: 18, max: 100 }), today, (age, date) => {
      const birthdate = latestBirthdateFor(age, date);
      expect(ageOn(birthdate, date)).toBe(age);
      expect(ageOn(dayAfter(birthdate), date)).toBe(age - 1);
    }),
  );
});
