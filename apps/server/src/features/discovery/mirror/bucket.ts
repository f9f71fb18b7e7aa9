import { distanceKm } from '@td/core/rules/place';
import type { Entry } from './entry';
import type { Key } from './keys';
import { tierOf, type Tier } from './order';
import type { Scope } from './scope';

const OFFSET = {
  identityBit: 0,
  interestMask: 2,
  born: 4,
  latCell: 8,
  lngCell: 10,
  completeness: 12,
  privateUntil: 16,
  lastActiveAt: 24,
};
const ROW_BYTES = 32;
const GROWTH = { factor: 1.25, rows: 16 };

/** Neighbouring members, with their numbers side by side, so that a scan follows no pointer. */
export class Bucket {
  private readonly keys: Key[] = [];
  private readonly cards: string[] = [];
  private rows = new DataView(new ArrayBuffer(0));

  get size(): number {
    return this.keys.length;
  }

  add(entry: Entry): void {
    if (this.size * ROW_BYTES === this.rows.byteLength) {
      const grown = new Uint8Array(Math.ceil(GROWTH.factor * this.size + GROWTH.rows) * ROW_BYTES);
      grown.set(new Uint8Array(this.rows.buffer));
      this.rows = new DataView(grown.buffer);
    }
    this.write(this.size, entry);
  }

  remove(key: Key): void {
    this.write(this.keys.indexOf(key), this.read(this.size - 1));
    this.keys.pop();
    this.cards.pop();
  }

  entries(): Entry[] {
    return this.keys.map((_, index) => this.read(index));
  }

  /** Reports the members who fit the scope, with all of its first tier. */
  scan(scope: Scope, onFit: (index: number, tier: Tier) => void): void {
    const { rows, size } = this;
    const { identityMask, interestBit, bornAfter, bornBy, activeSince } = scope;
    for (let index = 0; index < size; index++) {
      const row = index * ROW_BYTES;
      const fits =
        (rows.getUint16(row + OFFSET.identityBit) & identityMask) !== 0 &&
        rows.getFloat64(row + OFFSET.lastActiveAt) >= activeSince &&
        rows.getInt32(row + OFFSET.born) > bornAfter &&
        rows.getInt32(row + OFFSET.born) <= bornBy &&
        (rows.getUint16(row + OFFSET.interestMask) & interestBit) !== 0;
      if (!fits) continue;

      const latCell = rows.getInt16(row + OFFSET.latCell);
      const lngCell = rows.getInt16(row + OFFSET.lngCell);
      const km = Math.floor(distanceKm(scope, { latCell, lngCell }));
      const tier = tierOf(km, rows.getUint8(row + OFFSET.completeness));
      if (km < scope.km && tier >= scope.fromTier) onFit(index, tier);
    }
  }

  read(index: number): Entry {
    const { rows } = this;
    const row = index * ROW_BYTES;
    return {
      key: this.keys[index] ?? '',
      card: this.cards[index] ?? '',
      identityBit: rows.getUint16(row + OFFSET.identityBit),
      interestMask: rows.getUint16(row + OFFSET.interestMask),
      born: rows.getInt32(row + OFFSET.born),
      latCell: rows.getInt16(row + OFFSET.latCell),
      lngCell: rows.getInt16(row + OFFSET.lngCell),
      completeness: rows.getUint8(row + OFFSET.completeness),
      privateUntil: rows.getFloat64(row + OFFSET.privateUntil),
      lastActiveAt: rows.getFloat64(row + OFFSET.lastActiveAt),
    };
  }

  private write(index: number, entry: Entry): void {
    const { rows } = this;
    const row = index * ROW_BYTES;
    this.keys[index] = entry.key;
    this.cards[index] = entry.card;
    rows.setUint16(row + OFFSET.identityBit, entry.identityBit);
    rows.setUint16(row + OFFSET.interestMask, entry.interestMask);
    rows.setInt32(row + OFFSET.born, entry.born);
    rows.setInt16(row + OFFSET.latCell, entry.latCell);
    rows.setInt16(row + OFFSET.lngCell, entry.lngCell);
    rows.setUint8(row + OFFSET.completeness, entry.completeness);
    rows.setFloat64(row + OFFSET.privateUntil, entry.privateUntil);
    rows.setFloat64(row + OFFSET.lastActiveAt, entry.lastActiveAt);
  }
}
