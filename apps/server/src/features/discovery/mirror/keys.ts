/**
 * A member's id as eight UTF-16 units. It sorts as the id does, takes less memory than 36
 * characters, and is far quicker to make from the database's bytes.
 */
export type Key = string;

const UNITS = 8;
const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

const textOf = (bytes: Buffer): string => bytes.swap16().toString('utf16le');

export function keyOf(id: string): Key {
  return textOf(Buffer.from(id.replaceAll('-', ''), 'hex'));
}

/** The keys of ids whose bytes are laid end to end. */
export function keysIn(ids: Uint8Array | null): Set<Key> {
  const keys = new Set<Key>();
  const text = ids ? textOf(Buffer.from(ids)) : '';
  for (let at = 0; at < text.length; at += UNITS) keys.add(text.slice(at, at + UNITS));
  return keys;
}

const hex = (key: Key, at: number): string =>
  `${HEX[key.charCodeAt(at) >> 8] ?? ''}${HEX[key.charCodeAt(at) & 255] ?? ''}`;

export function idOf(key: Key): string {
  const start = `${hex(key, 0)}${hex(key, 1)}-${hex(key, 2)}-${hex(key, 3)}`;
  return `${start}-${hex(key, 4)}-${hex(key, 5)}${hex(key, 6)}${hex(key, 7)}`;
}

/** The `<` operator is many times slower on text that is not Latin-1. */
export function compareKeys(one: Key, other: Key): number {
  let at = 0;
  while (at < UNITS - 1 && one.charCodeAt(at) === other.charCodeAt(at)) at++;
  return one.charCodeAt(at) - other.charCodeAt(at);
}
