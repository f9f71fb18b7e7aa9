/**
 * Every column is named, so a new one stays out until someone has judged it. Other members appear
 * only as ids, and nothing here may differ between one who blocked the member and one who left.
 */
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { Caller } from '../../platform/http/caller';
import { canSee } from '../members/visibility';

type Lists = Record<string, Expression<unknown>>;

export function findAccountFacts(
  db: Database,
  userId: string,
): Promise<{ login: string | null; createdAt: Date }> {
  return db
    .selectFrom('users')
    .select(['authUid as login', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

function isVisible(caller: Caller, memberId: Expression<unknown>, now: Date): RawBuilder<SqlBool> {
  if (!caller.onboarded) return sql`false`;
  return sql`exists (
    select from profiles join users on users.id = profiles.user_id
    where profiles.user_id = ${memberId} and ${canSee(caller, now)}
  )`;
}

function accountLists(db: Database, userId: string): Lists {
  return {
    signIns: db
      .selectFrom('sessions')
      .leftJoin('devices', 'devices.sessionId', 'sessions.id')
      .select(['createdAt', 'refreshedAt', 'platform as notifiedOn'])
      .where('userId', '=', userId)
      .orderBy('createdAt'),
    subscriptions: db
      .selectFrom('subscriptions')
      .select(['plan', 'state', 'currentPeriodEnd', 'providerCustomerId'])
      .where('userId', '=', userId),
  };
}

function likeLists(db: Database, caller: Caller, now: Date): Lists {
  const partner = sql`case when user_a = ${caller.id} then user_b else user_a end`;
  const matches = db
    .selectFrom('matches')
    .select([partner.as('memberId'), 'createdAt', 'active'])
    .where((eb) => eb('userA', '=', caller.id).or('userB', '=', caller.id));
  return {
    // Not `inForce`, which the other member's block changes.
    swipes: db
      .selectFrom('swipes')
      .select(['toUser', 'decision', 'createdAt', 'undone'])
      .where('fromUser', '=', caller.id)
      .orderBy('id'),
    matches: db
      .selectFrom(matches.as('mine'))
      .select(['memberId', 'createdAt'])
      .select(sql`active and ${isVisible(caller, sql`mine.member_id`, now)}`.as('ongoing'))
      .orderBy('createdAt')
      .orderBy('memberId'),
    likesSeen: db
      .selectFrom('likesSeen')
      .select(['segment', 'noticedThrough', 'shownThrough'])
      .where('userId', '=', caller.id)
      .orderBy('segment'),
  };
}

function flirtLists(db: Database, caller: Caller, now: Date): Lists {
  const flirts = db.selectFrom('flirts').select(['kind', 'createdAt']).orderBy('id');
  return {
    flirtsSent: flirts.select('toUser').where('fromUser', '=', caller.id),
    flirtsReceived: flirts
      .select(['fromUser', 'seen', 'dismissed'])
      .where('toUser', '=', caller.id)
      .where(isVisible(caller, sql`flirts.from_user`, now)),
  };
}

function chatLists(db: Database, userId: string): Lists {
  return {
    // Not one that the other member has opened and never written in.
    conversations: db
      .selectFrom('conversationSides')
      .select(['conversationId as id', 'otherId as memberId', 'activeAt', 'unread'])
      .where('userId', '=', userId)
      .where('activeAt', 'is not', null)
      .orderBy('activeAt'),
    messagesSent: db
      .selectFrom('messages')
      .select(['conversationId', 'body', 'createdAt'])
      .where('senderId', '=', userId)
      .orderBy('createdAt')
      .orderBy('position'),
  };
}

function safetyLists(db: Database, userId: string): Lists {
  const log = db.selectFrom('moderationLog').select(['action', 'createdAt']).orderBy('id');
  return {
    blocks: db
      .selectFrom('blocks')
      .select(['blocked', 'createdAt'])
      .where('blocker', '=', userId)
      .orderBy('createdAt'),
    // Not `reported`, which is null only for an id that never existed.
    reportsMade: db
      .selectFrom('reports')
      .select(['reason', 'note', 'createdAt'])
      .where('reporter', '=', userId)
      .orderBy('createdAt'),
    contactMessages: db
      .selectFrom('feedbackTickets')
      .select(['topic', 'body', 'createdAt', 'closedAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt'),
    // The time of a dismissed report could point to who made it.
    moderatorDecisions: log
      .select('reason')
      .where('memberId', '=', userId)
      .where('action', '<>', 'dismiss'),
    actionsAsModerator: log.where('moderatorId', '=', userId),
  };
}

/** The query behind each list of the export, by the list's name. */
export function historyQueries(db: Database, caller: Caller, now: Date): Lists {
  return {
    ...accountLists(db, caller.id),
    ...likeLists(db, caller, now),
    ...flirtLists(db, caller, now),
    ...chatLists(db, caller.id),
    ...safetyLists(db, caller.id),
  };
}
