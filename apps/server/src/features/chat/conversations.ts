import type { Conversation, ConversationDetail, Partner } from '@td/core/api/chat';
import { PAGE_SIZE, type Page } from '@td/core/api/shapes';
import { chatRight } from '@td/core/rules/chat';
import { sql, type SqlBool } from 'kysely';
import { lockPair } from '../../platform/database/locks';
import type { Member } from '../../platform/http/caller';
import { openPager } from '../../platform/paging';
import type { Parts } from '../../platform/platform';
import { positionOf, timePosition } from '../../platform/time-position';
import { toCard } from '../members/cards';
import { visibleMembers } from '../members/queries';
import {
  findDeletedAmong,
  findSideTowards,
  findTies,
  insertConversation,
  listSide,
  listSides,
  type Side,
} from './conversation-queries';
import { findLastMessages, toMessage } from './message-queries';
import { requireRightToWrite, requireSide } from './permission';

const STAND_IN_NAMES = { deleted: 'Deleted member', unavailable: 'Unavailable member' };

export async function openConversation(
  { db, clock }: Parts<'db' | 'clock'>,
  caller: Member,
  memberId: string,
): Promise<string> {
  return db.transaction().execute(async (trx) => {
    await lockPair(trx, caller.id, memberId);
    const now = clock.now();
    await requireRightToWrite(trx, caller, memberId, now, 'vip_required');
    const side = await findSideTowards(trx, caller.id, memberId);
    const opened = side?.conversationId ?? (await insertConversation(trx, caller.id, memberId));
    await listSide(trx, caller.id, opened, now);
    return opened;
  });
}

/** Loads what these sides show, in a fixed number of queries, and returns what puts it together. */
async function loadDescriber(
  { db, clock }: Parts<'db' | 'clock'>,
  caller: Member,
  sides: Side[],
): Promise<(side: Side) => Conversation> {
  const now = clock.now();
  const otherIds = sides.map(({ otherId }) => otherId);
  const [visible, lastMessages] = await Promise.all([
    visibleMembers(db, caller, now)
      .where(sql<SqlBool>`profiles.user_id = any(${otherIds})`)
      .execute(),
    findLastMessages(
      db,
      sides.map(({ conversationId }) => conversationId),
    ),
  ]);
  const deleted = visible.length < sides.length ? await findDeletedAmong(db, otherIds) : [];

  const partner = (memberId: string): Partner => {
    const row = visible.find((candidate) => candidate.memberId === memberId);
    if (row) return { ...toCard(row, caller, now), status: 'visible' };
    const status = deleted.includes(memberId) ? 'deleted' : 'unavailable';
    return {
      id: memberId,
      displayName: STAND_IN_NAMES[status],
      photo: null,
      online: false,
      status,
    };
  };

  return ({ conversationId, userId, otherId, unread }) => {
    const last = lastMessages.find((message) => message.conversationId === conversationId);
    const lastMessage = last ? toMessage(last) : null;
    return {
      id: conversationId,
      memberIds: [userId, otherId],
      member: partner(otherId),
      lastMessage,
      lastMessageAt: lastMessage?.createdAt ?? null,
      unreadCount: unread,
    };
  };
}

export async function listConversations(
  parts: Parts<'db' | 'clock' | 'secrets'>,
  caller: Member,
  { show, cursor }: { show: 'all' | 'unread'; cursor?: string },
): Promise<Page<Conversation>> {
  const list = `conversations:${show}`;
  const pager = openPager(parts.secrets, timePosition, { viewerId: caller.id, list, cursor });
  const unreadOnly = show === 'unread';
  const sides = await listSides(parts.db, caller.id, { unreadOnly, after: pager.after });
  return pager.page(
    sides,
    await loadDescriber(parts, caller, sides.slice(0, PAGE_SIZE)),
    ({ activeAt, conversationId }) => positionOf({ createdAt: activeAt, id: conversationId }),
  );
}

export async function getConversation(
  parts: Parts<'db' | 'clock'>,
  caller: Member,
  conversationId: string,
): Promise<ConversationDetail> {
  const side = await requireSide(parts.db, caller, conversationId);
  const conversation = (await loadDescriber(parts, caller, [side]))(side);
  if (conversation.member.status !== 'visible') {
    return { ...conversation, chat: 'closed', matched: false };
  }
  const ties = await findTies(parts.db, caller.id, side.otherId);
  return { ...conversation, chat: chatRight(ties, caller.entitlement.vip), matched: ties.matched };
}
