import { useEffect } from 'react';
import { finishSignOut } from '../services/api/credentials';
import { useIsInFront } from './useIsInFront';
import { useIsOnline } from './useIsOnline';

/** Tries at each start, return to the app and return of the network. Mounted once. */
export function useFinishSignOut(): void {
  const [inFront, online] = [useIsInFront(), useIsOnline()];
  useEffect(() => {
    if (inFront && online) finishSignOut().catch(() => undefined);
  }, [inFront, online]);
}
