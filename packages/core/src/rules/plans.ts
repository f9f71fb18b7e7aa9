import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { PLANS, type Entitlement, type Plan, type Subscription } from './entitlement';

/** In UTC, where date-fns would count in the machine's zone. 31 January leads to February's end. */
function addUtcMonths(start: Date, months: number): Date {
  const end = new Date(start);
  end.setUTCMonth(start.getUTCMonth() + months);
  if (end.getUTCDate() !== start.getUTCDate()) end.setUTCDate(0);
  return end;
}

const PERIOD_END: Record<Plan, (start: Date) => Date> = {
  week: (start) => new Date(start.getTime() + millisecondsInWeek),
  month: (start) => addUtcMonths(start, 1),
  quarter: (start) => addUtcMonths(start, 3),
};

/** When VIP ends, or undefined for a member who is not VIP. */
export function vipEnd({ vip, currentPeriodEnd }: Entitlement): Date | undefined {
  return vip && currentPeriodEnd !== null ? new Date(currentPeriodEnd) : undefined;
}

/** Buying while VIP extends the end and keeps the longer plan. */
export function afterPurchase(held: Entitlement, bought: Plan, now: Date): Subscription {
  const heldPlan = held.vip ? held.plan : null;
  return {
    plan: PLANS.findLast((plan) => plan === bought || plan === heldPlan) ?? bought,
    state: 'active',
    currentPeriodEnd: PERIOD_END[bought](vipEnd(held) ?? now),
  };
}

const PRIVATE_MODE_WARNING_MS = 48 * millisecondsInHour;

/** Private mode ends with VIP, and a member who is not out needs time to act before it does. */
export function isPrivateModeEnding(end: Date, now: Date): boolean {
  return end.getTime() - now.getTime() <= PRIVATE_MODE_WARNING_MS;
}
