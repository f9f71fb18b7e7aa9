import fc from 'fast-check';
import { expect, test } from 'vitest';
import { entitlementAt, PLANS, type Plan } from './entitlement';
import { flirtRefusal, quotaAt } from './flirts';

const HOUR = 3_600_000;
const NOW = new Date('2027-01-15T12:00:00Z');
const inHours = (hours: number) => new Date(NOW.getTime() + hours * HOUR);

function sender(hoursAgo: number[], plan?: Plan, vipHoursLeft = 100) {
  const end = inHours(vipHoursLeft);
  return {
    entitlement: entitlementAt(plan ? { plan, state: 'active', currentPeriodEnd: end } : null, NOW),
    sentAt: hoursAgo.toSorted((a, b) => a - b).map((hours) => inHours(-hours)),
  };
}
const thirty = [1, 2, 3, ...Array<number>(26).fill(10), 20];

test('a flirt stops counting exactly 24 hours after it was sent', () => {
  const full = sender([1, 2, 23]);
  const freeAt = inHours(1);
  expect(quotaAt(full, new Date(freeAt.getTime() - 1))).toEqual({
    limit: 3,
    remaining: 0,
    nextFreeAt: freeAt.toISOString(),
  });
  expect(quotaAt(full, freeAt)).toEqual({ limit: 3, remaining: 1, nextFreeAt: null });
});

test('after VIP has ended, the wait is for the third newest flirt and not the oldest', () => {
  expect(quotaAt(sender(thirty, 'week', -1), NOW).nextFreeAt).toBe(inHours(21).toISOString());
});

test('the wait allows for VIP ending before a flirt frees up', () => {
  expect(quotaAt(sender(thirty, 'week', 5), NOW).nextFreeAt).toBe(inHours(4).toISOString());
  expect(quotaAt(sender(thirty, 'week', 4), NOW).nextFreeAt).toBe(inHours(21).toISOString());
});

test('where both limits apply, it is a repeat with the later time', () => {
  expect(flirtRefusal(sender([1, 2, 3]), inHours(-1), NOW)).toEqual({
    code: 'flirt_repeat',
    retryAt: inHours(23),
  });
  expect(flirtRefusal(sender([1, 2, 3, 20], 'month', -1), inHours(-20), NOW)).toEqual({
    code: 'flirt_repeat',
    retryAt: inHours(21),
  });
});

test('retryAt is the first hour at which a flirt is accepted', () => {
  const hours = fc.integer({ min: 0, max: 26 });
  fc.assert(
    fc.property(
      fc.array(hours, { maxLength: 45, size: 'max' }),
      fc.option(fc.constantFrom(...PLANS), { nil: undefined }),
      hours,
      fc.nat(60),
      (hoursAgo, plan, vipHoursLeft, repeated) => {
        const member = sender(hoursAgo, plan, vipHoursLeft);
        const last = member.sentAt[repeated];
        const isAccepted = (hour: number) => {
          const limit = !plan || hour >= vipHoursLeft ? 3 : plan === 'week' ? 30 : Infinity;
          const isRepeat = last && inHours(hour - 24) < last;
          return !isRepeat && hoursAgo.filter((ago) => ago + hour < 24).length < limit;
        };
        const first = Array.from({ length: 25 }, (_, hour) => hour).findIndex(isAccepted);
        expect(flirtRefusal(member, last, NOW)?.retryAt ?? NOW).toEqual(inHours(first));
      },
    ),
    { numRuns: 1000 },
  );
});
