import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../constants/theme';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { nameAndAge, spokenMember } from '../../i18n/members';
import { GlassCard } from '../common/GlassCard';
import { Icon, type IconName } from '../common/Icon';
import { Skeleton } from '../common/Skeleton';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Avatar } from './Avatar';

interface Props {
  member: Card;
  /** A word beside the name, such as "New". */
  mark?: string;
  /** A cream line under the name, such as "sent you a rose". */
  highlight?: string;
  highlightIcon?: IconName;
  detail?: string;
  /** Buttons or a tag, at the end of the row. */
  trailing?: ReactNode;
  /** A second line of the card, for more buttons. */
  children?: ReactNode;
}

/** A glass card for a list. Its photo and words open the member's profile. */
export function MemberRow({
  member,
  mark,
  highlight,
  highlightIcon,
  detail,
  trailing,
  children,
}: Props): ReactNode {
  const openProfile = useOpenProfile();
  return (
    <GlassCard style={styles.card}>
      <View style={styles.line}>
        <Touchable
          aria-label={spokenMember(member, mark, highlight, detail)}
          onPress={() => openProfile(member)}
          style={[styles.line, styles.grow]}
        >
          <Avatar member={member} />
          <View style={styles.grow}>
            <View style={styles.name}>
              <Text preset="strong" style={styles.shrink}>
                {nameAndAge(member)}
              </Text>
              {mark !== undefined && <Tag label={mark} style={styles.mark} />}
            </View>
            {highlight !== undefined && (
              <View style={styles.highlight}>
                {highlightIcon && <Icon name={highlightIcon} size="xs" />}
                <Text preset="small" color="cream" style={styles.shrink}>
                  {highlight}
                </Text>
              </View>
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
  shrink: { flexShrink: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  mark: { paddingHorizontal: space.sm, paddingVertical: space.xxs },
  highlight: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  skeleton: { height: sizes.avatar.md + 2 * space.md },
});
