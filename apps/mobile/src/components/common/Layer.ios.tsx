import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { LayerProps } from './Layer';

/** iOS presents only one of two sibling modals, but stacks any number of window overlays. */
export function Layer({ onClose, children }: LayerProps): ReactNode {
  // Unlike a modal, an overlay would leave the screen's keyboard up, over itself.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
