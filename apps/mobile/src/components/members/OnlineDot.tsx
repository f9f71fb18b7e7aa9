import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes } from '../../constants/theme';
import { t } from '../../i18n';

export function OnlineDot({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.member.online')}
      style={[styles.dot, style]}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radius.round,
    backgroundColor: colors.online,
  },
});
