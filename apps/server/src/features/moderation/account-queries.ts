/** Suspensions, roles and the log. */
import type { LogEntry, Person } from '@td/core/api/moderation';
import { sql, type Insertable, type SqlBool } from 'kysely';
import type { Database, Tables } from '../../platform/database/database';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import { isPast, type TimePosition } from '../../platform/time-position';
import type { Row } from './lists';
import { personIn } from './person';

/** False when the member has deleted their account. */
export async function markSuspended(
  db: Database,
  userId: string,
  reason: string,
): Promise<boolean> {
  const changed = await db
    .updateTable('users')
    .set({ status: 'suspended', suspensionReason: reason })
    .where('id', '=', userId)
    .where('status', '<>', 'deleted')
    .returning('id')
    .executeTakeFirst();
  return changed !== undefined;
}

/** False when the member is not suspended. */
export async function markReinstated(db: Database, userId: string): Promise<boolean> {
  const changed = await db
    .updateTable('users')
    .set({ status: 'active', suspensionReason: null })
    .where('id', '=', userId)
    .where('status', '=', 'suspended')
    .returning('id')
    .executeTakeFirst();
  return changed !== undefined;
}

const SUSPENDED_AT = sql<Date>`coalesce(
  (select max(created_at) from moderation_log where member_id = users.id and action = 'suspend'),
  users.created_at
)`;

export function findSuspended(
  db: Database,
  after: TimePosition | undefined,
): Promise<{ id: string; member: Person; reason: string | null; createdAt: Date }[]> {
  return db
    .selectFrom('users')
    .select(['id', 'suspensionReason as reason'])
    .select([personIn('users.id').as('member'), SUSPENDED_AT.as('createdAt')])
    .where(sql<SqlBool>`status = 'suspended'`)
    .where(isPast([SUSPENDED_AT, sql`id`], '<', after))
    .orderBy(SUSPENDED_AT, 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_FETCH_SIZE)
    .execute();
}

export function findActiveByEmail(db: Database, email: string): Promise<{ id: string }[]> {
  return db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('status', '=', 'active')
    .execute();
}

export async function markModerator(db: Database, userId: string): Promise<void> {
  await db.updateTable('users').set({ role: 'moderator' }).where('id', '=', userId).execute();
}

export async function hasModerator(db: Database): Promise<boolean> {
  const moderator = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'moderator')
    .where('status', '=', 'active')
    .limit(1)
    .executeTakeFirst();
  return moderator !== undefined;
}

/** Call it in the action's transaction, so that nothing is done without a trace. */
export async function insertLogEntry(
  trx: Database,
  entry: Insertable<Tables['moderationLog']>,
): Promise<void> {
  await trx.insertInto('moderationLog').values(entry).execute();
}

export function findLogEntries(db: Database, before: number): Promise<Row<LogEntry>[]> {
  return db
    .selectFrom('moderationLog')
    .select(['id', 'action', 'reason', 'createdAt'])
    .select([
      personIn<Person | null>('moderationLog.moderatorId').as('moderator'),
      personIn<Person | null>('moderationLog.memberId').as('member'),
    ])
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(PAGE_FETCH_SIZE)
    .execute();
}
