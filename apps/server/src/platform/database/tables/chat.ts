import type { Device } from '@td/core/api/push';
import type { Generated } from 'kysely';

export interface ChatTables {
  conversations: { id: Generated<string>; userA: string; userB: string };
  conversationSides: {
    conversationId: string;
    userId: string;
    otherId: string;
    lastSentAt: Date | null;
    activeAt: Date | null;
    unread: Generated<number>;
    readUpTo: Generated<number>;
  };
  messages: {
    id: Generated<string>;
    conversationId: string;
    position: number;
    senderId: string;
    clientId: string;
    body: string;
    createdAt: Date;
    readAt: Date | null;
  };
  devices: Device & { sessionId: string };
}
