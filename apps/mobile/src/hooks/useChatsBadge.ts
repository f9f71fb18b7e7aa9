import { useQuery } from '@tanstack/react-query';
import { chatApi } from '@td/core/api/chat';
import { call } from '../services/api/client';
import { INBOX_KEY } from './useConversations';

/** How many conversations have unread messages. */
export function useChatsBadge(): number {
  const { data } = useQuery({
    queryKey: [...INBOX_KEY, 'badge'],
    queryFn: ({ signal }) => call(chatApi.unread, { signal }),
  });
  return data?.count ?? 0;
}
