import type { MessagePage } from '@td/core/api/chat';
import { z } from 'zod';
import { lockPair } from '../../platform/database/locks';
import type { Member } from '../../platform/http/caller';
import { openPager } from '../../platform/paging';
import type { Parts } from '../../platform/platform';
import { findSideTowards } from './conversation-queries';
import { listMessages, stampRead, toMessage } from './message-queries';
import { requireSide } from './permission';

const messagePosition = z.int();

export async function readHistory(
  { db, secrets }: Parts<'db' | 'secrets'>,
  caller: Member,
  conversationId: string,
  cursor: string | undefined,
): Promise<MessagePage> {
  const { otherId } = await requireSide(db, caller, conversationId);
  const list = `messages:${conversationId}`;
  const pager = openPager(secrets, messagePosition, { viewerId: caller.id, list, cursor });
  const [rows, otherSide] = await Promise.all([
    listMessages(db, conversationId, pager.after),
    findSideTowards(db, otherId, caller.id),
  ]);
  const page = pager.page(rows, toMessage, ({ position }) => position);
  return { ...page, readUpTo: otherSide?.readUpTo ?? 0 };
}

export async function markRead(
  { db, clock, events }: Parts<'db' | 'clock' | 'events'>,
  caller: Member,
  { conversationId, upTo }: { conversationId: string; upTo?: number },
): Promise<void> {
  const side = await requireSide(db, caller, conversationId);
  if (side.unread === 0) return;
  const readUpTo = await db.transaction().execute(async (trx) => {
    await lockPair(trx, caller.id, side.otherId);
    return stampRead(trx, side, upTo, clock.now());
  });
  if (readUpTo === undefined) return;
  events.publish(side.otherId, { type: 'read', conversationId, upTo: readUpTo });
  events.publish(caller.id, { type: 'conversation.seen', conversationId });
}
