import { randomUUID } from 'node:crypto';
import type { Plan } from '@td/core/rules/entitlement';

/** Whoever takes the money. The periods and the entitlement stay this server's to decide. */
export interface PaymentProvider {
  /** `customerId` is the one that the member's last charge gave, if there was one. */
  charge: (
    plan: Plan,
    customerId: string | undefined,
  ) => Promise<{ approved: true; customerId: string } | { approved: false }>;
  stopRenewal: (customerId: string) => Promise<void>;
}

/** Approves at once and takes no payment, so nothing ever renews. */
export const localPayments: PaymentProvider = {
  charge: (_plan, customerId = `local:${randomUUID()}`) =>
    Promise.resolve({ approved: true, customerId }),
  stopRenewal: () => Promise.resolve(),
};
