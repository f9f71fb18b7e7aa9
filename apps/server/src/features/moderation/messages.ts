import type { Ticket } from '@td/core/api/moderation';
import type { Page } from '@td/core/api/shapes';
import type { Caller } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { Refusal } from '../../platform/refusal';
import { insertLogEntry } from './account-queries';
import { pageByTime, withIsoTime } from './lists';
import { closeOpenTicket, findOpenTickets } from './queue-queries';

export function listMessages(
  caller: Caller,
  { db, secrets }: Parts<'db' | 'secrets'>,
  cursor: string | undefined,
): Promise<Page<Ticket>> {
  return pageByTime(
    caller,
    secrets,
    { list: 'feedback', cursor },
    (after) => findOpenTickets(db, after),
    withIsoTime,
  );
}

export function closeMessage(
  caller: Caller,
  { db, clock }: Parts<'db' | 'clock'>,
  ticketId: string,
): Promise<void> {
  const now = clock.now();
  return db.transaction().execute(async (trx) => {
    const ticket = await closeOpenTicket(trx, ticketId, now);
    if (!ticket) throw new Refusal('conflict', 'This message is no longer open.');
    await insertLogEntry(trx, {
      action: 'close_message',
      moderatorId: caller.id,
      memberId: ticket.userId,
      createdAt: now,
    });
  });
}
