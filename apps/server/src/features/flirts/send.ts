import type { NewFlirt } from '@td/core/api/flirts';
import { flirtRefusal, quotaAt, type Quota } from '@td/core/rules/flirts';
import { lock } from '../../platform/database/locks';
import type { Member } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { Refusal } from '../../platform/refusal';
import { requireVisibleMember } from '../members/queries';
import { findLastFlirt, insertFlirt } from './queries';
import { loadSender } from './quota';

const REFUSALS = {
  flirt_quota: 'You have used all your flirts for now.',
  flirt_repeat: 'You can flirt with a member once in 24 hours.',
};

/** Sends one flirt and gives the quota that is left. A refusal saves nothing. */
export async function sendFlirt(
  caller: Pick<Member, 'id' | 'genderIdentity' | 'entitlement'>,
  { db, clock, events }: Parts<'db' | 'clock' | 'events'>,
  { toUser, kind, clientId }: NewFlirt,
): Promise<Quota> {
  const { quota, isRetry } = await db.transaction().execute(async (trx) => {
    await lock(trx, `flirts:${caller.id}`);
    // Read under the lock, so that a member's flirts are in the order of their times.
    const now = clock.now();
    const sender = await loadSender(trx, caller, now);
    const last = await findLastFlirt(trx, caller.id, toUser);
    if (last && last.clientId === clientId && last.kind === kind) {
      return { quota: quotaAt(sender, now), isRetry: true };
    }

    await requireVisibleMember(trx, caller, toUser, now);
    const refusal = flirtRefusal(sender, last?.createdAt, now);
    if (refusal) {
      throw new Refusal(refusal.code, REFUSALS[refusal.code], { retryAt: refusal.retryAt });
    }
    const flirt = { fromUser: caller.id, toUser, kind, clientId: clientId ?? null, createdAt: now };
    await insertFlirt(trx, flirt, last);
    return { quota: quotaAt({ ...sender, sentAt: [now, ...sender.sentAt] }, now), isRetry: false };
  });

  if (!isRetry) {
    events.publish(toUser, { type: 'flirt.new', memberId: caller.id });
    events.publish(caller.id, { type: 'stale', topics: ['flirts'] });
  }
  return quota;
}
