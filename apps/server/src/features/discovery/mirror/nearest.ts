import FlatQueue from 'flatqueue';
import { Bucket, type Candidate } from './bucket';
import { foundFrom, type Found } from './entry';
import { compareKeys } from './keys';
import { firstTierAt, kmOf } from './order';
import { Region } from './region';
import type { Admits, Scope } from './scope';

/** Regions wait at the least tier that they could hold, and members at their own. */
type Queue = FlatQueue<Region | Candidate>;

function open({ content }: Region, scope: Scope, admits: Admits, queue: Queue): void {
  if (content instanceof Bucket) {
    content.scan(scope, admits, (candidate) => queue.push(candidate, candidate.tier));
    return;
  }
  for (const half of content) {
    const km = half.leastKm(scope);
    if (km < scope.km) queue.push(half, firstTierAt(km));
  }
}

/** The first members in scope, in order. It opens only the regions that could hold one of them. */
export function nearestIn(world: Region, scope: Scope, count: number, admits: Admits): Found[] {
  const queue: Queue = new FlatQueue();
  const reached: Candidate[] = [];
  open(world, scope, admits, queue);

  // The queue does not order a tier by id, so the last tier is taken whole.
  let lastTier = Infinity;
  for (;;) {
    const tier = queue.peekValue() ?? Infinity;
    const next = queue.pop();
    if (!next || tier > lastTier) break;
    if (next instanceof Region) open(next, scope, admits, queue);
    else if (reached.push(next) === count) lastTier = tier;
  }
  return reached
    .sort((one, other) => one.tier - other.tier || compareKeys(one.key, other.key))
    .slice(0, count)
    .map(({ tier, bucket, row }) => foundFrom(bucket.read(row), kmOf(tier)));
}
