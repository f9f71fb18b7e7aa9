import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { History } from '../services/chat/history';
import { link, onFrame } from '../services/socket';
import { useIsInFront } from './useIsInFront';
import { useMe } from './useMe';

/** Marks as read what the member has on screen, and nothing that arrives after it. */
export function useReadReceipts(conversationId: string, history: History | undefined): void {
  const { id: myId } = useMe();
  const isFocused = useIsFocused();
  const isLooking = useIsInFront() && isFocused;
  const received = history?.messages.filter(({ senderId }) => senderId !== myId);
  // With none of theirs on the loaded pages, older ones may still be unread.
  const upTo = (received?.pop() ?? history?.messages[0])?.position;

  useEffect(() => {
    if (!isLooking || upTo === undefined) return;
    const report = (): boolean => link.send({ type: 'read', conversationId, upTo });
    report();
    return onFrame((frame) => {
      if (frame.type === 'ready') report();
    });
  }, [conversationId, isLooking, upTo]);
}
