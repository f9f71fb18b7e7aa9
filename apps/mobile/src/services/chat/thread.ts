import { isSameDay } from 'date-fns/isSameDay';
import type { History } from './history';
import type { Outgoing } from './outbox';

/** A message as the conversation shows it, whether the server has it or not. */
export interface Bubble {
  /** The same before and after the server confirms it. */
  key: string;
  clientId: string;
  body: string;
  createdAt: string;
  state: Outgoing['state'] | 'read' | 'received';
  /** It is the first of its day, and so has the date above it. */
  startsDay: boolean;
}

/** Confirmed messages, then those still in the outbox, each exactly once. */
export function threadOf(myId: string, history: History | undefined, outbox: Outgoing[]): Bubble[] {
  const keyOf = (senderId: string, clientId: string): string => `${senderId}:${clientId}`;
  const { messages = [], readUpTo = 0 } = history ?? {};

  const confirmed = messages.map(({ senderId, clientId, body, createdAt, position }) => {
    const tick = position <= readUpTo ? 'read' : 'sent';
    const state = senderId === myId ? tick : 'received';
    return { key: keyOf(senderId, clientId), clientId, body, createdAt, state } as const;
  });
  const shown = new Set(confirmed.map(({ key }) => key));
  const waiting = outbox
    .map((message) => ({ ...message, key: keyOf(myId, message.clientId) }))
    .filter(({ key }) => !shown.has(key));

  return [...confirmed, ...waiting].map((bubble, index, all) => {
    const before = all[index - 1];
    return { ...bubble, startsDay: !before || !isSameDay(before.createdAt, bubble.createdAt) };
  });
}
