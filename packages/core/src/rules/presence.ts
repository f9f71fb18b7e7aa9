import { millisecondsInMinute } from 'date-fns/constants';

export const ONLINE_WINDOW_MS = 5 * millisecondsInMinute;
export const HEARTBEAT_INTERVAL_MS = 2 * millisecondsInMinute;

/** A member who was active at or after this moment is online. */
export function onlineSince(now: Date): Date {
  return new Date(now.getTime() - ONLINE_WINDOW_MS);
}
