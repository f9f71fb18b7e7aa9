// expo-location's web side accepts a cached position of any age, and asks for permission by
// waiting for a position with no time limit, so the browser is used directly.
import type { Coordinates } from '@td/core/rules/place';
import type { LocationPermission } from './permission';

const FRESH_MS = 60_000;
/** A browser starts this timer only once the member has answered its question. */
const ANY_CACHED: PositionOptions = { maximumAge: Infinity, timeout: 500 };

/** Safari goes on reporting "prompt" after the member has agreed. */
let agreed = false;

function locate(options: PositionOptions): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => reject(new Error(error.message, { cause: error.code })),
      options,
    );
  });
}

export async function readPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'denied') return 'blocked';
  return state === 'granted' || agreed ? 'granted' : 'askable';
}

export async function askPermission(): Promise<LocationPermission> {
  agreed = await locate(ANY_CACHED).then(
    () => true,
    (error: unknown) => (error as Error).cause !== GeolocationPositionError.PERMISSION_DENIED,
  );
  return agreed ? 'granted' : 'blocked';
}

export function readPosition(): Promise<Coordinates> {
  return locate({ maximumAge: FRESH_MS });
}

export function readLastKnownPosition(): Promise<Coordinates | undefined> {
  return locate(ANY_CACHED);
}

export function openLocationSettings(): Promise<boolean> {
  return Promise.resolve(false);
}
