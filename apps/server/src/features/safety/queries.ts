import type { Evidence } from '@td/core/api/moderation';
import { EVIDENCE_MESSAGES } from '@td/core/api/safety';
import { sql, type Insertable } from 'kysely';
import type { Database, Tables } from '../../platform/database/database';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import { isPast, type TimePosition } from '../../platform/time-position';
import { couldSeeUnblocked, type Viewer } from '../members/visibility';

export async function insertBlock(db: Database, block: Tables['blocks']): Promise<void> {
  await db
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(db: Database, blocker: string, blocked: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blocker', '=', blocker)
    .where('blocked', '=', blocked)
    .execute();
}

export function findBlocks(
  db: Database,
  viewer: Viewer,
  now: Date,
  after: TimePosition | undefined,
): Promise<{ id: string; displayName: string | null; createdAt: Date }[]> {
  return db
    .selectFrom('blocks as mine')
    .select((eb) => [
      'mine.blocked as id',
      'mine.createdAt',
      eb
        .selectFrom('profiles')
        .innerJoin('users', 'users.id', 'profiles.userId')
        .select('profiles.displayName')
        .whereRef('profiles.userId', '=', 'mine.blocked')
        .where(couldSeeUnblocked(viewer, now))
        .as('displayName'),
    ])
    .where('mine.blocker', '=', viewer.id)
    .where(isPast([sql`mine.created_at`, sql`mine.blocked`], '<', after))
    .orderBy('mine.createdAt', 'desc')
    .orderBy('mine.blocked', 'desc')
    .limit(PAGE_FETCH_SIZE)
    .execute();
}

export function findProfileText(
  db: Database,
  userId: string,
): Promise<Omit<Evidence, 'messages'> | undefined> {
  return db
    .selectFrom('profiles')
    .select(['about', 'pronouns', 'identityLabel'])
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** Newest first. */
export function findLatestMessages(
  db: Database,
  userId: string,
  otherId: string,
): Promise<{ senderId: string; body: string; createdAt: Date }[]> {
  return db
    .selectFrom('messages')
    .select(['senderId', 'body', 'createdAt'])
    .where('conversationId', '=', (eb) =>
      eb
        .selectFrom('conversationSides')
        .select('conversationSides.conversationId')
        .where('userId', '=', userId)
        .where('otherId', '=', otherId),
    )
    .orderBy('position', 'desc')
    .limit(EVIDENCE_MESSAGES)
    .execute();
}

export async function insertReport(
  db: Database,
  reportedId: string,
  report: Omit<Insertable<Tables['reports']>, 'reported'>,
): Promise<void> {
  const reported = db.selectFrom('users').select('id').where('id', '=', reportedId).forKeyShare();
  await db
    .insertInto('reports')
    .values({ ...report, reported })
    .execute();
}

export async function insertFeedback(
  db: Database,
  ticket: Insertable<Tables['feedbackTickets']>,
): Promise<void> {
  await db.insertInto('feedbackTickets').values(ticket).execute();
}
