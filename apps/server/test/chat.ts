import { randomUUID } from 'node:crypto';
import { findSideTowards, insertConversation } from '../src/features/chat/conversation-queries';
import { appendMessage } from '../src/features/chat/message-queries';
import type { Parts } from '../src/platform/platform';

type Someone = { id: string };

/** Writes messages straight into the pair's conversation, with no check or event. Returns its id. */
export async function addMessages(
  { db, clock }: Parts<'db' | 'clock'>,
  sender: Someone,
  recipient: Someone,
  ...bodies: string[]
) {
  const side = await findSideTowards(db, sender.id, recipient.id);
  const conversationId =
    side?.conversationId ?? (await insertConversation(db, sender.id, recipient.id));
  for (const body of bodies) {
    await appendMessage(
      db,
      sender.id,
      { conversationId, clientId: randomUUID(), body },
      clock.now(),
    );
  }
  return conversationId;
}
