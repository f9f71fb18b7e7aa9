import { clientFrame, clientId, type ClientFrame, type ServerFrame } from '@td/core/api/socket';
import { z } from 'zod';
import type { Member } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { Refusal } from '../../platform/refusal';
import { markRead } from '../chat/reading';
import { sendMessage, signalTyping } from '../chat/sending';

const withClientId = z.object({ clientId });

/** Undefined for anything that is not JSON. */
export function decode(data: Buffer): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    return undefined;
  }
}

export function validate(value: unknown): ClientFrame {
  const { data, error } = clientFrame.safeParse(value);
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => [...path, message].join(': '));
  throw new Refusal('invalid', problems.join(' '));
}

/** Names the refused message even when the rest of its frame is bad, so that no queue waits on it. */
export function errorFrame({ code, message, details }: Refusal, refused?: unknown): ServerFrame {
  const named = withClientId.safeParse(refused).data;
  return { type: 'error', code, message, ...named, retryAt: details.retryAt?.toISOString() };
}

interface Replies {
  now: (frame: ServerFrame) => void;
  /** Behind the events that are on their way out, so that its arrival proves theirs. */
  afterEvents: (frame: ServerFrame) => void;
}

export async function act(
  parts: Parts<'db' | 'clock' | 'events'>,
  caller: Member,
  frame: ClientFrame,
  reply: Replies,
): Promise<void> {
  switch (frame.type) {
    case 'message.send':
      return sendMessage(parts, caller, frame, (id) =>
        reply.now({ type: 'message.ack', clientId: frame.clientId, id }),
      );
    case 'typing':
      return signalTyping(parts, caller, frame.conversationId);
    case 'read':
      return markRead(parts, caller, frame);
    case 'ping':
      reply.afterEvents({ type: 'pong' });
      return;
    case 'auth':
      throw new Refusal('invalid', 'This socket is signed in already.');
  }
}
