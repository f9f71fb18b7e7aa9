import fc from 'fast-check';
import { expect, test } from 'vitest';
import { entitlementAt, PLANS, type Plan } from './entitlement';
import { afterPurchase } from './plans';

const firstPurchase = (plan: Plan, now: Date) => afterPurchase(entitlementAt(null, now), plan, now);
const moment = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2100-01-01'),
  noInvalidDate: true,
});
const plan = fc.constantFrom(...PLANS);

test.each([
  ['week', '2027-03-25T12:00:00.000Z', '2027-04-01T12:00:00.000Z'],
  ['month', '2027-01-31T23:59:59.999Z', '2027-02-28T23:59:59.999Z'],
  ['month', '2028-01-31T00:00:00.000Z', '2028-02-29T00:00:00.000Z'],
  ['month', '2027-12-31T00:30:00.000Z', '2028-01-31T00:30:00.000Z'],
  ['quarter', '2027-11-30T08:00:00.000Z', '2028-02-29T08:00:00.000Z'],
] as const)('a %s from %s ends at %s', (bought, start, end) => {
  expect(firstPurchase(bought, new Date(start)).currentPeriodEnd.toISOString()).toBe(end);
});

test('buying while VIP adds to the end and keeps the longer plan', () => {
  fc.assert(
    fc.property(moment, plan, plan, (now, first, second) => {
      const held = firstPurchase(first, now);
      expect(afterPurchase(entitlementAt(held, now), second, now)).toEqual({
        ...firstPurchase(second, held.currentPeriodEnd),
        plan: PLANS[Math.max(PLANS.indexOf(first), PLANS.indexOf(second))],
      });
    }),
  );
});

test('buying from the instant of expiry starts afresh', () => {
  fc.assert(
    fc.property(moment, plan, plan, (start, first, second) => {
      const held = firstPurchase(first, start);
      const now = held.currentPeriodEnd;
      expect(afterPurchase(entitlementAt(held, now), second, now)).toEqual(
        firstPurchase(second, now),
      );
    }),
  );
});
