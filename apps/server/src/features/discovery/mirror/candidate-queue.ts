import FlatQueue from 'flatqueue';
import type { Candidate } from './bucket';
import { compareKeys } from './keys';
import { kmOf } from './order';

/** Gives candidates back in discovery's order. */
export class CandidateQueue {
  /** By tier, with the start of the key as its fraction: numbers compare far quicker than keys. */
  private readonly heap = new FlatQueue<Candidate>();

  push(candidate: Candidate): void {
    this.heap.push(candidate, candidate.tier + (candidate.key[0] >>> 0) / 2 ** 32);
  }

  leastKm(): number {
    return kmOf(this.heap.peekValue() ?? Infinity);
  }

  pop(): Candidate | undefined {
    const place = this.heap.peekValue();
    const first = this.heap.pop();
    // Ids are random, so it is rare that two of them start alike.
    const rival = first && place === this.heap.peekValue() && this.pop();
    if (!first || !rival) return first;
    const isAhead = compareKeys(first.key, rival.key) < 0;
    this.push(isAhead ? rival : first);
    return isAhead ? first : rival;
  }
}
