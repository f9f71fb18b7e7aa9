import type { Coordinates } from '@td/core/rules/place';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { LocationPermission } from './permission';

function toPermission({
  granted,
  canAskAgain,
}: Location.LocationPermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export async function readPermission(): Promise<LocationPermission> {
  return toPermission(await Location.getForegroundPermissionsAsync());
}

export async function askPermission(): Promise<LocationPermission> {
  return toPermission(await Location.requestForegroundPermissionsAsync());
}

export async function readPosition(): Promise<Coordinates> {
  const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };
  return toCoordinates(await Location.getCurrentPositionAsync(options));
}

export async function readLastKnownPosition(): Promise<Coordinates | undefined> {
  const position = await Location.getLastKnownPositionAsync();
  return position ? toCoordinates(position) : undefined;
}

/** False where the app cannot open them. */
export async function openLocationSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}
