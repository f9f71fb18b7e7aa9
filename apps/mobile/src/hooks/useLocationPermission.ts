import { useQuery } from '@tanstack/react-query';
import { t } from '../i18n';
import { askPermission, openLocationSettings, readPermission } from '../services/location/device';
import type { LocationPermission } from '../services/location/permission';
import { queryClient } from '../services/queryClient';
import { confirm } from '../store/dialog';

const queryKey = ['locationPermission'];

/** Shows the system's question, unless it has been answered for good. */
export async function askForLocation(): Promise<LocationPermission> {
  const permission = await askPermission().catch((): LocationPermission => 'blocked');
  queryClient.setQueryData(queryKey, permission);
  return permission;
}

async function showSettings(): Promise<void> {
  if (await openLocationSettings()) return;
  await confirm({
    icon: 'location-outline',
    title: t('profile.place.browserTitle'),
    message: t('profile.place.browserBody'),
    confirmLabel: t('common.done'),
    cancelLabel: null,
  });
}

interface PermissionState {
  /** Undefined until it is known. */
  granted: boolean | undefined;
  blocked: boolean;
  /** Asks, or leads to the settings where asking is no longer possible. */
  allow: () => void;
}

export function useLocationPermission(): PermissionState {
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => readPermission().catch((): LocationPermission => 'askable'),
    // It is changed outside the app, so it is read again on every return.
    staleTime: 0,
    networkMode: 'always',
  });
  const blocked = permission === 'blocked';
  return {
    granted: permission && permission === 'granted',
    blocked,
    allow: () => void (blocked ? showSettings() : askForLocation()),
  };
}
