/** The parts of a search's SQL that do not depend on how the nearest members are found. */
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Placeholders } from '../../platform/database/statement';
import type { CardRow } from '../members/cards';
import { canDiscover } from '../members/visibility';
import type { Rank, Search } from './search';

export type NearbyRow = CardRow & Rank;
export type List = 'members' | 'online';

/** A search, and the rank after which its page starts. */
export interface PageSearch extends Search {
  afterKm: number;
  afterCompleteness: number;
  afterId: string;
}

export const SEARCH_TYPES: Record<keyof PageSearch, string> = {
  viewerId: 'uuid',
  viewerBit: 'smallint',
  latCell: 'integer',
  lngCell: 'integer',
  km: 'integer',
  identityBits: 'smallint[]',
  bornAfter: 'date',
  bornBy: 'date',
  now: 'timestamptz',
  onlineSince: 'timestamptz',
  afterKm: 'integer',
  afterCompleteness: 'smallint',
  afterId: 'uuid',
};

const START: Rank = { km: 0, completeness: 101, memberId: '00000000-0000-0000-0000-000000000000' };

export function pageSearch(search: Search, after: Rank = START): PageSearch {
  const { km, completeness, memberId } = after;
  return { ...search, afterKm: km, afterCompleteness: completeness, afterId: memberId };
}

const MEMBER = {
  id: sql.ref('member.member_id'),
  interestMask: sql.ref('member.interest_mask'),
  privateUntil: sql.ref('member.private_until'),
};

/** Whether `member`, a row of the list's index, belongs in the list, distance aside. */
export function belongsIn(list: List, $: Placeholders<Search>): RawBuilder<SqlBool> {
  const listRule =
    list === 'online'
      ? sql`last_active_at >= ${$.onlineSince}`
      : sql`birthdate > ${$.bornAfter} and birthdate <= ${$.bornBy} and member_id not in (
          select to_user from swipes where in_force and from_user = ${$.viewerId}
        )`;
  return sql`identity_bit = any(${$.identityBits}) and ${listRule}
    and ${canDiscover({ id: $.viewerId, identityBit: $.viewerBit }, MEMBER, $.now)}`;
}

/** Completeness runs from high to low, so its two sides change places. */
export function ranksAfterCursor($: Placeholders<PageSearch>): RawBuilder<SqlBool> {
  return sql`(km, ${$.afterCompleteness}, member_id) > (${$.afterKm}, completeness, ${$.afterId})`;
}

/** Adds the card to each row of a page, and keeps the rows' order. */
export function withCards(page: RawBuilder<unknown>): RawBuilder<NearbyRow> {
  return sql`
    select page.member_id as "memberId", page.km, page.completeness, card.*,
      (select last_active_at from online_members where member_id = page.member_id) as "lastActiveAt"
    from (${page}) page, lateral (
      select display_name as "displayName", birthdate, gender_identity as "genderIdentity",
        identity_label as "identityLabel", pronouns, lat_cell as "latCell", lng_cell as "lngCell",
        card_photo_key as "cardPhotoKey"
      from profiles where user_id = page.member_id offset 0
    ) card`;
}
