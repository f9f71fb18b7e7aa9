import { billingApi } from '@td/core/api/billing';
import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';
import { cancel, offersFor, purchase } from './membership';
import { localPayments } from './provider';

export function billingRoutes(route: Router, parts: Parts<'db' | 'clock' | 'events'>): void {
  const billing = { ...parts, payments: localPayments };

  route(billingApi.plans, ({ caller }) =>
    Promise.resolve({ items: offersFor(caller, parts.clock.now()) }),
  );
  route(billingApi.entitlement, ({ caller }) => Promise.resolve(caller.entitlement));
  // Purchases belong to the account and not to a device, so there is nothing else to look up.
  route(billingApi.restore, ({ caller }) => Promise.resolve(caller.entitlement));
  route(billingApi.purchase, ({ caller, body }) => purchase(caller, billing, body.plan));
  route(billingApi.cancel, ({ caller }) => cancel(caller, billing));
}
