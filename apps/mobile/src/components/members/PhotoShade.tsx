import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../common/Gradient';

interface Props {
  /** The caption's top padding. The shade is dark from there on, however many lines follow. */
  fadeHeight: number;
  name?: 'photoShade' | 'intoPage';
}

/** Fills a caption, and keeps its light text readable on any photo. */
export function PhotoShade({ fadeHeight, name = 'photoShade' }: Props): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.inert]}>
      <Gradient name="aboveShade" direction="down" style={{ height: fadeHeight }} />
      <Gradient name={name} direction="down" style={styles.rest} />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  rest: { flex: 1 },
});
