/** A member on the way from the database into memory, and from there onto a page. */
import type { CalendarDate } from '@td/core/rules/age';
import type { Identity } from '@td/core/rules/identity';
import type { Cell } from '@td/core/rules/place';
import { sql, type RawBuilder } from 'kysely';
import type { CardRow } from '../../members/cards';
import { idOf, keyOf, type Key } from './keys';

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

export type EntryRow = Omit<Entry, 'key'> & { memberId: string };

type PackedCard = [
  displayName: string,
  birthdate: CalendarDate,
  genderIdentity: Identity,
  identityLabel: string | null,
  pronouns: string | null,
  cardPhotoKey: string | null,
];

const milliseconds = (column: string): RawBuilder<number> =>
  sql`coalesce(round(date_part('epoch', ${sql.ref(column)}) * 1000), 0)`;

/** Only text and numbers, so that a row reads the same whether or not it came as JSON. */
export function entryRowsIn(members: RawBuilder<unknown>): RawBuilder<EntryRow> {
  return sql`
    select member_id as "memberId", identity_bit as "identityBit", interest_mask as "interestMask",
      completeness, birthdate - date 'epoch' as born, lat_cell as "latCell", lng_cell as "lngCell",
      ${milliseconds('private_until')} as "privateUntil",
      ${milliseconds('last_active_at')} as "lastActiveAt",
      array_to_json(array[
        display_name, birthdate::text, gender_identity, identity_label, pronouns, card_photo_key::text
      ])::text as card
    from ${members}`;
}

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

export function cardRowOf({ key, latCell, lngCell, lastActiveAt, card }: Entry): CardRow {
  const [displayName, birthdate, genderIdentity, identityLabel, pronouns, cardPhotoKey] =
    JSON.parse(card) as PackedCard;
  return {
    memberId: idOf(key),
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
