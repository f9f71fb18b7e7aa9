import * as SecureStore from 'expo-secure-store';

/** The token in use, or that of a sign-out which the server has yet to hear of. */
type Slot = 'refreshToken' | 'signedOutToken';

// Not copied into backups, so a restored or second phone starts signed out.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStoreHeaders: Record<string, string> = {};

export async function readRefreshToken(slot: Slot = 'refreshToken'): Promise<string | undefined> {
  return (await SecureStore.getItemAsync(slot, OPTIONS)) ?? undefined;
}

export function keepRefreshToken(
  token: string | undefined,
  slot: Slot = 'refreshToken',
): Promise<void> {
  return token
    ? SecureStore.setItemAsync(slot, token, OPTIONS)
    : SecureStore.deleteItemAsync(slot, OPTIONS);
}
