import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, type ColorName } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof sizes.icon;
  color?: ColorName;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 'md', color = 'cream' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={sizes.icon[size]} color={colors[color]} />;
}

const ICON_IN_DISC = { sm: 'md', md: 'lg', lg: 'xl' } as const;
const WASHES = { cream: colors.creamWash, teal: colors.tealWash, danger: colors.dangerWash };

interface DiscProps {
  name: IconName;
  size?: keyof typeof sizes.disc;
  color?: keyof typeof WASHES;
}

export function IconDisc({ name, size = 'sm', color = 'cream' }: DiscProps): ReactNode {
  const side = sizes.disc[size];
  return (
    <View style={[styles.disc, { width: side, height: side, backgroundColor: WASHES[color] }]}>
      <Icon name={name} size={ICON_IN_DISC[size]} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
