import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../constants/theme';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { nameAndAge, spokenMember } from '../../i18n/members';
import { GlassCard } from '../common/GlassCard';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Avatar } from './Avatar';

interface Props {
  member: Card;
  /** A cream line under the name, such as "sent you a rose". */
  highlight?: string;
  detail?: string;
  /** Buttons or a tag, at the end of the row. */
  trailing?: ReactNode;
  /** A second line of the card, for more buttons. */
  children?: ReactNode;
}

/** A glass card for a list. Its photo and words open the member's profile. */
export function MemberRow({ member, highlight, detail, trailing, children }: Props): ReactNode {
  const openProfile = useOpenProfile();
  return (
    <GlassCard style={styles.card}>
      <View style={styles.line}>
        <Touchable
          aria-label={spokenMember(member, highlight, detail)}
          onPress={() => openProfile(member)}
          style={[styles.line, styles.grow]}
        >
          <Avatar member={member} />
          <View style={styles.grow}>
            <Text preset="strong" numberOfLines={2}>
              {nameAndAge(member)}
            </Text>
            {highlight !== undefined && (
              <Text preset="small" color="cream">
                {highlight}
              </Text>
            )}
            {detail !== undefined && (
              <Text preset="small" color="textSoft">
                {detail}
              </Text>
            )}
          </View>
        </Touchable>
        {trailing}
      </View>
      {children}
    </GlassCard>
  );
}

export function MemberRowSkeleton(): ReactNode {
  return <Skeleton style={styles.skeleton} />;
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  skeleton: { height: sizes.avatar.md + 2 * space.md },
});
