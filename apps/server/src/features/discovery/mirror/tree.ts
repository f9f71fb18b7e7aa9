import { Bucket } from './bucket';
import type { Entry, Match } from './entry';
import type { Key } from './keys';
import { nearestIn, type Admits } from './nearest';
import { Region } from './region';
import type { Scope } from './scope';

export const BUCKET_SIZE = 256;
/** One level for each bit of a latitude and a longitude. A region this deep is a single cell. */
const CELL_DEPTH = 32;

/**
 * Levels take turns to halve latitude and longitude, from the highest bit down. All who chose the
 * same town share a cell, which is halved further by the bits of their keys.
 */
function halfOf({ latCell, lngCell, key }: Entry, depth: number): 0 | 1 {
  const bits =
    depth < CELL_DEPTH
      ? (depth % 2 === 0 ? latCell : lngCell) >> ((CELL_DEPTH - 1 - depth) >> 1)
      : key.charCodeAt((depth - CELL_DEPTH) >> 4) >> (depth % 16);
  return bits & 1 ? 1 : 0;
}

/** Members by place. A region is halved when it gets crowded, so a city is as quick as a village. */
export class MemberTree {
  private readonly world = new Region();
  private readonly bucketOf = new Map<Key, Bucket>();

  /** The member must not be in the tree already. */
  add(entry: Entry): void {
    this.addBelow(this.world, 0, entry);
  }

  remove(key: Key): void {
    this.bucketOf.get(key)?.remove(key);
    this.bucketOf.delete(key);
  }

  nearest(scope: Scope, count: number, admits: Admits): Match[] {
    return nearestIn(this.world, scope, count, admits);
  }

  private addBelow(region: Region, depth: number, entry: Entry): void {
    region.stretchOver(entry);
    const { content } = region;
    if (!(content instanceof Bucket)) {
      this.addBelow(content[halfOf(entry, depth)], depth + 1, entry);
    } else if (content.size < BUCKET_SIZE) {
      content.add(entry);
      this.bucketOf.set(entry.key, content);
    } else {
      region.content = [new Region(), new Region()];
      for (const moved of [...content.entries(), entry]) this.addBelow(region, depth, moved);
    }
  }
}
