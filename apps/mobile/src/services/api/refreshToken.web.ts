import { TOKEN_STORE_HEADER } from '@td/core/api/sessions';

// The server keeps the token in an HttpOnly cookie, where no script can read it.
export const tokenStoreHeaders: Record<string, string> = { [TOKEN_STORE_HEADER]: 'cookie' };

export function readRefreshToken(): Promise<string | undefined> {
  return Promise.resolve(undefined);
}

export function keepRefreshToken(): Promise<void> {
  return Promise.resolve();
}
