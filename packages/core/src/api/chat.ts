import { z } from 'zod';
import { CHAT_RIGHTS } from '../rules/chat';
import { defineRoute } from './route';
import { card, id, instant, pageOf, pageQuery } from './shapes';

const message = z.object({
  id,
  conversationId: id,
  /** Counts from 1 in each conversation, without gaps: a client can tell that it missed one. */
  position: z.int(),
  senderId: id,
  clientId: z.string(),
  body: z.string(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type Message = z.output<typeof message>;

/** Unless the status is `visible`, the name is a stand-in and there is no photo. */
const partner = card
  .pick({ id: true, displayName: true, photo: true, online: true })
  .extend({ status: z.enum(['visible', 'unavailable', 'deleted']) });
export type Partner = z.output<typeof partner>;

const conversation = z.object({
  id,
  memberIds: z.array(id),
  member: partner,
  lastMessage: message.nullable(),
  lastMessageAt: instant.nullable(),
  unreadCount: z.int(),
});
export type Conversation = z.output<typeof conversation>;

const conversationDetail = conversation.extend({ chat: z.enum(CHAT_RIGHTS), matched: z.boolean() });
export type ConversationDetail = z.output<typeof conversationDetail>;

const messagePage = pageOf(message).extend({
  /** The position up to which the other member has read. */
  readUpTo: z.int(),
});
export type MessagePage = z.output<typeof messagePage>;

const params = z.object({ id });

export const chatApi = {
  open: defineRoute({
    method: 'POST',
    path: '/conversations',
    summary: "The pair's one conversation, made if need be",
    body: z.object({ memberId: id }),
    response: z.object({ id }),
  }),
  list: defineRoute({
    method: 'GET',
    path: '/conversations',
    summary: 'Conversations, the latest first',
    query: pageQuery.extend({ show: z.enum(['all', 'unread']).default('all') }),
    response: pageOf(conversation),
  }),
  unread: defineRoute({
    method: 'GET',
    path: '/conversations/unread',
    summary: 'How many conversations have unread messages, up to 100',
    response: z.object({ count: z.int() }),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One conversation, and whether the caller may write in it',
    params,
    response: conversationDetail,
  }),
  messages: defineRoute({
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: "A conversation's messages, the newest first",
    params,
    query: pageQuery,
    response: messagePage,
  }),
};
