import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { textScale } from '../../constants/theme';
import { t } from '../../i18n';
import { Text } from '../common/Text';

interface Props extends ViewProps {
  member: Card;
  preset: 'strong' | 'heading';
}

/** "Wren, 26" on one line, where a long name gives way and the age stays. */
export function NameLine({ member, preset, style, ...rest }: Props): ReactNode {
  const type = { preset, maxFontSizeMultiplier: textScale.confined };
  return (
    <View style={[styles.line, style]} {...rest}>
      <Text {...type} numberOfLines={1} style={styles.name}>
        {member.displayName}
      </Text>
      <Text {...type} style={styles.age}>
        {t('common.member.ageAfterName', { age: member.age })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1 },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 },
});
