import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, sizes, space } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  /** Drawn after the label. */
  icon?: IconName;
}

export function Chip({
  label,
  selected = false,
  role = 'checkbox',
  icon,
  style,
  ...rest
}: Props): ReactNode {
  const ink = selected ? 'cream' : 'textSoft';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Text preset="small" color={ink} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size="xs" color={ink} />}
      </View>
    </Touchable>
  );
}

/** Lays chips out in rows that wrap. */
export function ChipGroup({ style, ...rest }: ViewProps): ReactNode {
  return <View role="group" style={[styles.group, style]} {...rest} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minHeight: sizes.target,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.xl,
  },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md + space.xxs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.cream, backgroundColor: colors.creamSelected },
  label: { flexShrink: 1 },
});
