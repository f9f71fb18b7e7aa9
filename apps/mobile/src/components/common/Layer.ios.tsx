import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { LayerProps } from './Layer';

/** iOS presents only one of two sibling modals, but stacks any number of window overlays. */
export function Layer({ onClose, children }: LayerProps): ReactNode {
  // Unlike a modal, an overlay would leave the screen's keyboard up, over itself.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  // The app switcher's blur covers only the window's first view, and an overlay lies above that.
  const [concealed, setConcealed] = useState(
    AppState.currentState === 'inactive' || AppState.currentState === 'background',
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setConcealed(state !== 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, concealed && styles.concealed]}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({ concealed: { opacity: 0 } });
