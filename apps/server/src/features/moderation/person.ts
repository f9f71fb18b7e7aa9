import type { Person } from '@td/core/api/moderation';
import { sql, type RawBuilder } from 'kysely';

/** The account that a column names, for a select list. Null where the column is. */
export function personIn<Found extends Person | null = Person>(column: string): RawBuilder<Found> {
  return sql`(
    select json_build_object('id', account.id, 'displayName', own.display_name, 'status', account.status)
    from users account left join profiles own on own.user_id = account.id
    where account.id = ${sql.ref(column)}
  )`;
}
