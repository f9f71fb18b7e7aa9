let offsetMs = 0;

export function noteServerTime(epochMs: number): void {
  if (epochMs > 0) offsetMs = epochMs - Date.now();
}

/** The server's time. Countdowns and expiries use it, since a phone's clock may be wrong. */
export function serverNow(): Date {
  return new Date(Date.now() + offsetMs);
}
