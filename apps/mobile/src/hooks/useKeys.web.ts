import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTopOverlay } from '../store/overlays';
import type { KeyHandlers } from './useKeys';

export function useKeys(handlers: KeyHandlers): void {
  const covered = useTopOverlay() !== undefined;
  const listening = useIsFocused() && !covered;

  useEffect(() => {
    if (!listening) return;
    const onKeyDown = (event: KeyboardEvent): void => {
      const handler = handlers[event.key];
      // A held key must not decide on member after member, and Alt with an arrow is the browser's.
      if (!handler || event.repeat || event.altKey || event.metaKey || event.ctrlKey) return;
      event.preventDefault();
      handler();
    };
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, [listening, handlers]);
}
