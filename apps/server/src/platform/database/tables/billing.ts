import type { Subscription } from '@td/core/rules/entitlement';

export interface BillingTables {
  subscriptions: Subscription & { userId: string; providerCustomerId: string };
}
