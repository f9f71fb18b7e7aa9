import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../../constants/theme';
import { GlassCard } from '../common/GlassCard';
import { IconDisc, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  /** Under the words. */
  tag?: ReactNode;
  /** A button. It drops to a line of its own when the words need the room. */
  trailing?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A block, report, message or log entry in a list. Unlike a member's row, it opens no profile. */
export function RecordCard({
  icon,
  title,
  detail,
  tag,
  trailing,
  children,
  style,
}: Props): ReactNode {
  return (
    <GlassCard style={[styles.card, style]}>
      <View style={styles.head}>
        <IconDisc name={icon} />
        <View style={styles.words}>
          <Text preset="strong">{title}</Text>
          <Text preset="small" color="textSoft">
            {detail}
          </Text>
          {tag}
        </View>
        {trailing}
      </View>
      {children}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
  },
  words: { flexGrow: 1, flexBasis: '45%', alignItems: 'flex-start', gap: space.xxs },
});
