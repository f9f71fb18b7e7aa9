import type { Quota } from '@td/core/rules/flirts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../constants/theme';
import { Gradient } from '../common/Gradient';

const MAX_ROOMY_BARS = 10;

/** A bar for each flirt, lit while it is unspent. The text beside it says the same in words. */
export function QuotaMeter({ quota: { limit, remaining } }: { quota: Quota }): ReactNode {
  if (limit === null || remaining === null) return <Gradient name="brand" style={styles.bar} />;
  return (
    <View aria-hidden style={[styles.meter, limit > MAX_ROOMY_BARS && styles.tight]}>
      {Array.from({ length: limit }, (_, index) => (
        <View key={index} style={[styles.bar, styles.slot, index < remaining && styles.lit]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: space.sm - space.xxs },
  tight: { gap: space.xxs },
  bar: { height: sizes.bar + space.xxs, borderRadius: radius.round },
  slot: { flex: 1, backgroundColor: colors.track },
  lit: { backgroundColor: colors.cream },
});
