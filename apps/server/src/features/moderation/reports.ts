import type { MemberRecord, Report, ReportDetail, ReportState } from '@td/core/api/moderation';
import type { Page } from '@td/core/api/shapes';
import { ageOn, utcDate } from '@td/core/rules/age';
import type { Database } from '../../platform/database/database';
import type { Caller } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { Refusal, unavailable } from '../../platform/refusal';
import { toPhoto } from '../members/cards';
import { findKeptPhotos } from '../photos/queries';
import { insertLogEntry } from './account-queries';
import { pageByTime, withIsoTime } from './lists';
import {
  findOpenReports,
  findOtherReports,
  findRecord,
  findReport,
  updateOpenReport,
} from './report-queries';

export function listOpenReports(
  caller: Caller,
  { db, secrets }: Parts<'db' | 'secrets'>,
  cursor: string | undefined,
): Promise<Page<Report>> {
  return pageByTime(
    caller,
    secrets,
    { list: 'reports', cursor },
    (after) => findOpenReports(db, caller.id, after),
    withIsoTime,
  );
}

async function recordOf(
  { db, clock }: Parts<'db' | 'clock'>,
  userId: string,
): Promise<MemberRecord> {
  const row = await findRecord(db, userId);
  if (!row) throw unavailable();
  const { joinedAt, birthdate, ...record } = row;
  const age = birthdate === null ? null : ageOn(birthdate, utcDate(clock.now()));
  return { ...record, age, joinedAt: joinedAt.toISOString() };
}

export async function describeReport(
  caller: Caller,
  parts: Parts<'db' | 'clock'>,
  reportId: string,
): Promise<ReportDetail> {
  const report = await findReport(parts.db, caller.id, reportId);
  if (!report) throw unavailable();

  const [photos, reportedRecord, reporterRecord, others] = await Promise.all([
    findKeptPhotos(parts.db, report.reported.id),
    recordOf(parts, report.reported.id),
    recordOf(parts, report.reporter.id),
    findOtherReports(parts.db, report),
  ]);
  return {
    ...withIsoTime(report),
    photos: photos.map(({ key }) => toPhoto(key)),
    reportedRecord,
    reporterRecord,
    otherReports: others.map(withIsoTime),
  };
}

/** Gives the id of the reported member. Of two moderators who decide at once, one is refused. */
export async function closeReport(
  caller: Caller,
  trx: Database,
  reportId: string,
  state: Exclude<ReportState, 'open'>,
): Promise<string> {
  const report = await findReport(trx, caller.id, reportId);
  if (!report) throw unavailable();
  if (!(await updateOpenReport(trx, reportId, state))) {
    throw new Refusal('conflict', 'This report has been closed already.');
  }
  return report.reported.id;
}

export function dismissReport(
  caller: Caller,
  { db, clock }: Parts<'db' | 'clock'>,
  reportId: string,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const memberId = await closeReport(caller, trx, reportId, 'dismissed');
    await insertLogEntry(trx, {
      action: 'dismiss',
      moderatorId: caller.id,
      memberId,
      createdAt: clock.now(),
    });
  });
}
