import { randomUUID } from 'expo-crypto';
import { REMINDER, type PushMessage, type PushService } from './service';

/** Needs no system service, and so works only while the app runs. `emit` plays a notification. */
export function createLocalPush(): PushService & { emit: (message: PushMessage) => void } {
  const handlers = new Set<(message: PushMessage) => void>();
  const emit = (message: PushMessage): void => handlers.forEach((handler) => handler(message));
  let reminder: ReturnType<typeof setTimeout> | undefined;

  return {
    emit,
    register: () => Promise.resolve({ token: `local:${randomUUID()}`, platform: 'web' }),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    remind(inMs) {
      clearTimeout(reminder);
      reminder = setTimeout(() => emit(REMINDER), inMs);
      return Promise.resolve(true);
    },
    setBadge: () => Promise.resolve(),
    clear() {
      clearTimeout(reminder);
      return Promise.resolve();
    },
  };
}
