import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, textScale } from '../../constants/theme';
import { briefNameAndAge, nameAndAge } from '../../i18n/members';
import { Text } from '../common/Text';
import { OnlineDot } from './OnlineDot';

interface Props {
  member: Card;
  /** `strong` is for a tile, where a long name is shortened. */
  preset?: 'strong' | 'title';
  role?: 'heading';
}

/** "Wren, 26" and the online dot. */
export function MemberName({ member, preset = 'strong', role }: Props): ReactNode {
  const onTile = preset === 'strong';
  return (
    <View style={styles.line}>
      <Text
        role={role}
        preset={preset}
        numberOfLines={onTile ? 2 : 3}
        maxFontSizeMultiplier={textScale.confined}
        style={styles.name}
      >
        {onTile ? briefNameAndAge(member) : nameAndAge(member)}
      </Text>
      {member.online && <OnlineDot />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
});
