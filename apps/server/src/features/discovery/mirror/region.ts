import { greatestDistanceKm, leastDistanceKm } from '@td/core/rules/place';
import { Bucket } from './bucket';
import type { Entry } from './entry';
import { kmOf } from './order';
import type { Scope } from './scope';

/** Past any cell or birthday. Infinity would make V8 keep every bound in an object of its own. */
const FAR = 2 ** 29;

/** A part of the world. Its bounds take in every member that it has ever held, and never shrink. */
export class Region {
  content: Bucket | [Region, Region] = new Bucket();
  south = FAR;
  north = -FAR;
  west = FAR;
  east = -FAR;
  private firstBorn = FAR;
  private lastBorn = -FAR;

  stretchOver({ latCell, lngCell, born }: Entry): void {
    this.south = Math.min(this.south, latCell);
    this.north = Math.max(this.north, latCell);
    this.west = Math.min(this.west, lngCell);
    this.east = Math.max(this.east, lngCell);
    this.firstBorn = Math.min(this.firstBorn, born);
    this.lastBorn = Math.max(this.lastBorn, born);
  }

  /** The whole kilometres under which it holds nobody in scope. */
  leastKm(scope: Scope): number {
    if (this.lastBorn <= scope.bornAfter || this.firstBorn > scope.bornBy) return Infinity;
    const fromKm = kmOf(scope.fromTier);
    if (fromKm > 0 && greatestDistanceKm(scope, this) < fromKm) return Infinity;
    return Math.floor(leastDistanceKm(scope, this));
  }
}
