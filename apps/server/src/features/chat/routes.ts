import { chatApi } from '@td/core/api/chat';
import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';
import { countUnreadSides } from './conversation-queries';
import { getConversation, listConversations, openConversation } from './conversations';
import { readHistory } from './reading';

export function chatRoutes(route: Router, parts: Parts<'db' | 'clock' | 'secrets'>): void {
  route(chatApi.open, async ({ caller, body }) => ({
    id: await openConversation(parts, caller, body.memberId),
  }));

  route(chatApi.list, ({ caller, query }) => listConversations(parts, caller, query));

  route(chatApi.unread, async ({ caller }) => ({
    count: await countUnreadSides(parts.db, caller.id),
  }));

  route(chatApi.get, ({ caller, params }) => getConversation(parts, caller, params.id));

  route(chatApi.messages, ({ caller, params, query }) =>
    readHistory(parts, caller, params.id, query.cursor),
  );
}
