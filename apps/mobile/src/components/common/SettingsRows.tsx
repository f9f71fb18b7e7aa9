import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../constants/theme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export function SettingsGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" preset="strong" color="cream">
          {title}
        </Text>
      )}
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  title: string;
  detail?: string;
  danger?: boolean;
  busy?: boolean;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
}

export function SettingsRow({
  icon,
  title,
  detail,
  danger,
  busy,
  trailing,
  onPress,
  ...rest
}: RowProps): ReactNode {
  return (
    <Touchable aria-busy={busy} onPress={busy ? undefined : onPress} style={styles.row} {...rest}>
      <IconDisc name={icon} color={danger ? 'danger' : 'teal'} />
      <View style={styles.words}>
        <Text color={danger ? 'danger' : 'text'}>{title}</Text>
        {detail !== undefined && (
          <Text preset="small" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.cream} />
      ) : (
        (trailing ?? <Icon name="chevron-forward" size="sm" color="textMuted" />)
      )}
    </Touchable>
  );
}

interface SwitchProps extends Omit<RowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: SwitchProps): ReactNode {
  return (
    <SettingsRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  rows: { borderRadius: radius.md, backgroundColor: colors.surface, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  track: {
    width: sizes.control,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.tealDeep },
  thumb: {
    width: space.xl,
    height: space.xl,
    borderRadius: radius.round,
    backgroundColor: colors.cream,
  },
});
