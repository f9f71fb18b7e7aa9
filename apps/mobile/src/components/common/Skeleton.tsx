import { useEffect, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, motion, radius, space } from '../../constants/theme';

/** A pulsing block, one line high unless `style` gives it the shape of what is loading. */
export function Skeleton({ style = styles.line }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: motion.pulseMs }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return <Animated.View aria-hidden style={[styles.block, style, pulse]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.lg, backgroundColor: colors.whiteSelected },
  line: { height: space.lg },
});
