import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

export function Note({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} />
      <Text preset="small" color="cream" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.creamWash,
  },
  text: { flex: 1 },
});
