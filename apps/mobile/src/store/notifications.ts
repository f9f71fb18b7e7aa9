import { pushApi } from '@td/core/api/push';
import { z } from 'zod';
import { create } from 'zustand';
import { call } from '../services/api/client';
import { push } from '../services/push/platform';
import { readStored, writeStored } from '../services/storage';
import { onSignOut, resetOnSignOut } from './session';

const KEY = 'notifications';

/** Off until the member asks for them on this phone: somebody else may see its screen. */
export const useNotifications = create(() => ({ enabled: false }));
resetOnSignOut(useNotifications);
onSignOut(() => push.clear());

function remember(enabled: boolean): Promise<void> {
  useNotifications.setState({ enabled });
  return writeStored(KEY, enabled);
}

/** False when the phone denies permission. */
export async function enableNotifications(): Promise<boolean> {
  const device = await push.register();
  if (device) await call(pushApi.register, { body: device });
  await remember(device !== undefined);
  return device !== undefined;
}

export async function disableNotifications(): Promise<void> {
  await call(pushApi.unregister);
  await remember(false);
}

/** Registers again at each start, since a phone may change its token or withdraw permission. */
export async function restoreNotifications(): Promise<void> {
  if (!(await readStored(KEY, z.boolean()))) return;
  useNotifications.setState({ enabled: true });
  // If this fails the last token stays in force, and the next start tries again.
  await enableNotifications().catch(() => undefined);
}
