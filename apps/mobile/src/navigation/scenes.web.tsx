import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useRef, type ReactElement } from 'react';

// Under an opaque screen the one before loses its size, and its list its scroll position.
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

const SHOWN = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;
const COVERED = { ...SHOWN, visibility: 'hidden' } as const;

/** A covered screen or tab is out of the keyboard's reach, and returns with its layout and focus. */
function Scene({ children }: { children: ReactElement }): ReactElement {
  const shown = useIsFocused();
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    // A tab that was just chosen keeps the focus.
    if (shown && document.activeElement === document.body)
      lastFocused.current?.focus({ preventScroll: true });
  }, [shown]);

  return (
    <div style={shown ? SHOWN : COVERED} onFocus={({ target }) => (lastFocused.current = target)}>
      {children}
    </div>
  );
}

export function sceneLayout({ children }: { children: ReactElement }): ReactElement {
  return <Scene>{children}</Scene>;
}
