import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { colors, radius, shadows, sizes, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  glass: { ink: 'cream', box: { backgroundColor: colors.creamWash } },
  primary: { ink: 'onAccent', box: { backgroundColor: colors.teal, boxShadow: shadows.glow } },
  neutral: { ink: 'text', box: { backgroundColor: colors.raised } },
  onPhoto: { ink: 'text', box: { backgroundColor: colors.onPhoto } },
  plain: { ink: 'textSoft', box: {} },
} satisfies Record<string, { ink: ColorName; box: ViewStyle }>;

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  look?: keyof typeof LOOKS;
  large?: boolean;
}

export function IconButton({
  icon,
  label,
  look = 'glass',
  large,
  style,
  ...rest
}: Props): ReactNode {
  const { ink, box } = LOOKS[look];
  const side = large ? sizes.disc.md : sizes.target;
  return (
    <Touchable
      aria-label={label}
      style={[styles.circle, { width: side, height: side }, box, style]}
      {...rest}
    >
      <Icon name={icon} size={large ? 'lg' : 'md'} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
