import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

// Under an opaque screen the one before loses its size, and its list its scroll position.
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

const SHOWN = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;
const COVERED = { ...SHOWN, visibility: 'hidden' } as const;

/** A covered screen or tab keeps its layout, but is out of the keyboard's reach. */
function Scene({ children }: { children: ReactElement }): ReactElement {
  return <div style={useIsFocused() ? SHOWN : COVERED}>{children}</div>;
}

export function sceneLayout({ children }: { children: ReactElement }): ReactElement {
  return <Scene>{children}</Scene>;
}
