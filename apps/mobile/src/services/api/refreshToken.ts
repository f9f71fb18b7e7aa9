import * as SecureStore from 'expo-secure-store';

const KEY = 'refreshToken';

// Not copied into backups, so a restored or second phone starts signed out.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStoreHeaders: Record<string, string> = {};

export async function readRefreshToken(): Promise<string | undefined> {
  return (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? undefined;
}

export function keepRefreshToken(token: string | undefined): Promise<void> {
  return token
    ? SecureStore.setItemAsync(KEY, token, OPTIONS)
    : SecureStore.deleteItemAsync(KEY, OPTIONS);
}
