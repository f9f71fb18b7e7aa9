import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, textScale, type ColorName } from '../../constants/theme';
import { Text } from './Text';

const TONES = {
  cream: { ink: 'cream', fill: 'creamSelected' },
  teal: { ink: 'teal', fill: 'tealWash' },
  danger: { ink: 'danger', fill: 'dangerWash' },
  /** For use on a photo. */
  dark: { ink: 'cream', fill: 'page' },
} satisfies Record<string, { ink: ColorName; fill: ColorName }>;

interface Props {
  label: string;
  tone?: keyof typeof TONES;
  style?: StyleProp<ViewStyle>;
}

/** A word in a pill that cannot be pressed, such as "New". */
export function Tag({ label, tone = 'cream', style }: Props): ReactNode {
  const { ink, fill } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }, style]}>
      <Text
        preset="caption"
        color={ink}
        maxFontSizeMultiplier={tone === 'dark' ? textScale.confined : textScale.full}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.round },
  label: { fontWeight: '600' },
});
