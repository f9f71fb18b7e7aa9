import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';

/** A place in a list that is ordered by time, with the id to break ties. */
export const timePosition = z.tuple([z.number(), z.string()]);
export type TimePosition = z.output<typeof timePosition>;

export function positionOf(row: { createdAt: Date; id: string | number }): TimePosition {
  return [row.createdAt.getTime(), String(row.id)];
}

/** Whether a row is later (`>`) or earlier (`<`) than the position. Without one, every row is. */
export function isPast(
  [time, id]: [Expression<unknown>, Expression<unknown>],
  direction: '>' | '<',
  position: TimePosition | undefined,
): RawBuilder<SqlBool> {
  if (!position) return sql`true`;
  return sql`(${time}, ${id}) ${sql.raw(direction)} (${new Date(position[0])}, ${position[1]})`;
}
