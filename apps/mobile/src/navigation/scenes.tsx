import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'ios_from_right',
  // From iOS 26 a pull to the right anywhere goes back, but here it likes, slides or moves a photo.
  fullScreenGestureEnabled: false,
};

/** Wraps every screen. A phone hides covered screens by itself. */
export function sceneLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
