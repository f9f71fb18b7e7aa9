import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { gradients } from '../../constants/theme';

const ENDS = { across: { x: 1, y: 0 }, down: { x: 0, y: 1 }, diagonal: { x: 1, y: 1 } };
const START = { x: 0, y: 0 };

interface Props {
  name: keyof typeof gradients;
  direction?: keyof typeof ENDS;
  /** Without one, it fills its parent. */
  style?: StyleProp<ViewStyle>;
}

export function Gradient({
  name,
  direction = 'across',
  style = StyleSheet.absoluteFill,
}: Props): ReactNode {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={START}
      end={ENDS[direction]}
      style={[styles.inert, style]}
    />
  );
}

export function Divider({ style }: Pick<Props, 'style'>): ReactNode {
  return <Gradient name="divider" style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  divider: { height: 1 },
});
