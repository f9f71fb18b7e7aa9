import { randomInt } from 'node:crypto';

/** A member's id as four 32-bit numbers, which are far quicker to store and look up than its text. */
export type Key = readonly [number, number, number, number];

export const KEY_BYTES = 16;

export function readKey(view: DataView, at: number): Key {
  return [view.getInt32(at), view.getInt32(at + 4), view.getInt32(at + 8), view.getInt32(at + 12)];
}

export function writeKey(view: DataView, at: number, key: Key): void {
  view.setInt32(at, key[0]);
  view.setInt32(at + 4, key[1]);
  view.setInt32(at + 8, key[2]);
  view.setInt32(at + 12, key[3]);
}

const gap = (one: number, other: number): number => (one >>> 0) - (other >>> 0);

/** Sorts keys as their ids sort. */
export function compareKeys(a: Key, b: Key): number {
  return gap(a[0], b[0]) || gap(a[1], b[1]) || gap(a[2], b[2]) || gap(a[3], b[3]);
}

export function isKeyAt(view: DataView, at: number, key: Key): boolean {
  return view.getInt32(at) === key[0] && compareKeys(readKey(view, at), key) === 0;
}

/** A member can block any id, and must not be able to choose ids that share a hash. */
const HASH_SEED = randomInt(2 ** 31);

function mix(hash: number, word: number): number {
  const stirred = Math.imul(hash ^ word ^ ((hash ^ word) >>> 16), 0x85ebca6b);
  const again = Math.imul(stirred ^ (stirred >>> 13), HASH_SEED | 1);
  return again ^ (again >>> 16);
}

export function hashOf(key: Key): number {
  return mix(mix(mix(mix(HASH_SEED, key[0]), key[1]), key[2]), key[3]);
}

const wordOf = (hex: string): number => parseInt(hex, 16) | 0;

export function keyOf(id: string): Key {
  return [
    wordOf(id.slice(0, 8)),
    wordOf(id.slice(9, 13) + id.slice(14, 18)),
    wordOf(id.slice(19, 23) + id.slice(24, 28)),
    wordOf(id.slice(28)),
  ];
}

const HEX_DIGITS = Buffer.from('0123456789abcdef');
const idCodes = [...Buffer.from('00000000-0000-0000-0000-000000000000')];
const DIGIT_PLACES = [...idCodes.keys()].filter((place) => idCodes[place] === HEX_DIGITS[0]);

export function idOf(key: Key): string {
  DIGIT_PLACES.forEach((place, digit) => {
    const word = key[digit >> 3] ?? 0;
    idCodes[place] = HEX_DIGITS[(word << (4 * digit)) >>> 28] ?? 0;
  });
  return String.fromCharCode(...idCodes);
}
