import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type typography } from '../../constants/theme';
import { nameAndAge } from '../../i18n/members';
import { Text } from '../common/Text';
import { OnlineDot } from './OnlineDot';

interface Props {
  member: Card;
  preset?: keyof typeof typography;
  role?: 'heading';
}

/** "Wren, 26" and the online dot. A long name wraps, so that the age is not cut off. */
export function MemberName({ member, preset = 'strong', role }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <Text role={role} preset={preset} numberOfLines={3} style={styles.name}>
        {nameAndAge(member)}
      </Text>
      {member.online && <OnlineDot />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
});
