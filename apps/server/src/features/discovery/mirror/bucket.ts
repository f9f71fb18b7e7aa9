import { IDENTITIES } from '@td/core/rules/identity';
import { distanceKm } from '@td/core/rules/place';
import { ByteList } from './byte-list';
import type { Entry } from './entry';
import { compareKeys, isKeyAt, readKey, writeKey, type Key } from './keys';
import { tierOf } from './order';
import type { Admits, Scope } from './scope';

const OFFSET = {
  born: 0,
  interestMask: 4,
  identityBit: 6,
  lastActiveAt: 8,
  privateUntil: 16,
  key: 24,
  latCell: 40,
  lngCell: 42,
  cardStart: 44,
  cardLength: 48,
  completeness: 52,
};
const ROW_BYTES = 53;

export const BUCKET_SIZE = 256;

/** Takes a member in scope: their index here, and their tier with their key's start as its fraction. */
type Collect = (index: number, priority: number) => void;

const runOf = (identityBit: number): number => 31 - Math.clz32(identityBit);

/**
 * Neighbouring members, packed outside the JavaScript heap. Each identity's rows lie in one run, so
 * a scan reads only those that it was asked for.
 */
export class Bucket {
  private readonly rows = new ByteList();
  private readonly cards = new ByteList();
  private readonly runBytes = IDENTITIES.map(() => 0);
  /** Rises with each change, which outdates what a scan has met. */
  version = 0;

  get size(): number {
    return this.rows.length / ROW_BYTES;
  }

  add(entry: Entry): void {
    this.version++;
    const cardStart = this.cards.length;
    const cardLength = Buffer.byteLength(entry.card);
    this.cards.open(cardStart, cardLength);
    this.cards.bytes.write(entry.card, cardStart);

    const row = this.resizeRun(entry.identityBit, ROW_BYTES) - ROW_BYTES;
    this.rows.open(row, ROW_BYTES);
    const { view } = this.rows;
    writeKey(view, row + OFFSET.key, entry.key);
    view.setUint16(row + OFFSET.identityBit, entry.identityBit);
    view.setUint16(row + OFFSET.interestMask, entry.interestMask);
    view.setInt32(row + OFFSET.born, entry.born);
    view.setInt16(row + OFFSET.latCell, entry.latCell);
    view.setInt16(row + OFFSET.lngCell, entry.lngCell);
    view.setUint8(row + OFFSET.completeness, entry.completeness);
    view.setFloat64(row + OFFSET.privateUntil, entry.privateUntil);
    view.setFloat64(row + OFFSET.lastActiveAt, entry.lastActiveAt);
    view.setInt32(row + OFFSET.cardStart, cardStart);
    view.setInt32(row + OFFSET.cardLength, cardLength);
  }

  remove(key: Key): void {
    const { view } = this.rows;
    const row = this.rowOf(key);
    if (row === undefined) return;

    this.version++;
    const cardStart = view.getInt32(row + OFFSET.cardStart);
    const cardLength = view.getInt32(row + OFFSET.cardLength);
    this.resizeRun(view.getUint16(row + OFFSET.identityBit), -ROW_BYTES);
    this.rows.cut(row, ROW_BYTES);
    this.cards.cut(cardStart, cardLength);
    for (let at = OFFSET.cardStart; at < this.rows.length; at += ROW_BYTES) {
      if (view.getInt32(at) > cardStart) view.setInt32(at, view.getInt32(at) - cardLength);
    }
  }

  /** Keeps the later time, since the log does not give them in order. */
  markActive(key: Key, at: number): void {
    const { view } = this.rows;
    const row = this.rowOf(key);
    if (row === undefined || at <= view.getFloat64(row + OFFSET.lastActiveAt)) return;
    view.setFloat64(row + OFFSET.lastActiveAt, at);
    this.version++;
  }

  /**
   * Gives up its members one at a time. If a bucketful were alive at once, V8 might take entries
   * for long-lived, and put those of every later search in its old generation.
   */
  *retire(): Generator<Entry> {
    this.version++;
    for (let index = 0; index < this.size; index++) yield this.entryAt(index);
  }

  scan(scope: Scope, admits: Admits, collect: Collect): void {
    const { view } = this.rows;
    const { identityMask, bornAfter, bornBy, activeSince } = scope;
    let end = 0;
    for (let run = 0; run < this.runBytes.length; run++) {
      const start = end;
      end += this.runBytes[run] ?? 0;
      if ((identityMask & (1 << run)) === 0) continue;
      for (let row = start; row < end; row += ROW_BYTES) {
        const born = view.getInt32(row + OFFSET.born);
        const isActive = view.getFloat64(row + OFFSET.lastActiveAt) >= activeSince;
        if (isActive && born > bornAfter && born <= bornBy) this.offer(row, scope, admits, collect);
      }
    }
  }

  keyAt(index: number): Key {
    return readKey(this.rows.view, index * ROW_BYTES + OFFSET.key);
  }

  entryAt(index: number): Entry {
    const { view } = this.rows;
    const row = index * ROW_BYTES;
    const cardStart = view.getInt32(row + OFFSET.cardStart);
    const cardEnd = cardStart + view.getInt32(row + OFFSET.cardLength);
    return {
      key: this.keyAt(index),
      card: this.cards.bytes.toString(undefined, cardStart, cardEnd),
      identityBit: view.getUint16(row + OFFSET.identityBit),
      interestMask: view.getUint16(row + OFFSET.interestMask),
      born: view.getInt32(row + OFFSET.born),
      latCell: view.getInt16(row + OFFSET.latCell),
      lngCell: view.getInt16(row + OFFSET.lngCell),
      completeness: view.getUint8(row + OFFSET.completeness),
      privateUntil: view.getFloat64(row + OFFSET.privateUntil),
      lastActiveAt: view.getFloat64(row + OFFSET.lastActiveAt),
    };
  }

  private rowOf(key: Key): number | undefined {
    const { view, length } = this.rows;
    for (let row = 0; row < length; row += ROW_BYTES) {
      if (isKeyAt(view, row + OFFSET.key, key)) return row;
    }
    return undefined;
  }

  private offer(row: number, scope: Scope, admits: Admits, collect: Collect): void {
    const { view } = this.rows;
    const index = row / ROW_BYTES;
    const key = this.keyAt(index);
    const interestMask = view.getUint16(row + OFFSET.interestMask);
    const privateUntil = view.getFloat64(row + OFFSET.privateUntil);
    if (!admits({ key, interestMask, privateUntil })) return;

    const latCell = view.getInt16(row + OFFSET.latCell);
    const lngCell = view.getInt16(row + OFFSET.lngCell);
    const km = Math.floor(distanceKm(scope, { latCell, lngCell }));
    const tier = tierOf(km, view.getUint8(row + OFFSET.completeness));
    const { fromTier, afterKey } = scope;
    const wasShown =
      tier < fromTier || (tier === fromTier && afterKey && compareKeys(key, afterKey) <= 0);
    if (km < scope.km && !wasShown) collect(index, tier + (key[0] >>> 0) / 2 ** 32);
  }

  /** Returns where the run now ends. */
  private resizeRun(identityBit: number, bytes: number): number {
    const run = runOf(identityBit);
    this.runBytes[run] = (this.runBytes[run] ?? 0) + bytes;
    return this.runBytes.reduce((end, length, index) => (index <= run ? end + length : end));
  }
}
