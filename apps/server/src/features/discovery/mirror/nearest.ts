import FlatQueue from 'flatqueue';
import { Bucket } from './bucket';
import type { Entry } from './entry';
import { compareKeys } from './keys';
import { firstTierAt, type Tier } from './order';
import { Region } from './region';
import type { Scope } from './scope';

export interface Match {
  tier: Tier;
  entry: Entry;
}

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
export function nearestIn(world: Region, scope: Scope, count: number): Match[] {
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
    if (scope.admits(entry, tier) && matches.push({ tier, entry }) === count) lastTier = tier;
  }
  return matches
    .sort((one, other) => one.tier - other.tier || compareKeys(one.entry.key, other.entry.key))
    .slice(0, count);
}
