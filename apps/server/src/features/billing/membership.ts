import type { PlanOffer } from '@td/core/api/billing';
import { entitlementAt, PLANS, type Entitlement, type Plan } from '@td/core/rules/entitlement';
import { FLIRT_LIMITS } from '@td/core/rules/flirts';
import { afterPurchase } from '@td/core/rules/plans';
import { addYears } from 'date-fns';
import { lock } from '../../platform/database/locks';
import type { Member } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { Refusal } from '../../platform/refusal';
import type { PaymentProvider } from './provider';
import { extendPrivateMode, findSubscription, markCancelled, saveSubscription } from './queries';

type BillingParts = Parts<'db' | 'clock' | 'events'> & { payments: PaymentProvider };

/** Purchases add up, and without a limit the end would outgrow a four-digit year. */
const MAX_YEARS_AHEAD = 100;

export function offersFor({ entitlement }: Member, now: Date): PlanOffer[] {
  return PLANS.map((plan) => ({
    plan,
    flirtLimit: FLIRT_LIMITS[plan],
    vipUntil: afterPurchase(entitlement, plan, now).currentPeriodEnd.toISOString(),
  }));
}

export async function purchase(
  caller: Member,
  { db, clock, events, payments }: BillingParts,
  plan: Plan,
): Promise<Entitlement> {
  const earlier = await findSubscription(db, caller.id);
  if (earlier && earlier.currentPeriodEnd > addYears(clock.now(), MAX_YEARS_AHEAD)) {
    throw new Refusal('conflict', `VIP can be bought at most ${MAX_YEARS_AHEAD} years ahead.`);
  }
  const charge = await payments.charge(plan, earlier?.providerCustomerId);
  if (!charge.approved) throw new Refusal('forbidden', 'The payment was declined.');

  const entitlement = await db.transaction().execute(async (trx) => {
    await lock(trx, `subscription:${caller.id}`);
    const now = clock.now();
    const held = entitlementAt(await findSubscription(trx, caller.id), now);
    const next = afterPurchase(held, plan, now);
    const providerCustomerId = charge.customerId;
    await saveSubscription(trx, { ...next, userId: caller.id, providerCustomerId });
    if (held.vip) await extendPrivateMode(trx, caller.id, now, next.currentPeriodEnd);
    return entitlementAt(next, now);
  });

  events.publish(caller.id, {
    type: 'stale',
    topics: ['me', 'likes', 'flirts', 'conversations'],
  });
  return entitlement;
}

export async function cancel(
  caller: Member,
  { db, clock, events, payments }: BillingParts,
): Promise<Entitlement> {
  const subscription = await findSubscription(db, caller.id);
  if (!subscription || !caller.entitlement.vip) return caller.entitlement;
  await payments.stopRenewal(subscription.providerCustomerId);

  const cancelled = await markCancelled(db, caller.id);
  events.publish(caller.id, { type: 'stale', topics: ['me'] });
  return entitlementAt(cancelled, clock.now());
}
