export const PLANS = ['week', 'month', 'quarter'] as const;
export type Plan = (typeof PLANS)[number];

export const SUBSCRIPTION_STATES = [
  'none',
  'active',
  'past_due',
  'canceled_pending_end',
  'expired',
] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export interface Subscription {
  plan: Plan;
  state: SubscriptionState;
  currentPeriodEnd: Date;
}

export interface Entitlement {
  vip: boolean;
  plan: Plan | null;
  state: SubscriptionState;
  currentPeriodEnd: string | null;
}

const PAID_STATES: readonly SubscriptionState[] = ['active', 'past_due', 'canceled_pending_end'];

/** Decided whenever it is read, so VIP ends at its instant and never waits for a job. */
export function entitlementAt(subscription: Subscription | null, now: Date): Entitlement {
  if (!subscription) return { vip: false, plan: null, state: 'none', currentPeriodEnd: null };
  const { plan, state, currentPeriodEnd } = subscription;
  const paid = PAID_STATES.includes(state);
  const vip = paid && now < currentPeriodEnd;
  return {
    vip,
    plan,
    state: paid && !vip ? 'expired' : state,
    currentPeriodEnd: currentPeriodEnd.toISOString(),
  };
}
