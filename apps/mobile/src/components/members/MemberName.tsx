import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, textScale } from '../../constants/theme';
import { nameAndAge } from '../../i18n/members';
import { Text } from '../common/Text';
import { NameLine } from './NameLine';
import { OnlineDot } from './OnlineDot';

interface Props {
  member: Card;
  /** `strong` is for a tile, where a long name is shortened. */
  preset?: 'strong' | 'title';
  role?: 'heading';
}

/** "Wren, 26" and the online dot. */
export function MemberName({ member, preset = 'strong', role }: Props): ReactNode {
  return (
    <View style={styles.line}>
      {preset === 'strong' ? (
        <NameLine member={member} preset={preset} />
      ) : (
        <Text
          role={role}
          preset={preset}
          numberOfLines={3}
          maxFontSizeMultiplier={textScale.confined}
          style={styles.name}
        >
          {nameAndAge(member)}
        </Text>
      )}
      {member.online && <OnlineDot />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
});
