import { profilesApi } from '@td/core/api/profiles';
import { HEARTBEAT_INTERVAL_MS } from '@td/core/rules/presence';
import { useEffect } from 'react';
import { call } from '../services/api/client';
import { useIsInFront } from './useIsInFront';
import { useIsOnline } from './useIsOnline';

function beat(): void {
  // A missed beat is made good by the next one, well inside the online window.
  call(profilesApi.heartbeat).catch(() => undefined);
}

/** Keeps the member online while the app is in front, and never in the background. */
export function useHeartbeat(): void {
  const inFront = useIsInFront();
  const online = useIsOnline();

  useEffect(() => {
    if (!inFront || !online) return;
    beat();
    const timer = setInterval(beat, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [inFront, online]);
}
