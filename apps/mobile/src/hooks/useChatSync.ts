import type { ServerFrame } from '@td/core/api/socket';
import { useEffect } from 'react';
import { withMessage, withReadUpTo, type History } from '../services/chat/history';
import { onFrame } from '../services/socket';
import { refetchChanged } from '../services/socket/refetch';
import { openOutbox } from '../store/outbox';
import { INBOX_KEY } from './useConversations';
import { editHistory, historyKey } from './useHistory';
import { useMe } from './useMe';

function applyOrFetch(conversationId: string, edit: (held: History) => History | undefined): void {
  if (!editHistory(conversationId, edit)) refetchChanged(historyKey(conversationId));
}

function apply(frame: ServerFrame): void {
  switch (frame.type) {
    case 'message.new':
      applyOrFetch(frame.message.conversationId, (held) => withMessage(held, frame.message));
      refetchChanged(INBOX_KEY);
      break;
    case 'read':
      applyOrFetch(frame.conversationId, (held) => withReadUpTo(held, frame.upTo));
      break;
    case 'conversation.seen':
      refetchChanged(INBOX_KEY);
      break;
    case 'error':
      // The conversation has closed since it was loaded.
      if (frame.code === 'unavailable' || frame.code === 'forbidden') {
        refetchChanged(['conversations']);
      }
  }
}

/** Sends what waits in the outbox and takes in what arrives, whichever screen is open. */
export function useChatSync(): void {
  const { id } = useMe();
  useEffect(() => openOutbox(id), [id]);
  useEffect(() => onFrame(apply), []);
}
