import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Pattern, Rect } from 'react-native-svg';
import { colors } from '../../constants/theme';

const PITCH = 20;

export function Backdrop(): ReactNode {
  // A browser paints nothing from a pattern whose first namesake is on a hidden screen.
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
      <Svg width="100%" height="100%">
        <Pattern id={id} width={PITCH} height={PITCH} patternUnits="userSpaceOnUse">
          <Circle cx={PITCH / 2} cy={PITCH / 2} r={1} fill={colors.dots} />
        </Pattern>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
