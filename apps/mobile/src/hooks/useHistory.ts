import { useMutation, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { chatApi } from '@td/core/api/chat';
import { call } from '../services/api/client';
import { withNewestPage, withOlderPage, type History } from '../services/chat/history';
import { queryClient } from '../services/queryClient';
import { dropFromOutbox, useOutbox } from '../store/outbox';
import type { Paged } from './usePagedQuery';

export const historyKey = (id: string): QueryKey => ['conversations', 'history', id];

/** False when the history is not loaded, or `edit` cannot be applied to it. */
export function editHistory(id: string, edit: (held: History) => History | undefined): boolean {
  return (
    queryClient.setQueryData<History>(historyKey(id), (held) => held && edit(held)) !== undefined
  );
}

// Not an infinite query: its refetch would overwrite what the socket delivers meanwhile.
async function fetchNewest(id: string, signal: AbortSignal): Promise<History> {
  const acknowledged = useOutbox
    .getState()
    .messages.filter(({ conversationId, state }) => conversationId === id && state === 'sent');
  const page = await call(chatApi.messages, { params: { id }, query: {}, signal });
  const history = withNewestPage(queryClient.getQueryData(historyKey(id)), page);
  queryClient.setQueryData(historyKey(id), history);
  dropFromOutbox(...acknowledged.map(({ clientId }) => clientId));
  return history;
}

export interface OlderMessages {
  state: Paged<unknown>['nextPage'];
  load: () => void;
}

export function useHistory(id: string): { query: UseQueryResult<History>; older: OlderMessages } {
  const query = useQuery({
    queryKey: historyKey(id),
    queryFn: ({ signal }) => fetchNewest(id, signal),
    staleTime: 0,
    // Messages never change, and comparing a long run on each new one would be slow.
    structuralSharing: false,
  });
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (cursor: string) => call(chatApi.messages, { params: { id }, query: { cursor } }),
    onSuccess: (page) => editHistory(id, (held) => withOlderPage(held, page)),
  });

  const cursor = query.data?.olderCursor;
  const load = (): void => {
    if (cursor && !isPending) mutate(cursor);
  };
  if (!cursor) return { query, older: { state: 'none', load } };
  if (isError) return { query, older: { state: 'failed', load } };
  return { query, older: { state: isPending ? 'loading' : 'available', load } };
}
