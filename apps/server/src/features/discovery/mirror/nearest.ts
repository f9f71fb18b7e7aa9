import FlatQueue from 'flatqueue';
import { Bucket } from './bucket';
import type { Entry, Match } from './entry';
import { compareKeys } from './keys';
import { firstTierAt } from './order';
import { Region } from './region';
import type { Scope } from './scope';

/** Has the last word. It is asked only about members in scope whose turn has come. */
export type Admits = (entry: Entry) => boolean;

/** Regions wait at the least tier that they could hold, and members at their own. */
type Queue = FlatQueue<Region | { bucket: Bucket; index: number }>;

function open({ content }: Region, scope: Scope, queue: Queue): void {
  if (content instanceof Bucket) {
    content.scan(scope, (index, tier) => queue.push({ bucket: content, index }, tier));
    return;
  }
  for (const half of content) {
    const km = half.leastKm(scope);
    if (km < scope.km) queue.push(half, firstTierAt(km));
  }
}

/** The first members in scope, in order. It opens only the regions that could hold one of them. */
export function nearestIn(world: Region, scope: Scope, count: number, admits: Admits): Match[] {
  const { fromTier, afterKey } = scope;
  const queue: Queue = new FlatQueue();
  const matches: Match[] = [];
  open(world, scope, queue);

  // The queue does not order a tier by id, so the last tier is taken whole.
  let lastTier = Infinity;
  for (;;) {
    const tier = queue.peekValue() ?? Infinity;
    const next = queue.pop();
    if (!next || tier > lastTier) break;
    if (next instanceof Region) {
      open(next, scope, queue);
      continue;
    }
    const entry = next.bucket.read(next.index);
    const wasShown = tier === fromTier && afterKey && compareKeys(entry.key, afterKey) <= 0;
    if (!wasShown && admits(entry) && matches.push({ tier, entry }) === count) lastTier = tier;
  }
  return matches
    .sort((one, other) => one.tier - other.tier || compareKeys(one.entry.key, other.entry.key))
    .slice(0, count);
}
