import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { colors, radius, shadows, sizes, space, type ColorName } from '../../constants/theme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { ink: 'onAccent', box: { backgroundColor: colors.teal, boxShadow: shadows.glow } },
  secondary: {
    ink: 'cream',
    box: { backgroundColor: colors.creamWash, borderWidth: 1, borderColor: colors.creamLine },
  },
  danger: { ink: 'onAccent', box: { backgroundColor: colors.danger } },
  /** For a cream card. */
  dark: { ink: 'cream', box: { backgroundColor: colors.page } },
  light: { ink: 'onAccent', box: { backgroundColor: colors.text } },
  link: { ink: 'teal', box: { paddingHorizontal: space.sm, minHeight: sizes.target } },
} satisfies Record<string, { ink: ColorName; box: ViewStyle }>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  look = 'primary',
  icon,
  compact,
  busy,
  onPress,
  style,
  ...rest
}: Props): ReactNode {
  const { ink, box } = LOOKS[look];
  const corners = { borderRadius: compact ? radius.md : radius.lg };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, compact && styles.compact, corners, box, style]}
      {...rest}
    >
      {look === 'primary' && <Gradient name="action" style={[StyleSheet.absoluteFill, corners]} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size="sm" color={ink} />
      )}
      <Text preset={compact ? 'label' : 'strong'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.target,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.md, gap: space.xs },
  label: { flexShrink: 1 },
});
