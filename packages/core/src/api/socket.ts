import { z } from 'zod';
import type { Decision } from '../rules/likes';
import { memberText, TEXT_LIMITS } from '../rules/text';
import type { Message } from './chat';
import type { ErrorCode } from './errors';
import { id } from './shapes';

export const SOCKET_PATH = '/ws';

export const clientId = z.string().regex(/^[\x21-\x7e]{1,128}$/);

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
  z.object({
    type: z.literal('message.send'),
    clientId,
    conversationId: id,
    body: memberText(TEXT_LIMITS.message),
  }),
  z.object({ type: z.literal('typing'), conversationId: id }),
  // Without `upTo`, a message's position, everything so far is read.
  z.object({ type: z.literal('read'), conversationId: id, upTo: z.int32().min(0).optional() }),
]);
export type ClientFrame = z.output<typeof clientFrame>;
export type Draft = Omit<Extract<ClientFrame, { type: 'message.send' }>, 'type'>;

/** A part of what a member's app has loaded. The app's query keys start with these. */
export const TOPICS = ['me', 'members', 'likes', 'flirts', 'conversations'] as const;
export type Topic = (typeof TOPICS)[number];

/** Frames that name only ids, and so can cross between servers as they are. */
export type Notice =
  | { type: 'stale'; topics: Topic[] }
  // Names nobody: a free member must not learn who it was.
  | { type: 'like.new' }
  | { type: 'match.new'; memberId: string }
  | { type: 'flirt.new'; memberId: string }
  // The member's own doing, perhaps on another device.
  | { type: 'swipe.made'; memberId: string; decision: Decision }
  | { type: 'swipe.undone'; memberId: string }
  | { type: 'typing'; conversationId: string }
  | { type: 'read'; conversationId: string; upTo: number }
  // The member has read it themselves, perhaps on another device.
  | { type: 'conversation.seen'; conversationId: string };

export type ServerFrame =
  | Notice
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'message.ack'; clientId: string; id: string }
  | { type: 'message.new'; message: Message }
  | { type: 'error'; code: ErrorCode; message: string; clientId?: string; retryAt?: string };
