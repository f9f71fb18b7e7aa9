import type { SuspendedMember } from '@td/core/api/moderation';
import type { Page } from '@td/core/api/shapes';
import type { Caller } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { Refusal } from '../../platform/refusal';
import { refreshContacts } from '../safety/contacts';
import { findSuspended, insertLogEntry, markReinstated, markSuspended } from './account-queries';
import { pageByTime } from './lists';
import { closeReport } from './reports';

function announceStatus(parts: Parts<'db' | 'clock' | 'events'>, userId: string): Promise<void> {
  parts.events.publish(userId, { type: 'stale', topics: ['me'] });
  parts.events.publish(userId, { type: 'access.changed' });
  return refreshContacts(parts, userId);
}

/** Other reports about the member stay open, so that each reporter's record stays true. */
export async function suspendReported(
  caller: Caller,
  parts: Parts<'db' | 'clock' | 'events'>,
  reportId: string,
  reason: string,
): Promise<void> {
  const suspendedId = await parts.db.transaction().execute(async (trx) => {
    const memberId = await closeReport(caller, trx, reportId, 'actioned');
    if (!(await markSuspended(trx, memberId, reason))) {
      throw new Refusal('conflict', 'This member has deleted their account.');
    }
    await insertLogEntry(trx, {
      action: 'suspend',
      moderatorId: caller.id,
      memberId,
      reason,
      createdAt: parts.clock.now(),
    });
    return memberId;
  });
  await announceStatus(parts, suspendedId);
}

export async function reinstate(
  caller: Caller,
  parts: Parts<'db' | 'clock' | 'events'>,
  memberId: string,
): Promise<void> {
  await parts.db.transaction().execute(async (trx) => {
    if (!(await markReinstated(trx, memberId))) {
      throw new Refusal('conflict', 'This member is not suspended.');
    }
    await insertLogEntry(trx, {
      action: 'reinstate',
      moderatorId: caller.id,
      memberId,
      createdAt: parts.clock.now(),
    });
  });
  await announceStatus(parts, memberId);
}

export function listSuspended(
  caller: Caller,
  { db, secrets }: Parts<'db' | 'secrets'>,
  cursor: string | undefined,
): Promise<Page<SuspendedMember>> {
  return pageByTime(
    caller,
    secrets,
    { list: 'suspended', cursor },
    (after) => findSuspended(db, after),
    ({ member, reason, createdAt }) => ({ member, reason, at: createdAt.toISOString() }),
  );
}
