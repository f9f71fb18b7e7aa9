import { EventEmitter } from 'node:events';
import type { Notice } from '@td/core/api/socket';

/** Ids only: an event crosses servers in a NOTIFY payload, which holds 8,000 bytes. */
export type MemberEvent =
  | Notice
  | { type: 'message.stored'; messageId: string; conversationId: string; senderId: string }
  /** One of the account's sign-ins ended or its status changed: open sockets must check theirs. */
  | { type: 'access.changed' };

type PublishListener = (userId: string, event: MemberEvent) => void;

export interface Events {
  /** Reaches the member's sockets on every server. Call it after the commit. */
  publish: PublishListener;
  /** Returns the function that unsubscribes. */
  subscribe: (userId: string, listener: (event: MemberEvent) => void) => () => void;
  /** Hears what this server publishes, so that each event is heard once in a deployment. */
  onPublish: (listener: PublishListener) => void;
  /** Fires when events from other servers may have been missed. */
  onGap: (listener: () => void) => void;
}

/** The side of Events that a relay between servers uses. */
export interface EventHub extends Events {
  deliver: PublishListener;
  reportGap: () => void;
}

export function createEventHub(): EventHub {
  const members = new EventEmitter<Record<string, [MemberEvent]>>().setMaxListeners(0);
  const hub = new EventEmitter<{ publish: [string, MemberEvent]; gap: [] }>();

  return {
    publish(userId, event) {
      members.emit(userId, event);
      hub.emit('publish', userId, event);
    },
    subscribe(userId, listener) {
      members.on(userId, listener);
      return () => members.off(userId, listener);
    },
    onPublish: (listener) => hub.on('publish', listener),
    onGap: (listener) => hub.on('gap', listener),
    deliver: (userId, event) => members.emit(userId, event),
    reportGap: () => hub.emit('gap'),
  };
}
