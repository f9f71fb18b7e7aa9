import { millisecondsInMinute } from 'date-fns/constants';

/** The server's one source of time. SQL's now() is never used, so tests can move this instead. */
export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date(Date.now()) };

/** How far apart the clocks of one deployment's servers may be. */
const SKEW_MS = millisecondsInMinute;

/**
 * The latest that a period of this length can end, if it has begun. A later end was worked out
 * while a clock was fast, and waiting for it could take as long as that clock was wrong.
 */
export function latestCredibleEnd(now: Date, lengthMs: number): Date {
  return new Date(now.getTime() + lengthMs + SKEW_MS);
}
