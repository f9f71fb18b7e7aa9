import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: IconName;
  selected: boolean;
  /** Shown before the tick, such as a price. */
  trailing?: ReactNode;
}

/** One option of several. Put them in a view with the `radiogroup` role and a label. */
export function ChoiceCard({
  title,
  detail,
  icon,
  selected,
  trailing,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[styles.card, selected && styles.selected, style]}
      {...rest}
    >
      {icon && <Icon name={icon} color={selected ? 'cream' : 'textSoft'} />}
      <View style={styles.words}>
        <Text preset="strong" color={selected ? 'cream' : 'text'}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text preset="small" color="textSoft">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        color={selected ? 'cream' : 'textMuted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.whiteWash,
  },
  selected: { borderColor: colors.cream, backgroundColor: colors.creamSelected },
  words: { flex: 1 },
});
