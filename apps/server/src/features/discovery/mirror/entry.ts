/** A member on the way from the database into memory, and from there onto a page. */
import type { CalendarDate } from '@td/core/rules/age';
import type { Identity } from '@td/core/rules/identity';
import type { Cell } from '@td/core/rules/place';
import type { CardRow } from '../../members/cards';
import { idOf, keyOf, type Key } from './keys';
import { kmOf, type Rank, type Tier } from './order';

/** Times are in milliseconds, and 0 where there is none. */
export interface Entry extends Cell {
  key: Key;
  identityBit: number;
  interestMask: number;
  completeness: number;
  /** In days from 1970. */
  born: number;
  privateUntil: number;
  lastActiveAt: number;
  /** A `PackedCard` as JSON: one string takes far less memory than an object. */
  card: string;
}

/** A row of the view `member_entries`. */
export type EntryRow = Omit<Entry, 'key'> & { memberId: string };

/** An entry that a search has reached. */
export interface Match {
  tier: Tier;
  entry: Entry;
}

export type Found = CardRow & Rank;

type PackedCard = [
  displayName: string,
  birthdate: CalendarDate,
  genderIdentity: Identity,
  identityLabel: string | null,
  pronouns: string | null,
  cardPhotoKey: string | null,
];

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

export function foundFrom({ tier, entry }: Match): Found {
  const { key, completeness, latCell, lngCell, lastActiveAt, card } = entry;
  const [displayName, birthdate, genderIdentity, identityLabel, pronouns, cardPhotoKey] =
    JSON.parse(card) as PackedCard;
  return {
    memberId: idOf(key),
    km: kmOf(tier),
    completeness,
    displayName,
    birthdate,
    genderIdentity,
    identityLabel,
    pronouns,
    cardPhotoKey,
    latCell,
    lngCell,
    lastActiveAt: new Date(lastActiveAt),
  };
}
