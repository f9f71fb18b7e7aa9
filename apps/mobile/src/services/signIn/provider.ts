/** Google, on Android and in a browser. */
import type { Provider, ProviderSetUp } from '@td/core/api/accounts';
import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync } from 'expo-auth-session';
import { redirectUri } from './redirect';

export const PROVIDER: Provider = 'google';

/** Undefined when the member backs out. */
export async function identityToken(
  { issuer, clientId }: ProviderSetUp,
  nonce: string,
): Promise<string | undefined> {
  const endpoints = await fetchDiscoveryAsync(issuer);
  // Not the library's Google helper: that also asks for the profile, which may hold a former name.
  const scopes = ['openid', 'email'];
  const request = new AuthRequest({ clientId, redirectUri, scopes, extraParams: { nonce } });
  const result = await request.promptAsync(endpoints);
  if (result.type === 'error') throw new Error('The provider refused the sign-in.');
  if (result.type !== 'success') return undefined;

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const grant = { clientId, redirectUri, code: result.params.code ?? '', extraParams };
  const { idToken } = await exchangeCodeAsync(grant, endpoints);
  if (!idToken) throw new Error('The provider gave no identity token.');
  return idToken;
}
