import type { ConversationDetail } from '@td/core/api/chat';
import { useMemo } from 'react';
import { isFailure } from '../services/api/failure';
import { threadOf, type Bubble } from '../services/chat/thread';
import { useOutbox } from '../store/outbox';
import { useConversation } from './useConversations';
import { useHistory, type OlderMessages } from './useHistory';
import { useMe } from './useMe';
import { useReadReceipts } from './useReadReceipts';

export interface ThreadState {
  /** Whatever this is, `bubbles` holds the member's own unsent messages. */
  status: 'loading' | 'failed' | 'unavailable' | 'ready';
  conversation: ConversationDetail | undefined;
  bubbles: Bubble[];
  older: OlderMessages;
  error: Error | null;
  retry: () => unknown;
}

/** An open conversation. Showing it marks it as read. */
export function useThread(id: string): ThreadState {
  const { id: myId } = useMe();
  const detail = useConversation(id);
  const { query, older } = useHistory(id);
  const outbox = useOutbox(({ messages }) => messages);

  const queries = [detail, query];
  const isGone = queries.some(({ error }) => isFailure(error, 'unavailable', 'invalid'));
  const failed = queries.find(({ data, isError, isPaused }) => !data && (isError || isPaused));
  const history = isGone || !detail.data ? undefined : query.data;
  useReadReceipts(id, history);

  const bubbles = useMemo(() => {
    const waiting = outbox.filter(
      ({ conversationId, state }) =>
        conversationId === id && (history !== undefined || state !== 'sent'),
    );
    return threadOf(myId, history, waiting);
  }, [myId, history, outbox, id]);

  const loaded = history ? 'ready' : 'loading';
  return {
    status: isGone ? 'unavailable' : failed ? 'failed' : loaded,
    conversation: isGone ? undefined : detail.data,
    bubbles,
    older: history ? older : { ...older, state: 'none' },
    error: failed?.error ?? null,
    retry: () => Promise.all([detail.refetch(), query.refetch()]),
  };
}
