import { sessionsApi, type Session } from '@td/core/api/sessions';
import { Failure, isFailure } from './failure';
import { send } from './http';
import { keepRefreshToken, readRefreshToken } from './refreshToken';

interface SignIn {
  userId: string;
  /** Kept in memory only, so it is missing after a restart until the first refresh. */
  accessToken?: string;
  refreshing?: Promise<string>;
  onRefused: () => void;
}

let current: SignIn | undefined;

/** Identifies the sign-in in force, so that work begun under an earlier one can be dropped. */
export function currentSignIn(): object | undefined {
  return current;
}

export function holdCredentials(signIn: Omit<SignIn, 'refreshing'>): void {
  current = signIn;
}

async function logOut(refreshToken: string | undefined): Promise<void> {
  const { method, path } = sessionsApi.logout;
  await send({ method, url: path, data: { refreshToken } });
  await keepRefreshToken(undefined, 'signedOutToken');
}

/** Gives up both tokens at once, without waiting for the server to end their sign-in. */
export async function dropCredentials(): Promise<void> {
  current = undefined;
  const refreshToken = await readRefreshToken();
  await keepRefreshToken(undefined);
  if (refreshToken) await keepRefreshToken(refreshToken, 'signedOutToken');
  logOut(refreshToken).catch(() => undefined);
}

/** Tells the server of a sign-out that did not reach it. */
export async function finishSignOut(): Promise<void> {
  const refreshToken = await readRefreshToken('signedOutToken');
  if (refreshToken) await logOut(refreshToken);
}

async function refresh(signIn: SignIn): Promise<string> {
  const { method, path } = sessionsApi.refresh;
  try {
    const data = { refreshToken: await readRefreshToken() };
    const session = await send<Session>({ method, url: path, data });
    // In a browser, another tab may have put somebody else's token in the cookie.
    if (current !== signIn || session.userId !== signIn.userId) throw new Failure('unauthorized');
    await keepRefreshToken(session.refreshToken);
    signIn.accessToken = session.accessToken;
    return session.accessToken;
  } catch (error) {
    if (current === signIn && isFailure(error, 'unauthorized')) signIn.onRefused();
    throw error;
  } finally {
    signIn.refreshing = undefined;
  }
}

/**
 * A token to send. Pass one that the server has just refused to get a newer one: however many
 * callers do so at once, they share one refresh.
 */
export function accessToken(refused?: string): Promise<string> {
  if (!current) return Promise.reject(new Failure('unauthorized'));
  if (current.accessToken && current.accessToken !== refused) {
    return current.refreshing ?? Promise.resolve(current.accessToken);
  }
  return (current.refreshing ??= refresh(current));
}
