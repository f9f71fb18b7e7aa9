import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion } from '../../constants/theme';
import { keyProps } from './keys';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be pressed: a role, and a visible answer to the touch. */
export function Touchable({ role = 'button', onPress, style, ...rest }: TouchableProps): ReactNode {
  // A browser presses only real buttons with the space bar.
  const spaceBar = role !== 'button' && !rest.disabled && keyProps({ ' ': onPress });
  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...spaceBar}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: motion.disabledOpacity },
});
