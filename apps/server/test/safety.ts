import { moderationApi } from '@td/core/api/moderation';
import { safetyApi, type NewReport } from '@td/core/api/safety';
import type { TestMember } from './members';

type Someone = { id: string };

export const report = (from: TestMember, about: Someone, details: Partial<NewReport> = {}) =>
  from.call(safetyApi.report, { body: { userId: about.id, reason: 'harassment', ...details } });

/** Reports a member, and gives the id under which the moderator's queue shows it. */
export async function queueReport(
  moderator: TestMember,
  from: TestMember,
  about: Someone,
  details?: Partial<NewReport>,
) {
  const before = await moderator.call(moderationApi.reports);
  await report(from, about, details);
  const { items } = await moderator.call(moderationApi.reports);
  const added = items.find(({ id }) => before.items.every((earlier) => earlier.id !== id));
  if (!added) throw new Error('The report is not in the queue.');
  return added.id;
}

/** Suspends a member as a moderator does: on a report, here their own. */
export async function suspend(moderator: TestMember, member: Someone, reason = 'Threats in chat') {
  const id = await queueReport(moderator, moderator, member);
  await moderator.call(moderationApi.suspend, { params: { id }, body: { reason } });
}
