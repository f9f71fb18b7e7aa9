import { millisecondsInMinute } from 'date-fns/constants';
import type { Parts } from '../../platform/platform';

const PURPOSE = 'access-token';
const LIFETIME_MS = 15 * millisecondsInMinute;

interface Claims {
  sessionId: string;
  expiresAt: number;
}

export function accessTokenFor(
  { secrets, clock }: Parts<'secrets' | 'clock'>,
  sessionId: string,
): string {
  const claims: Claims = { sessionId, expiresAt: clock.now().getTime() + LIFETIME_MS };
  return secrets.seal(PURPOSE, claims);
}

/** Undefined for a token that is altered or has expired. */
export function sessionIdIn(
  { secrets, clock }: Parts<'secrets' | 'clock'>,
  accessToken: string,
): string | undefined {
  const claims = secrets.open(PURPOSE, accessToken) as Claims | undefined;
  return claims && clock.now().getTime() < claims.expiresAt ? claims.sessionId : undefined;
}
