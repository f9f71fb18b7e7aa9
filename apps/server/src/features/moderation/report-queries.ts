import type {
  Evidence,
  MemberRecord,
  Report,
  ReportState,
  ReportTally,
} from '@td/core/api/moderation';
import { PAGE_SIZE } from '@td/core/api/shapes';
import type { CalendarDate } from '@td/core/rules/age';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database, Tables } from '../../platform/database/database';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import { isPast, type TimePosition } from '../../platform/time-position';
import type { Row } from './lists';
import { personIn } from './person';

/** A moderator never learns who reported them. This also leaves out reports about unknown ids. */
function isForModerator(moderatorId: string): RawBuilder<SqlBool> {
  return sql`reports.reported <> ${moderatorId}`;
}

export function awaitsModerator(moderatorId: string): RawBuilder<SqlBool> {
  return sql`(reports.state = 'open' and ${isForModerator(moderatorId)})`;
}

function reportRows(db: Database): SelectQueryBuilder<Tables, 'reports', Row<Report>> {
  return db
    .selectFrom('reports')
    .select(['id', 'reason', 'note', 'state', 'createdAt'])
    .select([
      personIn('reports.reporter').as('reporter'),
      personIn('reports.reported').as('reported'),
    ]);
}

export function findOpenReports(
  db: Database,
  moderatorId: string,
  after: TimePosition | undefined,
): Promise<Row<Report>[]> {
  return reportRows(db)
    .where(awaitsModerator(moderatorId))
    .where(isPast([sql`created_at`, sql`id`], '>', after))
    .orderBy('createdAt')
    .orderBy('id')
    .limit(PAGE_FETCH_SIZE)
    .execute();
}

export function findReport(
  db: Database,
  moderatorId: string,
  reportId: string,
): Promise<(Row<Report> & { evidence: Evidence }) | undefined> {
  return reportRows(db)
    .select('evidence')
    .where('id', '=', reportId)
    .where(isForModerator(moderatorId))
    .executeTakeFirst();
}

export function findOtherReports(db: Database, report: Row<Report>): Promise<Row<Report>[]> {
  return reportRows(db)
    .where('reports.reported', '=', report.reported.id)
    .where('id', '<>', report.id)
    .orderBy('createdAt', 'desc')
    .limit(PAGE_SIZE)
    .execute();
}

/** False when it was closed already. */
export async function updateOpenReport(
  db: Database,
  reportId: string,
  state: ReportState,
): Promise<boolean> {
  const closed = await db
    .updateTable('reports')
    .set({ state })
    .where('id', '=', reportId)
    .where('state', '=', 'open')
    .returning('id')
    .executeTakeFirst();
  return closed !== undefined;
}

function tally(side: 'reporter' | 'reported'): RawBuilder<ReportTally> {
  return sql`(
    select json_build_object(
      'open', count(*) filter (where state = 'open'),
      'dismissed', count(*) filter (where state = 'dismissed'),
      'actioned', count(*) filter (where state = 'actioned')
    ) from reports where ${sql.ref(side)} = users.id and reported is not null
  )`;
}

type RecordRow = Omit<MemberRecord, 'joinedAt' | 'age'> & {
  joinedAt: Date;
  birthdate: CalendarDate | null;
};

export function findRecord(db: Database, userId: string): Promise<RecordRow | undefined> {
  return db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select(['users.createdAt as joinedAt', 'birthdate', 'genderIdentity'])
    .select([
      sql<number>`(select count(*) from blocks where blocked = users.id)`.as('blockedBy'),
      sql<number>`(select count(*) from blocks where blocker = users.id)`.as('blocking'),
      tally('reporter').as('reportsMade'),
      tally('reported').as('reportsReceived'),
    ])
    .where('users.id', '=', userId)
    .executeTakeFirst();
}
