import { me } from '@td/core/api/profiles';
import type { Session } from '@td/core/api/sessions';
import { id } from '@td/core/api/shapes';
import { create, type StoreApi } from 'zustand';
import { dropCredentials, holdCredentials } from '../services/api/credentials';
import { keepRefreshToken, readRefreshToken } from '../services/api/refreshToken';
import { queryClient } from '../services/queryClient';
import { clearStored, readStored, writeStored } from '../services/storage';

const USER_ID_KEY = 'userId';
export const ME_KEY = 'me';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
}

export const useSession = create<SessionState>(() => ({ status: 'restoring' }));

const cleanUps = new Set<() => unknown>();

/** Registers, once per module, something of the member's that signing out must clear. */
export function onSignOut(cleanUp: () => unknown): void {
  cleanUps.add(cleanUp);
}

/** Puts a store back to its first state whenever the member signs out. */
export function resetOnSignOut<State>(store: StoreApi<State>): void {
  onSignOut(() => store.setState(store.getInitialState(), true));
}

/** The one way out, whether the member asked for it or the server refused their token. */
export async function signOut(): Promise<void> {
  useSession.setState({ status: 'signedOut' });
  const steps = [dropCredentials, ...cleanUps];
  await Promise.allSettled(steps.map(async (step) => await step()));
  queryClient.clear();
  await clearStored();
}

function enter(userId: string, accessToken?: string): void {
  holdCredentials({ userId, accessToken, onRefused: () => void signOut() });
  useSession.setState({ status: 'signedIn' });
}

export async function startSession(session: Session): Promise<void> {
  await keepRefreshToken(session.refreshToken);
  await writeStored(USER_ID_KEY, session.userId);
  enter(session.userId, session.accessToken);
}

/** Picks up the last sign-in from the phone alone, so that start-up never waits for the network. */
export async function restoreSession(): Promise<void> {
  const [userId, account] = await Promise.all([
    readStored(USER_ID_KEY, id),
    readStored(ME_KEY, me),
  ]);
  if (!userId) {
    useSession.setState({ status: 'signedOut' });
    // The iOS keychain outlives an uninstall and the app's storage does not.
    if (await readRefreshToken()) await dropCredentials();
    return;
  }
  if (account?.id === userId) queryClient.setQueryData([ME_KEY], account, { updatedAt: 0 });
  enter(userId);
}
