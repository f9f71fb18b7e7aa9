import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { chatApi, type Conversation, type ConversationDetail } from '@td/core/api/chat';
import { call } from '../services/api/client';
import { usePagedQuery, type Paged } from './usePagedQuery';

/** The lists and the badge, which every message changes. */
export const INBOX_KEY = ['conversations', 'inbox'];

const conversationKey = (id: string): QueryKey => ['conversations', 'detail', id];

const idOf = ({ id }: Conversation): string => id;

export function useConversations(show: 'all' | 'unread'): Paged<Conversation> {
  return usePagedQuery({
    queryKey: [...INBOX_KEY, show],
    fetchPage: (cursor, signal) => call(chatApi.list, { query: { show, cursor }, signal }),
    keyOf: idOf,
  });
}

export function useConversation(id: string): UseQueryResult<ConversationDetail> {
  return useQuery({
    queryKey: conversationKey(id),
    queryFn: ({ signal }) => call(chatApi.get, { params: { id }, signal }),
    staleTime: 0,
  });
}
