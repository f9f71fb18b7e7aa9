/** Apple refuses a redirect to an app's own scheme, so this uses the system's sheet. */
import type { Provider, ProviderSetUp } from '@td/core/api/accounts';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';

export const PROVIDER: Provider = 'apple';

/** Undefined when the member backs out. */
export async function identityToken(
  _setUp: ProviderSetUp,
  nonce: string,
): Promise<string | undefined> {
  try {
    // The name is not asked for: it may be one that the member has left behind.
    const requestedScopes = [AppleAuthenticationScope.EMAIL];
    const credential = await signInAsync({ requestedScopes, nonce });
    if (!credential.identityToken) throw new Error('Apple gave no identity token.');
    return credential.identityToken;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return undefined;
    throw error;
  }
}
