import { accountsApi } from '@td/core/api/accounts';
import { millisecondsInHour } from 'date-fns/constants';
import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';
import { handOver } from '../sessions/cookie';
import { setBirthdate } from './age-gate';
import type { MailingParts } from './codes';
import { createIdentityVerifier, providersTurnedOn } from './identity-tokens';
import { networkOf } from './limits';
import { logIn } from './log-in';
import { issueNonce, signInWithPlatform } from './platform-sign-in';
import { deleteExpiredProofs } from './proof-queries';
import { confirmReset, requestReset } from './reset';
import { confirmSignUp, signUp } from './sign-up';

export function accountRoutes(
  route: Router,
  parts: MailingParts & Parts<'settings' | 'events' | 'jobs'>,
): void {
  const verify = createIdentityVerifier(parts);

  route(accountsApi.signUp, async ({ body, request, reply }) => {
    const session = await signUp(parts, networkOf(request.ip), body);
    return session && handOver(session, reply);
  });

  route(accountsApi.confirm, async ({ body, reply }) =>
    handOver(await confirmSignUp(parts, body), reply),
  );

  route(accountsApi.login, async ({ body, request, reply }) =>
    handOver(await logIn(parts, networkOf(request.ip), body), reply),
  );

  route(accountsApi.reset, ({ body, request }) =>
    requestReset(parts, networkOf(request.ip), body.email),
  );

  route(accountsApi.confirmReset, async ({ body, reply }) =>
    handOver(await confirmReset(parts, body), reply),
  );

  route(accountsApi.providers, () => Promise.resolve({ items: providersTurnedOn(parts.settings) }));

  route(accountsApi.nonce, () => Promise.resolve({ nonce: issueNonce(parts) }));

  route(accountsApi.platform, async ({ body, request, reply }) =>
    handOver(await signInWithPlatform(parts, verify, networkOf(request.ip), body), reply),
  );

  route(accountsApi.setBirthdate, ({ caller, body }) =>
    setBirthdate(caller, parts, body.birthdate),
  );

  parts.jobs.every(millisecondsInHour, 'sweep-proofs', () =>
    deleteExpiredProofs(parts.db, parts.clock.now()),
  );
}
