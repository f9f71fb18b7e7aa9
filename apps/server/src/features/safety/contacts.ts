/** Whose Likes, Flirts and Chats a member appears in, and so who must hear when they vanish. */
import { onlineSince } from '@td/core/rules/presence';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { Parts } from '../../platform/platform';
import { LISTS_CHANGED } from '../members/notices';
import { isEstranged } from '../members/visibility';

function contactsOf(userId: string): RawBuilder<{ id: string }> {
  return sql`
    select id from (
      select to_user as id from swipes where from_user = ${userId} and in_force and decision = 'like'
      union all
      select from_user from swipes where to_user = ${userId} and in_force and decision = 'like'
      union all select to_user from flirts where from_user = ${userId}
      union all select from_user from flirts where to_user = ${userId}
      union all select other_id from conversation_sides where user_id = ${userId}
    ) contact where not ${isEstranged(userId, sql`contact.id`)}`;
}

export async function showsInListsOf(
  db: Database,
  userId: string,
  otherId: string,
): Promise<boolean> {
  const { rows } = await sql`${contactsOf(userId)} and id = ${otherId} limit 1`.execute(db);
  return rows.length > 0;
}

/**
 * Call it after a member has left or come back. Those who are not online reload anyway when they
 * next open the app.
 */
export async function refreshContacts(
  { db, clock, events }: Parts<'db' | 'clock' | 'events'>,
  userId: string,
): Promise<void> {
  const contacts = await db
    .selectFrom('presence')
    .select('userId')
    .where('lastActiveAt', '>=', onlineSince(clock.now()))
    .where('userId', 'in', sql<string>`(${contactsOf(userId)})`)
    .execute();
  for (const contact of contacts) events.publish(contact.userId, LISTS_CHANGED);
}
