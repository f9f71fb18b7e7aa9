import { useLayoutEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type OnLayout = (event: LayoutChangeEvent) => void;

/**
 * Gives a late layout event to the current handler, and to none after unmounting. FlashList's
 * handlers hold an index, and throw if the list has shrunk past it since.
 */
export function useCurrentOnLayout(onLayout: OnLayout | undefined): OnLayout {
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => {
      handler.current = undefined;
    };
  }, [onLayout]);
  return (event) => handler.current?.(event);
}
