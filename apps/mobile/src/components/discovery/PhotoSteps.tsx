import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space } from '../../constants/theme';

interface Props {
  total: number;
  current: number;
  style: StyleProp<ViewStyle>;
}

/** One bar for each photo, with the one in view lit. */
export function PhotoSteps({ total, current, style }: Props): ReactNode {
  if (total < 2) return null;
  return (
    <View aria-hidden style={[styles.steps, style]}>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.step, index === current && styles.current]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    gap: space.xs,
    pointerEvents: 'none',
  },
  step: { flex: 1, height: sizes.bar, borderRadius: radius.round, backgroundColor: colors.onPhoto },
  current: { backgroundColor: colors.text },
});
