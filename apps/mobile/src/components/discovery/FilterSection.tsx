import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Text } from '../common/Text';

interface Props {
  title: string;
  value?: string;
  children: ReactNode;
}

export function FilterSection({ title, value, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text preset="strong">{title}</Text>
        <Text color="cream">{value}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xxs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
