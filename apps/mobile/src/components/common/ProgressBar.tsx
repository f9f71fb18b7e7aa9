import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../constants/theme';
import { Gradient } from './Gradient';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onCream?: boolean;
}

export function ProgressBar({ label, fraction, onCream }: Props): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, onCream && styles.trackOnCream]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]}>
        {!onCream && <Gradient name="brand" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: sizes.bar + space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  trackOnCream: { backgroundColor: colors.text },
  fill: {
    flex: 1,
    borderRadius: radius.round,
    backgroundColor: colors.tealDark,
    overflow: 'hidden',
  },
});
