import { z } from 'zod';
import { PLANS } from '../rules/entitlement';
import { defineRoute } from './route';
import { entitlement, instant } from './shapes';

const plan = z.enum(PLANS);

const planOffer = z.object({
  plan,
  /** Flirts in 24 hours on this plan; null is unlimited. */
  flirtLimit: z.int().nullable(),
  /** When VIP would end if the caller bought this plan now. */
  vipUntil: instant,
});
export type PlanOffer = z.output<typeof planOffer>;

export const billingApi = {
  plans: defineRoute({
    method: 'GET',
    path: '/billing/plans',
    summary: 'The VIP plans, shortest first',
    response: z.object({ items: z.array(planOffer) }),
  }),
  entitlement: defineRoute({
    method: 'GET',
    path: '/billing/entitlement',
    summary: 'Whether the member is VIP now, and until when',
    response: entitlement,
  }),
  purchase: defineRoute({
    method: 'POST',
    path: '/billing/purchase',
    summary: 'Buy a period of VIP, added to any that is running',
    body: z.object({ plan }),
    response: entitlement,
  }),
  restore: defineRoute({
    method: 'POST',
    path: '/billing/restore',
    summary: 'Find what this account has bought, on any device',
    response: entitlement,
  }),
  cancel: defineRoute({
    method: 'POST',
    path: '/billing/cancel',
    summary: 'Cancel the membership, which lasts to the end of its period',
    response: entitlement,
  }),
};
