import type { Draft } from '@td/core/api/socket';
import { millisecondsInMinute } from 'date-fns/constants';
import { latestCredibleEnd } from '../../platform/clock';
import type { Database } from '../../platform/database/database';
import { lock, lockPair } from '../../platform/database/locks';
import type { Member } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { Refusal } from '../../platform/refusal';
import { findReadableSide } from './conversation-queries';
import { appendMessage, findByClientId, findNthSentAt, type MessageRow } from './message-queries';
import { requireRightToWrite, requireSide } from './permission';

const MESSAGES_A_MINUTE = 60;

/** Counts stored messages, so that a refusal or a resend costs nothing. */
async function requireRoom(db: Database, senderId: string, now: Date): Promise<void> {
  const since = new Date(now.getTime() - millisecondsInMinute);
  const oldest = await findNthSentAt(db, senderId, MESSAGES_A_MINUTE, {
    since,
    until: latestCredibleEnd(now, 0),
  });
  if (!oldest) return;
  throw new Refusal('rate_limited', `The limit is ${MESSAGES_A_MINUTE} messages a minute.`, {
    retryAt: new Date(oldest.getTime() + millisecondsInMinute),
  });
}

interface Stored {
  message: MessageRow;
  /** Undefined for a message that had been stored before. */
  recipientId?: string;
}

function store(
  { db, clock }: Parts<'db' | 'clock'>,
  sender: Member,
  draft: Draft,
): Promise<Stored> {
  return db.transaction().execute(async (trx) => {
    await lock(trx, `messages:${sender.id}`);
    // Before any other check: what was delivered must not show as failed because its ack was lost.
    const earlier = await findByClientId(trx, sender.id, draft.clientId);
    if (earlier) return { message: earlier };

    const { otherId } = await requireSide(trx, sender, draft.conversationId);
    await lockPair(trx, sender.id, otherId);
    const now = clock.now();
    await requireRightToWrite(trx, sender, otherId, now);
    await requireRoom(trx, sender.id, now);
    return { message: await appendMessage(trx, sender.id, draft, now), recipientId: otherId };
  });
}

/** `acknowledge` gets the message's id after the commit, and before any event about it goes out. */
export async function sendMessage(
  parts: Parts<'db' | 'clock' | 'events'>,
  sender: Member,
  draft: Draft,
  acknowledge: (id: string) => void,
): Promise<void> {
  const { message, recipientId } = await store(parts, sender, draft);
  const { id: messageId, conversationId, senderId } = message;
  acknowledge(messageId);

  if (recipientId) {
    for (const userId of [recipientId, senderId]) {
      parts.events.publish(userId, { type: 'message.stored', messageId, conversationId, senderId });
    }
    return;
  }
  // The first attempt's server may have died between its commit and its events.
  const side = await findReadableSide(parts.db, senderId, conversationId);
  for (const userId of side ? [side.otherId, senderId] : []) {
    parts.events.publish(userId, { type: 'stale', topics: ['conversations'] });
  }
}

export async function signalTyping(
  { db, clock, events }: Parts<'db' | 'clock' | 'events'>,
  sender: Member,
  conversationId: string,
): Promise<void> {
  const { otherId } = await requireSide(db, sender, conversationId);
  await requireRightToWrite(db, sender, otherId, clock.now());
  events.publish(otherId, { type: 'typing', conversationId });
}
