import FlatQueue from 'flatqueue';
import { Bucket } from './bucket';
import { CandidateQueue } from './candidate-queue';
import { foundFrom, type Found } from './entry';
import type { Region } from './region';
import type { Admits, Scope } from './scope';

/** The members in scope, in order. It opens only the regions that could hold the next of them. */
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

  /** A later call may admit fewer members, but no others. Once outdated, it gives nobody. */
  next(count: number, admits: Admits): Found[] {
    const found: Found[] = [];
    if (this.isOutdated()) return found;
    while (found.length < count) {
      const km = this.reachNextMember(admits);
      const entry = this.candidates.pop();
      if (!entry) break;
      if (admits(entry)) found.push(foundFrom(entry, km));
    }
    return found;
  }

  /** A bucket that it opened has changed. Until then it can miss only members added since it began. */
  isOutdated(): boolean {
    return this.candidates.isOutdated();
  }

  /** Returns how far away they are. */
  private reachNextMember(admits: Admits): number {
    const { regions, candidates } = this;
    for (;;) {
      const km = candidates.leastKm();
      const region = (regions.peekValue() ?? Infinity) <= km && regions.pop();
      if (!region) return km;
      this.open(region, admits);
    }
  }

  private open({ content }: Region, admits: Admits): void {
    const { scope } = this;
    if (content instanceof Bucket) {
      this.candidates.scan(content, scope, admits);
      return;
    }
    for (const half of content) {
      const km = half.leastKm(scope);
      if (km < scope.km) this.regions.push(half, km);
    }
  }
}
