import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import { defineStatement, type Placeholders } from '../../platform/database/statement';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import type { CardRow } from '../members/cards';
import { wholeKmFrom } from '../members/distance';
import { canDiscover } from '../members/visibility';
import { ringsAround, STRIP_SHIFT, type Rings } from './rings';
import type { Rank, Search } from './search';

export type NearbyRow = CardRow & Rank;
type Values = Search & Rings & { afterKm: number; afterCompleteness: number; afterId: string };
type $ = Placeholders<Values>;

const TYPES: Record<keyof Values, string> = {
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
  edges: 'integer[]',
  latReaches: 'integer[]',
  wests: 'integer[]',
  easts: 'integer[]',
  strips: 'smallint[]',
  turns: 'integer[]',
  afterKm: 'integer',
  afterCompleteness: 'smallint',
  afterId: 'uuid',
};

const MEMBER = {
  id: sql.ref('member.member_id'),
  interestMask: sql.ref('member.interest_mask'),
  privateUntil: sql.ref('member.private_until'),
};

function inRing($: $, table: string, condition: RawBuilder<unknown>): RawBuilder<unknown> {
  const south = sql`(${$.latCell} - ${$.latReaches}[ring])`;
  const north = sql`(${$.latCell} + ${$.latReaches}[ring])`;
  const stripAt = (lat: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`(${lat} >> ${sql.lit(STRIP_SHIFT)}) - ${$.strips}[1] + 1`;
  return sql`select boxed.* from unnest(${$.turns}) turn, lateral (
    select member_id, completeness, birthdate, ${wholeKmFrom($)} as km
    from ${sql.table(table)} member
    where identity_bit = any(${$.identityBits})
      and strip = any(${$.strips}[${stripAt(south)} : ${stripAt(north)}])
      and lng_cell between ${$.wests}[ring] + turn and ${$.easts}[ring] + turn
      and lat_cell between ${south} and ${north}
      and ${condition}
      and ${canDiscover({ id: $.viewerId, identityBit: $.viewerBit }, MEMBER, $.now)}
    offset 0
  ) boxed where km >= ${$.edges}[ring] and km < ${$.edges}[ring + 1]`;
}

function unswiped($: $): RawBuilder<unknown> {
  return inRing(
    $,
    'discoverable_members',
    sql`
    birthdate > ${$.bornAfter} and birthdate <= ${$.bornBy}
    and member_id not in (select to_user from swipes where in_force and from_user = ${$.viewerId})`,
  );
}

function online($: $): RawBuilder<unknown> {
  return inRing($, 'online_members', sql`last_active_at >= ${$.onlineSince}`);
}

function page($: $, members: RawBuilder<unknown>): RawBuilder<NearbyRow> {
  const size = sql.lit(PAGE_FETCH_SIZE);
  return sql`
    select page.member_id as "memberId", page.km, page.completeness, card.*,
      (select last_active_at from online_members where member_id = page.member_id) as "lastActiveAt"
    from (
      select nearest.* from generate_series(1, cardinality(${$.wests})) ring, lateral (
        ${members}
          and (km, ${$.afterCompleteness}, member_id) > (${$.afterKm}, completeness, ${$.afterId})
        order by km, completeness desc, member_id limit ${size}
      ) nearest limit ${size}
    ) page, lateral (
      select display_name as "displayName", birthdate, gender_identity as "genderIdentity",
        identity_label as "identityLabel", pronouns, lat_cell as "latCell", lng_cell as "lngCell",
        card_photo_key as "cardPhotoKey"
      from profiles where user_id = page.member_id offset 0
    ) card`;
}

const unswipedPage = defineStatement<Values, NearbyRow>(TYPES, ($) => page($, unswiped($)));
const onlinePage = defineStatement<Values, NearbyRow>(TYPES, ($) => page($, online($)));

const START: Rank = { km: 0, completeness: 101, memberId: '00000000-0000-0000-0000-000000000000' };

function valuesOf(search: Search, after: Rank = START): Values {
  return {
    ...search,
    ...ringsAround(search, after.km, search.km),
    afterKm: after.km,
    afterCompleteness: after.completeness,
    afterId: after.memberId,
  };
}

export function findUnswiped(db: Database, search: Search, after?: Rank): Promise<NearbyRow[]> {
  return unswipedPage(db, valuesOf(search, after));
}

export function findOnline(db: Database, search: Search, after?: Rank): Promise<NearbyRow[]> {
  return onlinePage(db, valuesOf(search, after));
}

const countStatement = defineStatement<Values & { atMost: number }, { count: number }>(
  { ...TYPES, atMost: 'integer' },
  ($) => sql`select count(*) from (
    select from generate_series(1, cardinality(${$.wests})) ring, lateral (${unswiped($)} offset 0) found
    limit ${$.atMost}
  ) counted`,
);

export async function countUnswiped(db: Database, search: Search, atMost: number): Promise<number> {
  const [row] = await countStatement(db, { ...valuesOf(search), atMost });
  return row?.count ?? 0;
}

const nearestStatement = defineStatement<Values, { km: number }>(
  TYPES,
  ($) => sql`select km from generate_series(1, cardinality(${$.wests})) ring,
    lateral (${unswiped($)} order by km limit 1) nearest limit 1`,
);

export async function findNearestKm(
  db: Database,
  search: Search,
  fromKm: number,
): Promise<number | undefined> {
  const [row] = await nearestStatement(db, valuesOf(search, { ...START, km: fromKm }));
  return row?.km;
}

interface Neighbours {
  older: string | null;
  younger: string | null;
}

const neighboursStatement = defineStatement<
  Values & { ownAfter: string; ownBy: string },
  Neighbours
>(
  { ...TYPES, ownAfter: 'date', ownBy: 'date' },
  ($) => sql`select max(birthdate) filter (where birthdate <= ${$.ownAfter}) as older,
      min(birthdate) filter (where birthdate > ${$.ownBy}) as younger
    from generate_series(1, cardinality(${$.wests})) ring, lateral (${unswiped($)} offset 0) found`,
);

export async function findAgeNeighbours(
  db: Database,
  wider: Search,
  own: Search,
): Promise<Neighbours | undefined> {
  const [row] = await neighboursStatement(db, {
    ...valuesOf(wider),
    ownAfter: own.bornAfter,
    ownBy: own.bornBy,
  });
  return row;
}
