import FlatQueue from 'flatqueue';
import { BUCKET_SIZE, type Bucket } from './bucket';
import type { Entry } from './entry';
import { compareKeys, type Key } from './keys';
import { kmOf } from './order';
import type { Admits, Scope } from './scope';

/** A scan and an index in its bucket. It is a number, since most candidates are never read. */
type Candidate = number;

/** Gives back the members that its scans met, in discovery's order. */
export class CandidateQueue {
  /** By tier, with the start of the key as its fraction: numbers compare far quicker than keys. */
  private readonly heap = new FlatQueue<Candidate>();
  private readonly scans: { bucket: Bucket; version: number }[] = [];

  scan(bucket: Bucket, scope: Scope, admits: Admits): void {
    const first = this.scans.length * BUCKET_SIZE;
    this.scans.push({ bucket, version: bucket.version });
    bucket.scan(scope, admits, (index, priority) => this.heap.push(first + index, priority));
  }

  isOutdated(): boolean {
    return this.scans.some(({ bucket, version }) => bucket.version !== version);
  }

  leastKm(): number {
    return kmOf(this.heap.peekValue() ?? Infinity);
  }

  pop(): Entry | undefined {
    const first = this.takeFirst();
    return first === undefined ? undefined : this.bucketOf(first).entryAt(first % BUCKET_SIZE);
  }

  private takeFirst(): Candidate | undefined {
    const priority = this.heap.peekValue();
    const first = this.heap.pop();
    if (priority === undefined || first === undefined) return undefined;
    // Ids are random, so it is rare that two of them start alike.
    const rival = priority === this.heap.peekValue() ? this.takeFirst() : undefined;
    if (rival === undefined) return first;
    const isAhead = compareKeys(this.keyFor(first), this.keyFor(rival)) < 0;
    this.heap.push(isAhead ? rival : first, priority);
    return isAhead ? first : rival;
  }

  private keyFor(candidate: Candidate): Key {
    return this.bucketOf(candidate).keyAt(candidate % BUCKET_SIZE);
  }

  private bucketOf(candidate: Candidate): Bucket {
    const scan = this.scans[Math.floor(candidate / BUCKET_SIZE)];
    if (!scan) throw new RangeError('No scan met this candidate.');
    return scan.bucket;
  }
}
