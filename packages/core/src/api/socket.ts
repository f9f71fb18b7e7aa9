import { z } from 'zod';
import { memberText, TEXT_LIMITS } from '../rules/text';
import type { ErrorCode } from './errors';
import { id, instant } from './shapes';

export const SOCKET_PATH = '/ws';

export const message = z.object({
  id,
  conversationId: id,
  senderId: id,
  clientId: z.string(),
  body: z.string(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type Message = z.output<typeof message>;

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
  z.object({
    type: z.literal('message.send'),
    clientId: z.string().regex(/^[\x21-\x7e]{1,128}$/),
    conversationId: id,
    body: memberText(TEXT_LIMITS.message),
  }),
  z.object({ type: z.literal('typing'), conversationId: id }),
  z.object({ type: z.literal('read'), conversationId: id }),
]);
export type ClientFrame = z.output<typeof clientFrame>;

/** A part of what a member's app has loaded. The app's query keys start with these. */
export type Topic = 'me' | 'members' | 'likes' | 'flirts' | 'conversations';

/** Frames that name only ids, and so can cross between servers as they are. */
export type Notice =
  | { type: 'stale'; topics: Topic[] }
  // Names nobody: a free member must not learn who it was.
  | { type: 'like.new' }
  | { type: 'match.new'; memberId: string }
  | { type: 'flirt.new'; memberId: string }
  | { type: 'typing'; conversationId: string }
  | { type: 'read'; conversationId: string };

export type ServerFrame =
  | Notice
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'message.ack'; clientId: string; id: string }
  | { type: 'message.new'; message: Message }
  | { type: 'error'; code: ErrorCode; clientId?: string; retryAt?: string };
