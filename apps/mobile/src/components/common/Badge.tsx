import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../constants/theme';
import { Text } from './Text';

const MAX_BADGE_SCALE = 1.4;

interface Props {
  count: number;
  /** Past this it shows, say, "99+". */
  max?: number;
}

/** A cream count. Shows nothing for zero. */
export function Badge({ count, max = 99 }: Props): ReactNode {
  if (count <= 0) return null;
  return (
    <View style={styles.badge}>
      <Text preset="micro" color="onAccent" maxFontSizeMultiplier={MAX_BADGE_SCALE}>
        {count > max ? `${max}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.cream,
  },
});
