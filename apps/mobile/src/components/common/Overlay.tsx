import { useEffect, useId, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, space } from '../../constants/theme';
import { stackOverlay, useIsCovered } from '../../store/overlays';
import { Layer, type LayerProps } from './Layer';
import { ToastHost } from './ToastHost';

interface Props extends Omit<LayerProps, 'covered'> {
  visible: boolean;
  /** At the bottom it rises; in the centre it grows. */
  placement: 'bottom' | 'centre';
}

/** The scrim, motion and keyboard handling that sheets and dialogs share. */
export function Overlay(props: Props): ReactNode {
  const { visible } = props;
  const [mounted, setMounted] = useState(visible);
  if (visible && !mounted) setMounted(true);

  useEffect(() => {
    if (visible) return;
    const closing = setTimeout(() => setMounted(false), motion.quickMs);
    return () => clearTimeout(closing);
  }, [visible]);

  return mounted && <OpenOverlay {...props} />;
}

function OpenOverlay({ visible, placement, label, onClose, children }: Props): ReactNode {
  const id = useId();
  const covered = useIsCovered(id);
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const shown = useSharedValue(0);

  useEffect(() => stackOverlay(id), [id]);
  useEffect(() => {
    const duration = visible ? motion.calmMs : motion.quickMs;
    shown.set(withTiming(visible ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [visible, shown]);

  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const entrance = useAnimatedStyle(() => ({
    transform:
      placement === 'bottom'
        ? [{ translateY: (1 - shown.get()) * height }]
        : [{ scale: 0.85 + 0.15 * shown.get() }],
  }));

  return (
    <Layer covered={covered} label={label} onClose={onClose}>
      <GestureHandlerRootView style={[styles.fill, !visible && styles.closing]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]} />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Animated.View
            style={[styles.stage, styles[placement], { paddingTop: top + space.lg }, entrance]}
          >
            {children}
            {/* Last, so that the focus starts on the content; behind, so that it takes no presses from it. */}
            <Pressable
              accessible={false}
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={[StyleSheet.absoluteFill, styles.outside]}
            />
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost overlayId={id} />
      </GestureHandlerRootView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
  bottom: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', padding: space.lg },
  outside: { zIndex: -1, cursor: 'auto' },
});
