import {
  PROVIDERS,
  type PlatformProof,
  type Provider,
  type ProviderSetUp,
} from '@td/core/api/accounts';
import { email } from '@td/core/rules/credentials';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Parts } from '../../platform/platform';
import { invalidField, Refusal } from '../../platform/refusal';
import type { Settings } from '../../platform/settings';

const PROVIDER_TIMEOUT_MS = 5000;

const discovery = z.object({ jwks_uri: z.url() });

const claims = z.object({
  sub: z.string().regex(/^[\x21-\x7e]{1,255}$/),
  nonce: z.string(),
  email: email.optional().catch(undefined),
  // Apple sends this as a string.
  email_verified: z.literal([true, 'true']).optional().catch(undefined),
});

/** All that is taken from a provider. A name or a photo there may be one the member has left. */
interface PlatformIdentity {
  subject: string;
  email: string | null;
}

export type IdentityVerifier = (proof: PlatformProof) => Promise<PlatformIdentity>;

function settingsFor(
  settings: Settings,
  provider: Provider,
): { issuer: string; clientIds: string[] } {
  const [issuer, clientIds] =
    provider === 'google'
      ? [settings.GOOGLE_ISSUER, settings.GOOGLE_CLIENT_IDS]
      : [settings.APPLE_ISSUER, settings.APPLE_CLIENT_IDS];
  return { issuer: issuer.replace(/\/$/, ''), clientIds };
}

export function providersTurnedOn(settings: Settings): ProviderSetUp[] {
  return PROVIDERS.flatMap((provider) => {
    const { issuer, clientIds } = settingsFor(settings, provider);
    return clientIds.slice(0, 1).map((clientId) => ({ provider, issuer, clientId }));
  });
}

export function notVerified(): Refusal {
  return new Refusal('unauthorized', 'That sign-in could not be verified. Try again.');
}

/** The issuer's keys, found at first use. jose caches them, and follows their rotation. */
function publishedKeys(issuer: string, { log }: Parts<'log'>): JWTVerifyGetKey {
  let keys: JWTVerifyGetKey | undefined;

  async function discover(): Promise<JWTVerifyGetKey> {
    const signal = AbortSignal.timeout(PROVIDER_TIMEOUT_MS);
    const response = await fetch(`${issuer}/.well-known/openid-configuration`, { signal });
    const address = new URL(discovery.parse(await response.json()).jwks_uri);
    return createRemoteJWKSet(address, { timeoutDuration: PROVIDER_TIMEOUT_MS });
  }

  return async (header, token) => {
    try {
      keys ??= await discover();
      return await keys(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      if (error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      log.warn({ err: error, issuer }, 'sign-in provider not reached');
      throw new Refusal('try_later', 'The sign-in provider cannot be reached. Try again shortly.');
    }
  };
}

/** Checks a token's signature, issuer, audience, expiry and nonce. */
export function createIdentityVerifier(
  parts: Parts<'settings' | 'clock' | 'log'>,
): IdentityVerifier {
  const keys = new Map(
    providersTurnedOn(parts.settings).map(({ provider, issuer }) => [
      provider,
      publishedKeys(issuer, parts),
    ]),
  );

  return async ({ provider, idToken, nonce }) => {
    const getKey = keys.get(provider);
    if (!getKey) throw invalidField('provider', 'This sign-in is not set up here. Use email.');

    const { issuer, clientIds } = settingsFor(parts.settings, provider);
    const { payload } = await jwtVerify(idToken, getKey, {
      algorithms: ['RS256', 'ES256'],
      // Google names itself with or without the scheme.
      issuer: provider === 'google' ? [issuer, issuer.replace(/^https?:\/\//, '')] : issuer,
      audience: clientIds,
      requiredClaims: ['exp'],
      currentDate: parts.clock.now(),
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? notVerified() : error;
    });

    const token = claims.safeParse(payload).data;
    if (token?.nonce !== nonce) throw notVerified();
    return { subject: token.sub, email: (token.email_verified && token.email) ?? null };
  };
}
