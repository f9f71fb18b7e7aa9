import type { ChatTies } from '@td/core/rules/chat';
import { sql, type SelectQueryBuilder, type Selectable, type SqlBool } from 'kysely';
import type { Database, Tables } from '../../platform/database/database';
import { orderedPair } from '../../platform/database/locks';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import { isPast, type TimePosition } from '../../platform/time-position';
import { isEstranged } from '../members/visibility';

const MAX_UNREAD_COUNT = 100;

/** One member's view of a conversation. */
export type Side = Selectable<Tables['conversationSides']>;

/** The sides that a member may read: their own, but for those that a block or an unmatch hides. */
function readableSides(
  db: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'conversationSides', Side> {
  return db
    .selectFrom('conversationSides')
    .selectAll()
    .where('userId', '=', userId)
    .where(sql<SqlBool>`not ${isEstranged(userId, sql.ref('conversationSides.otherId'))}`);
}

const HAS_UNREAD = sql<SqlBool>`unread > 0`;

export function findReadableSide(
  db: Database,
  userId: string,
  conversationId: string,
): Promise<Side | undefined> {
  return readableSides(db, userId).where('conversationId', '=', conversationId).executeTakeFirst();
}

export function findSideTowards(
  db: Database,
  userId: string,
  otherId: string,
): Promise<Side | undefined> {
  return db
    .selectFrom('conversationSides')
    .selectAll()
    .where('userId', '=', userId)
    .where('otherId', '=', otherId)
    .executeTakeFirst();
}

export function listSides(
  db: Database,
  userId: string,
  { unreadOnly, after }: { unreadOnly: boolean; after: TimePosition | undefined },
): Promise<(Side & { activeAt: Date })[]> {
  let query = readableSides(db, userId).where('activeAt', 'is not', null);
  if (unreadOnly) query = query.where(HAS_UNREAD);
  return query
    .where(isPast([sql`active_at`, sql`conversation_id`], '<', after))
    .orderBy('activeAt', 'desc')
    .orderBy('conversationId', 'desc')
    .limit(sql.lit(PAGE_FETCH_SIZE))
    .$narrowType<{ activeAt: Date }>()
    .execute();
}

export async function countUnreadSides(db: Database, userId: string): Promise<number> {
  const sides = readableSides(db, userId).where(HAS_UNREAD).limit(sql.lit(MAX_UNREAD_COUNT));
  const { count } = await db
    .selectFrom(sides.as('sides'))
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function findDeletedAmong(db: Database, userIds: string[]): Promise<string[]> {
  const deleted = await db
    .selectFrom('users')
    .select('id')
    .where(sql<SqlBool>`id = any(${userIds})`)
    .where('status', '=', 'deleted')
    .execute();
  return deleted.map(({ id }) => id);
}

export function findTies(db: Database, senderId: string, recipientId: string): Promise<ChatTies> {
  const [userA, userB] = orderedPair(senderId, recipientId);
  return db
    .selectNoFrom([
      sql<boolean>`exists (
        select from matches where active and user_a = ${userA} and user_b = ${userB}
      )`.as('matched'),
      sql<boolean>`exists (
        select from flirts where from_user = ${recipientId} and to_user = ${senderId}
      )`.as('flirtedWith'),
      sql<boolean>`exists (
        select from flirts where from_user = ${senderId} and to_user = ${recipientId}
          and created_at <= (
            select last_sent_at from conversation_sides
            where user_id = ${recipientId} and other_id = ${senderId}
          )
      )`.as('flirtAnswered'),
    ])
    .executeTakeFirstOrThrow();
}

export async function insertConversation(
  db: Database,
  one: string,
  other: string,
): Promise<string> {
  const [userA, userB] = orderedPair(one, other);
  const { id } = await db
    .insertInto('conversations')
    .values({ userA, userB })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('conversationSides')
    .values([
      { conversationId: id, userId: userA, otherId: userB },
      { conversationId: id, userId: userB, otherId: userA },
    ])
    .execute();
  return id;
}

/** Puts a conversation in a member's list, unless it is there already. */
export async function listSide(
  db: Database,
  userId: string,
  conversationId: string,
  now: Date,
): Promise<void> {
  await db
    .updateTable('conversationSides')
    .set({ activeAt: now })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .where('activeAt', 'is', null)
    .execute();
}
