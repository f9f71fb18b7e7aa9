import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Gradient } from './Gradient';

export function GlassCard({ style, children, ...rest }: ViewProps): ReactNode {
  return (
    <View style={[styles.card, style]} {...rest}>
      <Gradient name="glass" direction="diagonal" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
});
