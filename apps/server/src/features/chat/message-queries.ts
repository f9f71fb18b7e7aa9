import type { Message } from '@td/core/api/chat';
import type { Draft } from '@td/core/api/socket';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database, Tables } from '../../platform/database/database';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import type { Side } from './conversation-queries';

export type MessageRow = Selectable<Tables['messages']>;

export function toMessage({ createdAt, readAt, ...row }: MessageRow): Message {
  return { ...row, createdAt: createdAt.toISOString(), readAt: readAt?.toISOString() ?? null };
}

export function findMessage(db: Database, id: string): Promise<MessageRow | undefined> {
  return db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findByClientId(
  db: Database,
  senderId: string,
  clientId: string,
): Promise<MessageRow | undefined> {
  return db
    .selectFrom('messages')
    .selectAll()
    .where('senderId', '=', senderId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

export function listMessages(
  db: Database,
  conversationId: string,
  before: number | undefined,
): Promise<MessageRow[]> {
  const all = db.selectFrom('messages').selectAll().where('conversationId', '=', conversationId);
  return (before === undefined ? all : all.where('position', '<', before))
    .orderBy('position', 'desc')
    .limit(sql.lit(PAGE_FETCH_SIZE))
    .execute();
}

export async function findLastMessages(
  db: Database,
  conversationIds: string[],
): Promise<MessageRow[]> {
  const { rows } = await sql<MessageRow>`
    select newest.* from unnest(${conversationIds}::uuid[]) as wanted (id), lateral (
      select * from messages where conversation_id = wanted.id order by position desc limit 1
    ) newest`.execute(db);
  return rows;
}

/** When a member sent their `nth` latest message of a period, if they sent that many. */
export async function findNthSentAt(
  db: Database,
  senderId: string,
  nth: number,
  { since, until }: { since: Date; until: Date },
): Promise<Date | undefined> {
  const row = await db
    .selectFrom('messages')
    .select('createdAt')
    .where('senderId', '=', senderId)
    .where('createdAt', '>', since)
    .where('createdAt', '<=', until)
    .orderBy('createdAt', 'desc')
    .offset(sql.lit(nth - 1))
    .limit(sql.lit(1))
    .executeTakeFirst();
  return row?.createdAt;
}

function lastPosition(conversationId: string): RawBuilder<number> {
  return sql`(select coalesce(max(position), 0) from messages where conversation_id = ${conversationId})`;
}

/** Adds a message and brings both sides up to date. Hold the pair's lock. */
export function appendMessage(
  db: Database,
  senderId: string,
  { conversationId, clientId, body }: Draft,
  now: Date,
): Promise<MessageRow> {
  const position = sql<number>`${lastPosition(conversationId)} + 1`;
  return db
    .with('sides', (query) =>
      query
        .updateTable('conversationSides')
        .set({
          activeAt: now,
          lastSentAt: sql`case when user_id = ${senderId} then ${now} else last_sent_at end`,
          unread: sql`unread + (user_id <> ${senderId})::integer`,
        })
        .where('conversationId', '=', conversationId),
    )
    .insertInto('messages')
    .values({ conversationId, position, senderId, clientId, body, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The position of the last message that was unread until now, if any. Hold the pair's lock. */
export async function stampRead(
  db: Database,
  { conversationId, userId, otherId, readUpTo }: Side,
  upTo: number | undefined,
  now: Date,
): Promise<number | undefined> {
  const { rows } = await sql<{ readUpTo: number }>`
    with stamped as (
      update messages set read_at = ${now}
      where conversation_id = ${conversationId} and position > ${readUpTo}
        and position <= ${upTo ?? lastPosition(conversationId)}
        and sender_id = ${otherId} and read_at is null
      returning position
    ), total as (select count(*) as amount, max(position) as last from stamped)
    update conversation_sides set unread = unread - total.amount, read_up_to = total.last
    from total where total.amount > 0 and conversation_id = ${conversationId} and user_id = ${userId}
    returning read_up_to`.execute(db);
  return rows[0]?.readUpTo;
}
