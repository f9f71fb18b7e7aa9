import { profilesApi, type OwnProfile } from '@td/core/api/profiles';
import type { Coordinates } from '@td/core/rules/place';
import { useEffect, useEffectEvent, useRef } from 'react';
import { call } from '../services/api/client';
import { currentPosition } from '../services/location/position';
import { useIsInFront } from './useIsInFront';
import { useIsOnline } from './useIsOnline';
import { useLocationPermission } from './useLocationPermission';
import { useOwnProfile } from './useMe';
import { useSavePlace } from './usePlace';

/** Leaves a travelling member some of the hour's 30 location changes to make by hand. */
const MIN_GAP_MS = 3 * 60_000;

function hasMoved(profile: OwnProfile | null, { lat, lng }: Coordinates): boolean {
  return profile?.town === null && (profile.lat !== lat || profile.lng !== lng);
}

/** Follows the phone whenever the app comes to the front, unless the member chose a town. */
export function useLocationRefresh(): void {
  const profile = useOwnProfile();
  const { granted } = useLocationPermission();
  const inFront = useIsInFront();
  const online = useIsOnline();
  const { mutate: save } = useSavePlace();
  const savedAt = useRef(0);
  const follows = inFront && online && granted === true && profile.town === null;

  const refresh = useEffectEvent(async (signal: AbortSignal) => {
    const position = await currentPosition();
    if (!position || signal.aborted || !hasMoved(profile, position)) return;
    // The phone's copy may predate a town that was chosen on another device.
    if (!hasMoved((await call(profilesApi.me, { signal })).profile, position)) return;
    savedAt.current = Date.now();
    save(position);
  });

  useEffect(() => {
    if (!follows) return;
    const stop = new AbortController();
    const timer = setTimeout(
      // Nobody asked for this, so a failure just waits for the next return.
      () => void refresh(stop.signal).catch(() => undefined),
      Math.max(0, savedAt.current + MIN_GAP_MS - Date.now()),
    );
    return () => {
      clearTimeout(timer);
      stop.abort();
    };
  }, [follows]);
}
