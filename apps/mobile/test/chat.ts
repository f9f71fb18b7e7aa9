import type { ConversationDetail, Message, MessagePage } from '@td/core/api/chat';
import { anId } from './fixtures';

export const aConversation = (
  conversation: Partial<ConversationDetail> = {},
): ConversationDetail => ({
  id: anId(),
  memberIds: [],
  member: { id: anId(), displayName: 'Wren', photo: null, online: false, status: 'visible' },
  lastMessage: null,
  lastMessageAt: null,
  unreadCount: 0,
  chat: 'open',
  matched: true,
  ...conversation,
});

/** From the other member, unless `message` says otherwise. */
export const aMessage = (
  { id, member }: ConversationDetail,
  position: number,
  message: Partial<Message> = {},
): Message => ({
  id: `message-${position}`,
  conversationId: id,
  position,
  senderId: member.id,
  clientId: `client-${position}`,
  body: `Message ${position}`,
  createdAt: '2027-01-15T12:00:00.000Z',
  readAt: null,
  ...message,
});

/** The whole of a short history, given oldest first. */
export const pageOf = (...messages: Message[]): MessagePage => ({
  items: [...messages].reverse(),
  nextCursor: null,
  readUpTo: 0,
});
