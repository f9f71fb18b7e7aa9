import type { Message, MessagePage } from '@td/core/api/chat';

/** An unbroken run of a conversation's messages, oldest first. Nothing here can leave a hole. */
export interface History {
  messages: Message[];
  /** Fetches the page before the first message, or is null at the conversation's start. */
  olderCursor: string | null;
  /** The position up to which the other member has read. */
  readUpTo: number;
}

export function lastPosition({ messages }: History): number {
  return messages[messages.length - 1]?.position ?? 0;
}

const oldestFirst = (page: MessagePage): Message[] => [...page.items].reverse();

/** If more was missed than a page holds, the run starts again from it and the rest is older. */
export function withNewestPage(held: History | undefined, page: MessagePage): History {
  const messages = oldestFirst(page);
  const readUpTo = Math.max(page.readUpTo, held?.readUpTo ?? 0);
  if (!held || (messages[0]?.position ?? 1) > lastPosition(held) + 1) {
    return { messages, olderCursor: page.nextCursor, readUpTo };
  }
  const missed = messages.filter(({ position }) => position > lastPosition(held));
  return { ...held, messages: [...held.messages, ...missed], readUpTo };
}

export function withOlderPage(held: History, page: MessagePage): History {
  const adjoins = page.items[0]?.position === (held.messages[0]?.position ?? 0) - 1;
  if (!adjoins) return held;
  const messages = [...oldestFirst(page), ...held.messages];
  return { ...held, messages, olderCursor: page.nextCursor };
}

/** Undefined when a message before this one was missed, and has to be fetched first. */
export function withMessage(held: History, message: Message): History | undefined {
  const step = message.position - lastPosition(held);
  if (step > 1) return undefined;
  return step === 1 ? { ...held, messages: [...held.messages, message] } : held;
}

export function withReadUpTo(held: History, upTo: number): History {
  return { ...held, readUpTo: Math.max(held.readUpTo, upTo) };
}
