import { hashOf, isKeyAt, KEY_BYTES, readKey, writeKey, type Key } from './keys';

/** A slot holds a key and then its value. */
const SLOT_BYTES = KEY_BYTES + 4;
/** Spare slots keep each run of taken ones short. */
const SLOTS_PER_KEY = 2;
const FREE = 0;

const valueAt = (slots: DataView, slot: number): number =>
  slots.getInt32(slot * SLOT_BYTES + KEY_BYTES);

/** A small one comes from Node's pool, which takes a fraction of the time of a new buffer. */
function freeSlots(count: number): DataView {
  const { buffer, byteOffset, length } = Buffer.allocUnsafe(count * SLOT_BYTES).fill(FREE);
  return new DataView(buffer, byteOffset, length);
}

/**
 * A hash table from keys to 32-bit numbers other than 0. A `Map` would need a string for each key,
 * which is slow to make, and for which the garbage collector keeps several times its size in reserve.
 */
export class KeyMap {
  private slotCount: number;
  private slots: DataView;
  private size = 0;

  constructor(expectedSize = 0) {
    this.slotCount = SLOTS_PER_KEY << (32 - Math.clz32(expectedSize));
    this.slots = freeSlots(this.slotCount);
  }

  has(key: Key): boolean {
    return this.get(key) !== undefined;
  }

  get(key: Key): number | undefined {
    const value = valueAt(this.slots, this.slotFor(key));
    return value === FREE ? undefined : value;
  }

  set(key: Key, value = 1): void {
    if (this.size * SLOTS_PER_KEY >= this.slotCount) this.grow();
    const slot = this.slotFor(key);
    if (valueAt(this.slots, slot) === FREE) this.size++;
    writeKey(this.slots, slot * SLOT_BYTES, key);
    this.slots.setInt32(slot * SLOT_BYTES + KEY_BYTES, value);
  }

  delete(key: Key): void {
    const { slots } = this;
    const first = this.slotFor(key);
    // A gap would hide the keys that were put after it, so each of those is put again.
    for (let slot = first; valueAt(slots, slot) !== FREE; slot = this.wrapped(slot + 1)) {
      const value = valueAt(slots, slot);
      slots.setInt32(slot * SLOT_BYTES + KEY_BYTES, FREE);
      this.size--;
      if (slot !== first) this.set(readKey(slots, slot * SLOT_BYTES), value);
    }
  }

  private grow(): void {
    const { slots, slotCount } = this;
    this.slotCount *= 2;
    this.slots = freeSlots(this.slotCount);
    this.size = 0;
    for (let slot = 0; slot < slotCount; slot++) {
      const value = valueAt(slots, slot);
      if (value !== FREE) this.set(readKey(slots, slot * SLOT_BYTES), value);
    }
  }

  /** The key's slot, or else the free one where it would go. */
  private slotFor(key: Key): number {
    const { slots } = this;
    let slot = this.wrapped(hashOf(key));
    while (valueAt(slots, slot) !== FREE && !isKeyAt(slots, slot * SLOT_BYTES, key)) {
      slot = this.wrapped(slot + 1);
    }
    return slot;
  }

  /** The number of slots is a power of two. */
  private wrapped(slot: number): number {
    return slot & (this.slotCount - 1);
  }
}
