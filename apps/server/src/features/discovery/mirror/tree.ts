import type { Cell } from '@td/core/rules/place';
import { Bucket, BUCKET_SIZE } from './bucket';
import type { Entry } from './entry';
import { KeyMap } from './key-map';
import type { Key } from './keys';
import { Region } from './region';
import type { Scope } from './scope';
import { Walk } from './walk';

/** One level for each bit of a latitude and a longitude. A region this deep is a single cell. */
const CELL_DEPTH = 32;

/**
 * Levels take turns to halve latitude and longitude, from the highest bit down. All who chose the
 * same town share a cell, which is halved further by the bits of their keys.
 */
function halfOf({ latCell, lngCell }: Cell, key: Key, depth: number): 0 | 1 {
  const bits =
    depth < CELL_DEPTH
      ? (depth % 2 === 0 ? latCell : lngCell) >> ((CELL_DEPTH - 1 - depth) >> 1)
      : (key[(depth - CELL_DEPTH) >> 5] ?? 0) >> (depth % 32);
  return bits & 1 ? 1 : 0;
}

function addBelow(region: Region, depth: number, entry: Entry): void {
  region.stretchOver(entry);
  const { content } = region;
  if (!(content instanceof Bucket)) {
    addBelow(content[halfOf(entry, entry.key, depth)], depth + 1, entry);
  } else if (content.size < BUCKET_SIZE) {
    content.add(entry);
  } else {
    region.content = [new Region(), new Region()];
    for (const moved of content.retire()) addBelow(region, depth, moved);
    addBelow(region, depth, entry);
  }
}

/** A cell as one number. The bit between its two parts is set, so that it is never 0. */
const packed = ({ latCell, lngCell }: Cell): number =>
  (latCell << 17) | 0x10000 | (lngCell & 0xffff);
const unpacked = (bits: number): Cell => ({ latCell: bits >> 17, lngCell: (bits << 16) >> 16 });

/** Members by place. A region is halved when it gets crowded, so a city is as quick as a village. */
export class MemberTree {
  private readonly world = new Region();
  private readonly cells = new KeyMap();

  /** The member must not be in the tree already. */
  add(entry: Entry): void {
    this.cells.set(entry.key, packed(entry));
    addBelow(this.world, 0, entry);
  }

  remove(key: Key): void {
    this.bucketOf(key)?.remove(key);
    this.cells.delete(key);
  }

  markActive(key: Key, at: number): void {
    this.bucketOf(key)?.markActive(key, at);
  }

  walk(scope: Scope): Walk {
    return new Walk(this.world, scope);
  }

  private bucketOf(key: Key): Bucket | undefined {
    const cell = this.cells.get(key);
    if (cell === undefined) return undefined;
    let { content } = this.world;
    for (let depth = 0; !(content instanceof Bucket); depth++) {
      ({ content } = content[halfOf(unpacked(cell), key, depth)]);
    }
    return content;
  }
}
