import type { Generated } from 'kysely';

export interface ChatTables {
  conversations: { id: Generated<string>; userA: string; userB: string };
  conversationSides: {
    conversationId: string;
    userId: string;
    otherId: string;
    lastSentAt: Date | null;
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
}
