import type { CalendarDate } from '@td/core/rules/age';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import {
  defineStatement,
  type Placeholders,
  type Statement,
} from '../../platform/database/statement';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import { wholeKmFrom } from '../members/distance';
import { ringsAround, STRIP_SHIFT, type Rings } from './rings';
import type { Rank, Search } from './search';
import {
  belongsIn,
  pageSearch,
  ranksAfterCursor,
  SEARCH_TYPES,
  withCards,
  type List,
  type NearbyRow,
  type PageSearch,
} from './search-terms';

type Values = PageSearch & Rings;
type Sql = RawBuilder<unknown>;

const TYPES: Record<keyof Values, string> = {
  ...SEARCH_TYPES,
  edges: 'integer[]',
  latReaches: 'integer[]',
  wests: 'integer[]',
  easts: 'integer[]',
  strips: 'smallint[]',
  turns: 'integer[]',
};

const INDEXES: Record<List, string> = { members: 'discoverable_members', online: 'online_members' };

function ringValues(search: Search, after?: Rank, fromKm = after?.km ?? 0): Values {
  return Object.assign(pageSearch(search, after), ringsAround(search, fromKm, search.km));
}

/**
 * The list's members, ring after ring, with `tail` ending the query of each ring. A lateral join is
 * a loop in the rings' order, so a limit on the result leaves the outer rings unread.
 */
function ringByRing(list: List, $: Placeholders<Values>, tail: Sql = sql`offset 0`): Sql {
  const south = sql`(${$.latCell} - ${$.latReaches}[ring])`;
  const north = sql`(${$.latCell} + ${$.latReaches}[ring])`;
  const stripAt = (lat: Sql): Sql => sql`(${lat} >> ${sql.lit(STRIP_SHIFT)}) - ${$.strips}[1] + 1`;
  // The inner "offset 0" has each distance worked out once, and only for rows that pass the rest.
  return sql`
    select found.* from generate_series(1, cardinality(${$.wests})) ring, lateral (
      select boxed.* from unnest(${$.turns}) turn, lateral (
        select member_id, completeness, birthdate, ${wholeKmFrom($)} as km
        from ${sql.table(INDEXES[list])} member
        where strip = any(${$.strips}[${stripAt(south)} : ${stripAt(north)}])
          and lng_cell between ${$.wests}[ring] + turn and ${$.easts}[ring] + turn
          and lat_cell between ${south} and ${north}
          and ${belongsIn(list, $)}
        offset 0
      ) boxed
      where km >= ${$.edges}[ring] and km < ${$.edges}[ring + 1] ${tail}
    ) found`;
}

function pageStatement(list: List): Statement<Values, NearbyRow> {
  const limit = sql`limit ${sql.lit(PAGE_FETCH_SIZE)}`;
  return defineStatement<Values, NearbyRow>(TYPES, ($) => {
    const inOrder = sql`and ${ranksAfterCursor($)} order by km, completeness desc, member_id ${limit}`;
    return withCards(sql`${ringByRing(list, $, inOrder)} ${limit}`);
  });
}

const PAGES = { members: pageStatement('members'), online: pageStatement('online') };

export function findPage(
  db: Database,
  list: List,
  search: Search,
  after?: Rank,
): Promise<NearbyRow[]> {
  return PAGES[list](db, ringValues(search, after));
}

const count = defineStatement<Values & { atMost: number }, { count: number }>(
  { ...TYPES, atMost: 'integer' },
  ($) => sql`select count(*) from (${ringByRing('members', $)} limit ${$.atMost}) counted`,
);

export async function countUnswiped(db: Database, search: Search, atMost: number): Promise<number> {
  const [row] = await count(db, { ...ringValues(search), atMost });
  return row?.count ?? 0;
}

const nearest = defineStatement<Values, { km: number }>(
  TYPES,
  ($) => sql`${ringByRing('members', $, sql`order by km limit 1`)} limit 1`,
);

/** The whole kilometres to the nearest member who is at least `fromKm` away. */
export async function findNearestKm(
  db: Database,
  search: Search,
  fromKm: number,
): Promise<number | undefined> {
  const [row] = await nearest(db, ringValues(search, undefined, fromKm));
  return row?.km;
}

type AgeNeighbours = Record<'older' | 'younger', CalendarDate | null>;

const ageNeighbours = defineStatement<
  Values & Record<'ownAfter' | 'ownBy', CalendarDate>,
  AgeNeighbours
>(
  { ...TYPES, ownAfter: 'date', ownBy: 'date' },
  ($) => sql`
    select max(birthdate) filter (where birthdate <= ${$.ownAfter}) as older,
      min(birthdate) filter (where birthdate > ${$.ownBy}) as younger
    from (${ringByRing('members', $)}) wider`,
);

/** The birthdates in the `wider` search that are closest to the ages of `own`, on each side. */
export async function findAgeNeighbours(
  db: Database,
  wider: Search,
  own: Search,
): Promise<AgeNeighbours | undefined> {
  const bounds = { ownAfter: own.bornAfter, ownBy: own.bornBy };
  const [row] = await ageNeighbours(db, { ...ringValues(wider), ...bounds });
  return row;
}
