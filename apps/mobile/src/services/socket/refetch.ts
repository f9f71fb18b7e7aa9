import { hashKey, type QueryKey } from '@tanstack/react-query';
import { queryClient } from '../queryClient';

const PAUSE_MS = 500;

/** The keys that were refetched a moment ago, and whether each has been asked for again since. */
const pausing = new Map<string, { isWanted: boolean }>();

function refetchNow(queryKey: QueryKey): void {
  // Invalidation joins a first load that is under way, whose answer may predate the change.
  for (const query of queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' })) {
    if (query.state.data !== undefined) continue;
    query.promise?.then(
      () => queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }),
      () => undefined,
    );
  }
  void queryClient.invalidateQueries({ queryKey });
}

/** Refetches after a change on the server: at once, but only twice a second in a burst. */
export function refetchChanged(queryKey: QueryKey): void {
  const hash = hashKey(queryKey);
  const paused = pausing.get(hash);
  if (paused) {
    paused.isWanted = true;
    return;
  }
  const pause = { isWanted: false };
  pausing.set(hash, pause);
  setTimeout(() => {
    pausing.delete(hash);
    if (pause.isWanted) refetchChanged(queryKey);
  }, PAUSE_MS);
  refetchNow(queryKey);
}
