/** A login is what an account is found by: an email address, or a provider and its subject. */
import type { Provider } from '@td/core/api/accounts';
import { MINIMUM_AGE } from '@td/core/rules/age';
import { millisecondsInDay } from 'date-fns/constants';
import type { Tables } from '../../platform/database/database';
import type { Parts } from '../../platform/platform';
import { Refusal } from '../../platform/refusal';
import { findBarReason, upsertBar } from './proof-queries';

const UNDER_AGE_BAR_MS = 30 * millisecondsInDay;
const PURPOSE = 'barred-login';

type BarReason = Tables['barredLogins']['reason'];

export const emailLogin = (email: string): string => `email:${email}`;
export const platformLogin = (provider: Provider, subject: string): string =>
  `${provider}:${subject}`;

export function barRefusal(reason: BarReason): Refusal {
  return reason === 'under_age'
    ? new Refusal(reason, `You must be ${MINIMUM_AGE} or older to use this app.`)
    : new Refusal(reason, 'This login belonged to a suspended account, and cannot sign up again.');
}

/** Keeps a keyed hash of the login, and nothing else of it, to refuse a new account. */
export function barLogin(
  { db, clock, secrets }: Parts<'db' | 'clock' | 'secrets'>,
  login: string,
  reason: BarReason,
): Promise<void> {
  const expiresAt =
    reason === 'under_age' ? new Date(clock.now().getTime() + UNDER_AGE_BAR_MS) : null;
  return upsertBar(db, { hash: secrets.keyedHash(PURPOSE, login), reason, expiresAt });
}

export async function refuseIfBarred(
  { db, clock, secrets }: Parts<'db' | 'clock' | 'secrets'>,
  login: string,
): Promise<void> {
  const reason = await findBarReason(db, secrets.keyedHash(PURPOSE, login), clock.now());
  if (reason) throw barRefusal(reason);
}
