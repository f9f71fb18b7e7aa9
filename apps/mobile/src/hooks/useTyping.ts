import { useEffect, useRef, useState } from 'react';
import { link, onFrame } from '../services/socket';
import { useMe } from './useMe';

const SIGNAL_EVERY_MS = 3000;
const SHOW_FOR_MS = 5000;

/** Whether the other member is typing. It ends with their message, or by itself. */
export function useIsPartnerTyping(conversationId: string): boolean {
  const { id: myId } = useMe();
  const [isTyping, setTyping] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopListening = onFrame((frame) => {
      if (frame.type === 'typing' && frame.conversationId === conversationId) {
        setTyping(true);
        clearTimeout(timer);
        timer = setTimeout(() => setTyping(false), SHOW_FOR_MS);
      }
      if (frame.type === 'message.new' && frame.message.conversationId === conversationId) {
        if (frame.message.senderId !== myId) setTyping(false);
      }
    });
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, [conversationId, myId]);

  return isTyping;
}

/** Call the result with each change of the field. An empty field starts the interval afresh. */
export function useTypingSignal(conversationId: string): (text: string) => void {
  const signalledAt = useRef(0);
  return (text) => {
    if (text === '') {
      signalledAt.current = 0;
    } else if (Date.now() - signalledAt.current >= SIGNAL_EVERY_MS) {
      signalledAt.current = Date.now();
      link.send({ type: 'typing', conversationId });
    }
  };
}
