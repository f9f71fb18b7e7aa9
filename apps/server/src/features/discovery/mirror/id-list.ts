import { sql, type RawBuilder } from 'kysely';
import { KeyMap } from './key-map';
import { KEY_BYTES, readKey, type Key } from './keys';

/** PostgreSQL's binary form of an array of ids, in base 64. It is far quicker than their text. */
export type IdList = string;

/** An empty array has a shorter header, and nothing after it. */
const HEADER_BYTES = 20;
const LENGTH_BYTES = 4;
const ITEM_BYTES = LENGTH_BYTES + KEY_BYTES;

/** The query must give no null. */
export function idListOf(query: RawBuilder<unknown>): RawBuilder<IdList> {
  return sql`encode(array_send(array(${query})), 'base64')`;
}

function keysIn(lists: IdList[]): KeyMap {
  const arrays = lists.map((ids) => Buffer.from(ids, 'base64'));
  const keys = new KeyMap(arrays.reduce((bytes, { length }) => bytes + length, 0) / ITEM_BYTES);
  for (const { buffer, byteOffset, length } of arrays) {
    const view = new DataView(buffer, byteOffset, length);
    for (let item = HEADER_BYTES; item < length; item += ITEM_BYTES) {
      keys.set(readKey(view, item + LENGTH_BYTES));
    }
  }
  return keys;
}

/** Reads its lists when first asked, since many searches meet no private member, or nobody. */
export class IdSet {
  private keys: KeyMap | undefined;

  constructor(private readonly lists: IdList[]) {}

  has(key: Key): boolean {
    return (this.keys ??= keysIn(this.lists)).has(key);
  }
}
