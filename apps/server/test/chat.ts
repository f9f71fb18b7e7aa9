import { randomUUID } from 'node:crypto';
import { chatApi, type Message } from '@td/core/api/chat';
import { findSideTowards, insertConversation } from '../src/features/chat/conversation-queries';
import { appendMessage } from '../src/features/chat/message-queries';
import type { Parts } from '../src/platform/platform';
import { like } from './likes';
import type { MemberTraits, TestMember } from './members';
import type { TestServer } from './server';
import { connect } from './socket';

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

/** Two matched members, by default both VIP, with an open conversation and a socket each. */
export async function chattingPair(
  server: TestServer,
  adaTraits: MemberTraits = {},
  boTraits: MemberTraits = {},
) {
  const ada = await server.addMember({ displayName: 'Ada', plan: 'month', ...adaTraits });
  const bo = await server.addMember({ displayName: 'Bo', plan: 'month', ...boTraits });
  await like(ada, bo);
  await like(bo, ada);
  const { id } = await ada.call(chatApi.open, { body: { memberId: bo.id } });
  return {
    ada,
    bo,
    id,
    adaSocket: await connect(server, ada),
    boSocket: await connect(server, bo),
  };
}

/** Every message of a conversation, oldest first, read a page at a time. */
export async function historyOf(member: TestMember, id: string) {
  const messages: Message[] = [];
  let cursor: string | undefined;
  do {
    const page = await member.call(chatApi.messages, { params: { id }, query: { cursor } });
    messages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return messages.reverse();
}

export const bodiesOf = async (member: TestMember, id: string) =>
  (await historyOf(member, id)).map(({ body }) => body);

export const numbered = (count: number, prefix = 'Message') =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
