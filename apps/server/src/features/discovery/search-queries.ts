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
import { chooseIndex, INDEXES, type IndexName } from './indexes';
import { edgesBetween, ringsAround, type Rings } from './rings';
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

type Values = PageSearch & Rings & { index: IndexName; cohorts: number[] };
type Sql = RawBuilder<unknown>;

const TYPES: Record<keyof Values, string> = {
  ...SEARCH_TYPES,
  edges: 'integer[]',
  latReaches: 'integer[]',
  wests: 'integer[]',
  easts: 'integer[]',
  strips: 'smallint[]',
  turns: 'integer[]',
  cohorts: 'smallint[]',
  index: 'text',
};

function ringValues(
  list: List,
  search: Search,
  after?: Rank,
  edges = edgesBetween(after?.km ?? 0, search.km),
): Values {
  const choice = chooseIndex(list, search);
  const rings = ringsAround(search, edges, INDEXES[choice.index].stripShift);
  return Object.assign(pageSearch(search, after), rings, choice);
}

/** One statement for each index, so that each keeps a plan of its own. */
function perIndex<Extra extends object, Row>(
  extraTypes: Record<keyof Extra, string>,
  build: (index: IndexName, $: Placeholders<Values & Extra>) => RawBuilder<Row>,
): Statement<Values & Extra, Row> {
  const types = { ...TYPES, ...extraTypes } as Record<keyof (Values & Extra), string>;
  const on = (index: IndexName): Statement<Values & Extra, Row> =>
    defineStatement<Values & Extra, Row>(types, ($) => build(index, $));
  const statements = { place: on('place'), cohort: on('cohort'), online: on('online') };
  return (db, values) => statements[values.index](db, values);
}

/**
 * The list's members, ring after ring, with `tail` ending the query of each ring. A lateral join is
 * a loop in the rings' order, so a limit on the result leaves the outer rings unread.
 */
function ringByRing(index: IndexName, $: Placeholders<Values>, tail: Sql = sql`offset 0`): Sql {
  const { list, table, strip, stripShift } = INDEXES[index];
  const south = sql`(${$.latCell} - ${$.latReaches}[ring])`;
  const north = sql`(${$.latCell} + ${$.latReaches}[ring])`;
  const stripAt = (lat: Sql): Sql => sql`(${lat} >> ${sql.lit(stripShift)}) - ${$.strips}[1] + 1`;
  // The inner "offset 0" has each distance worked out once, and only for rows that pass the rest.
  return sql`
    select found.* from generate_series(1, cardinality(${$.wests})) ring, lateral (
      select boxed.* from unnest(${$.turns}) turn, lateral (
        select member_id, completeness, birthdate, ${wholeKmFrom($)} as km
        from ${sql.table(table)} member
        where ${sql.ref(strip)} = any(${$.strips}[${stripAt(south)} : ${stripAt(north)}])
          and lng_cell between ${$.wests}[ring] + turn and ${$.easts}[ring] + turn
          and lat_cell between ${south} and ${north}
          ${index === 'cohort' ? sql`and cohort = any(${$.cohorts})` : sql``}
          and ${belongsIn(list, $)}
        offset 0
      ) boxed
      where km >= ${$.edges}[ring] and km < ${$.edges}[ring + 1] ${tail}
    ) found`;
}

const page = perIndex<object, NearbyRow>({}, (index, $) => {
  const limit = sql`limit ${sql.lit(PAGE_FETCH_SIZE)}`;
  const inOrder = sql`and ${ranksAfterCursor($)} order by km, completeness desc, member_id ${limit}`;
  return withCards(sql`${ringByRing(index, $, inOrder)} ${limit}`);
});

export function findPage(
  db: Database,
  list: List,
  search: Search,
  after?: Rank,
): Promise<NearbyRow[]> {
  return page(db, ringValues(list, search, after));
}

const count = perIndex<{ atMost: number }, { count: number }>(
  { atMost: 'integer' },
  (index, $) => sql`select count(*) from (${ringByRing(index, $)} limit ${$.atMost}) counted`,
);

export async function countUnswiped(db: Database, search: Search, atMost: number): Promise<number> {
  const [row] = await count(db, { ...ringValues('members', search), atMost });
  return row?.count ?? 0;
}

const anyOne = perIndex<object, { km: number }>(
  {},
  (index, $) => sql`${ringByRing(index, $)} limit 1`,
);

/** The whole kilometres to some member of the first ring between `edges` that has one. */
export async function findFirstRingKm(
  db: Database,
  search: Search,
  edges: number[],
): Promise<number | undefined> {
  const [row] = await anyOne(db, ringValues('members', search, undefined, edges));
  return row?.km;
}

type AgeNeighbours = Record<'older' | 'younger', CalendarDate | null>;

const ageNeighbours = perIndex<Record<'ownAfter' | 'ownBy', CalendarDate>, AgeNeighbours>(
  { ownAfter: 'date', ownBy: 'date' },
  (index, $) => sql`
    select max(birthdate) filter (where birthdate <= ${$.ownAfter}) as older,
      min(birthdate) filter (where birthdate > ${$.ownBy}) as younger
    from (${ringByRing(index, $)}) wider`,
);

/** The birthdates in the `wider` search that are closest to the ages of `own`, on each side. */
export async function findAgeNeighbours(
  db: Database,
  wider: Search,
  own: Search,
): Promise<AgeNeighbours | undefined> {
  const bounds = { ownAfter: own.bornAfter, ownBy: own.bornBy };
  const [row] = await ageNeighbours(db, {
    ...ringValues('members', wider, undefined, [0, wider.km]),
    ...bounds,
  });
  return row;
}
