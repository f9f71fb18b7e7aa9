import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** False while the app is in the background, or its browser tab is hidden. */
export function useIsInFront(): boolean {
  return useSyncExternalStore(subscribe, () => focusManager.isFocused());
}
