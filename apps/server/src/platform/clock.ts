/** The server's one source of time. SQL's now() is never used, so tests can move this instead. */
export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date(Date.now()) };
