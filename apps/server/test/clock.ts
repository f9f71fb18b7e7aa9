/** A clock that a test moves. It stands still unless `ticking`, so deadlines can be hit exactly. */
export function createTestClock({ ticking }: { ticking: boolean }) {
  const realTime = () => (ticking ? Date.now() : 0);
  let offset = 0;
  const clock = {
    now: () => new Date(realTime() + offset),
    set(time: Date | string | number) {
      offset = new Date(time).getTime() - realTime();
    },
    advance(ms: number) {
      offset += ms;
    },
    reset: () => clock.set(ticking ? Date.now() : '2027-01-15T12:00:00Z'),
  };
  clock.reset();
  return clock;
}
