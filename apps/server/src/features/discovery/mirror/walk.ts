import FlatQueue from 'flatqueue';
import { Bucket, type Candidate } from './bucket';
import { CandidateQueue } from './candidate-queue';
import { foundFrom, type Found } from './entry';
import { kmOf } from './order';
import type { Region } from './region';
import type { Admits, Scope } from './scope';

/**
 * The members in scope, in order. It opens only the regions that could hold the next of them. If the
 * tree changes between two calls, it stays right about every member who did not change.
 */
export class Walk {
  /** By the least whole kilometres at which each could hold someone. */
  private readonly regions = new FlatQueue<Region>();
  private readonly candidates = new CandidateQueue();

  constructor(
    world: Region,
    readonly scope: Scope,
  ) {
    this.regions.push(world, 0);
  }

  /** A later call may admit fewer members than an earlier one, but no others. */
  next(count: number, admits: Admits): Found[] {
    const found: Found[] = [];
    while (found.length < count) {
      const candidate = this.nextCandidate(admits);
      if (!candidate) break;
      const entry = candidate.bucket.find(candidate);
      if (entry && admits(entry)) found.push(foundFrom(entry, kmOf(candidate.tier)));
    }
    return found;
  }

  private nextCandidate(admits: Admits): Candidate | undefined {
    const { regions, candidates } = this;
    for (;;) {
      const region = (regions.peekValue() ?? Infinity) <= candidates.leastKm() && regions.pop();
      if (!region) return candidates.pop();
      this.open(region, admits);
    }
  }

  private open({ content }: Region, admits: Admits): void {
    const { scope } = this;
    if (content instanceof Bucket) {
      content.scan(scope, admits, this.candidates);
      return;
    }
    for (const half of content) {
      const km = half.leastKm(scope);
      if (km < scope.km) this.regions.push(half, km);
    }
  }
}
