import type { KeyboardEvent } from 'react';
import type { KeyHandlers } from '../../hooks/useKeys';

export function keyProps(handlers: KeyHandlers): object {
  return {
    onKeyDown: (event: KeyboardEvent) => {
      const handler = handlers[event.key];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  };
}
