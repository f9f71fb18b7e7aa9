import { EARTH_RADIUS_KM, RADIANS_PER_CELL, type Cell } from '@td/core/rules/place';
import { sql, type Expression, type RawBuilder } from 'kysely';

const float = (value: number): RawBuilder<number> => sql`${sql.lit(value)}::float8`;

/** Core's `distanceKm` to a query's `lat_cell` and `lng_cell`, rounded down: the order of lists. */
export function wholeKmFrom({
  latCell,
  lngCell,
}: Record<keyof Cell, number | Expression<unknown>>): RawBuilder<number> {
  const half = float(RADIANS_PER_CELL / 2);
  const radians = float(RADIANS_PER_CELL);
  return sql`floor(${float(2 * EARTH_RADIUS_KM)} * asin(sqrt(least(1,
    sin((lat_cell - ${latCell}::integer) * ${half}) ^ 2
    + cos(${latCell}::integer * ${radians}) * cos(lat_cell * ${radians})
      * sin((lng_cell - ${lngCell}::integer) * ${half}) ^ 2
  ))))::integer`;
}
