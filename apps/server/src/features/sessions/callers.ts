import { entitlementAt } from '@td/core/rules/entitlement';
import type { Caller } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { Refusal } from '../../platform/refusal';
import { findCallerRow } from './queries';

export function signInAgain(): Refusal {
  return new Refusal('unauthorized', 'Sign in to continue.');
}

/** Read afresh for every request and frame, so that sign-out and suspension take effect at once. */
export async function callerOf(
  { db, clock }: Parts<'db' | 'clock'>,
  sessionId: string,
): Promise<Caller> {
  const row = await findCallerRow(db, sessionId);
  if (!row || row.status === 'deleted') throw signInAgain();

  const { plan, state, currentPeriodEnd, ...account } = row;
  const subscription = plan && state && currentPeriodEnd && { plan, state, currentPeriodEnd };
  const entitlement = entitlementAt(subscription, clock.now());
  // An onboarded profile has every one of a member's fields.
  return { ...account, sessionId, entitlement, onboarded: row.onboarded ?? false } as Caller;
}
