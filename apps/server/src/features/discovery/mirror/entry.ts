/** A member on the way from the database into memory, and from there onto a page. */
import type { Identity } from '@td/core/rules/identity';
import type { Cell } from '@td/core/rules/place';
import type { CardRow } from '../../members/cards';
import type { Discoverable } from '../../members/visibility';
import { idOf, keyOf, type Key } from './keys';
import type { Rank } from './order';

export interface Entry extends Cell, Discoverable<Key> {
  identityBit: number;
  completeness: number;
  /** In days from 1970. */
  born: number;
  /** In milliseconds, and 0 for never. */
  lastActiveAt: number;
  /** The card's texts, one on each line. A member's own words for it never hold a line break. */
  card: string;
}

/** A row of the view `member_entries`. */
export type EntryRow = Omit<Entry, 'key'> & { memberId: string };

export type Found = CardRow & Rank & Discoverable<Key>;

/** Field by field, since the driver's row objects are slow to extend and to read. */
export function entryOf(row: EntryRow): Entry {
  return {
    key: keyOf(row.memberId),
    card: row.card,
    identityBit: row.identityBit,
    interestMask: row.interestMask,
    born: row.born,
    latCell: row.latCell,
    lngCell: row.lngCell,
    completeness: row.completeness,
    privateUntil: row.privateUntil,
    lastActiveAt: row.lastActiveAt,
  };
}

/** Gives one line after another, in under half the time of `split`. */
function linesOf(text: string): () => string {
  let end = -1;
  return () => text.slice(end + 1, (end = text.indexOf('\n', end + 1)));
}

export function foundFrom(entry: Entry, km: number): Found {
  const { key, completeness, latCell, lngCell, interestMask, privateUntil } = entry;
  const nextLine = linesOf(entry.card);
  return {
    birthdate: nextLine(),
    genderIdentity: nextLine() as Identity,
    cardPhotoKey: nextLine() || null,
    displayName: nextLine(),
    identityLabel: nextLine() || null,
    pronouns: nextLine() || null,
    memberId: idOf(key),
    lastActiveAt: new Date(entry.lastActiveAt),
    key,
    km,
    completeness,
    latCell,
    lngCell,
    interestMask,
    privateUntil,
  };
}
