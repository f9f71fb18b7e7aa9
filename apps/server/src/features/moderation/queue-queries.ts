/** The photo and message queues. */
import type { Person, Ticket, Workload } from '@td/core/api/moderation';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../platform/database/database';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import { isPast, type TimePosition } from '../../platform/time-position';
import type { Row } from './lists';
import { personIn } from './person';
import { awaitsModerator } from './report-queries';

// Both need the row's account joined as `users`: what a deleted member sent waits for nobody.
const PHOTO_WAITS = sql<SqlBool>`(photos.status = 'pending' and users.status <> 'deleted')`;
const TICKET_WAITS = sql<SqlBool>`(feedback_tickets.closed_at is null and users.status <> 'deleted')`;

export function countWaiting(db: Database, moderatorId: string): Promise<Workload> {
  return db
    .selectNoFrom([
      sql<number>`(select count(*) from reports where ${awaitsModerator(moderatorId)})`.as(
        'reports',
      ),
      sql<number>`(
        select count(*) from photos join users on users.id = user_id where ${PHOTO_WAITS}
      )`.as('photos'),
      sql<number>`(
        select count(*) from feedback_tickets join users on users.id = user_id where ${TICKET_WAITS}
      )`.as('messages'),
    ])
    .executeTakeFirstOrThrow();
}

export function findPendingPhotos(
  db: Database,
  after: TimePosition | undefined,
): Promise<{ id: string; owner: Person; createdAt: Date }[]> {
  return db
    .selectFrom('photos')
    .innerJoin('users', 'users.id', 'photos.userId')
    .select(['key as id', 'photos.createdAt', personIn('photos.userId').as('owner')])
    .where(PHOTO_WAITS)
    .where(isPast([sql`photos.created_at`, sql`key`], '>', after))
    .orderBy('photos.createdAt')
    .orderBy('key')
    .limit(PAGE_FETCH_SIZE)
    .execute();
}

export function findOpenTickets(
  db: Database,
  after: TimePosition | undefined,
): Promise<Row<Ticket>[]> {
  return db
    .selectFrom('feedbackTickets')
    .innerJoin('users', 'users.id', 'feedbackTickets.userId')
    .select(['feedbackTickets.id', 'topic', 'body', 'feedbackTickets.createdAt'])
    .select([personIn('users.id').as('sender'), 'email as replyTo', 'suspensionReason'])
    .where(TICKET_WAITS)
    .where(isPast([sql`feedback_tickets.created_at`, sql`feedback_tickets.id`], '>', after))
    .orderBy('feedbackTickets.createdAt')
    .orderBy('feedbackTickets.id')
    .limit(PAGE_FETCH_SIZE)
    .execute();
}

export function closeOpenTicket(
  db: Database,
  ticketId: string,
  now: Date,
): Promise<{ userId: string } | undefined> {
  return db
    .updateTable('feedbackTickets')
    .set({ closedAt: now })
    .where('id', '=', ticketId)
    .where('closedAt', 'is', null)
    .returning('userId')
    .executeTakeFirst();
}
