import type { PlanOffer } from '@td/core/api/billing';
import type { Entitlement, Plan } from '@td/core/rules/entitlement';

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'declined' }
  | { status: 'cancelled' };

/** All that the app knows of buying. Every entitlement in it is the server's word. */
export interface BillingService {
  getPlans: () => Promise<PlanOffer[]>;
  /** Rejects when the outcome is not known, as when the connection is lost. */
  purchase: (plan: Plan) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
  cancel: () => Promise<Entitlement>;
}
