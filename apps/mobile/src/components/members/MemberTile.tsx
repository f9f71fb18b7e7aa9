import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, space, textScale } from '../../constants/theme';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { bandText, identityText, joinFacts, spokenMember } from '../../i18n/members';
import { Skeleton } from '../common/Skeleton';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MemberName } from './MemberName';
import { MemberPhoto } from './MemberPhoto';
import { PhotoShade } from './PhotoShade';

interface Props {
  member: Card;
  /** Replaces the identity and band. */
  detail?: string;
  /** A word in the corner, such as "New". */
  mark?: string;
}

/** A photo tile for a grid. It opens the member's profile. */
export function MemberTile({
  member,
  detail = joinFacts(identityText(member), bandText(member.distanceBand)),
  mark,
}: Props): ReactNode {
  const openProfile = useOpenProfile();
  return (
    <Touchable
      testID="member-tile"
      aria-label={spokenMember(member, detail, mark)}
      onPress={() => openProfile(member)}
      style={styles.tile}
    >
      <MemberPhoto photo={member.photo} name={member.displayName} />
      {mark !== undefined && <Tag label={mark} tone="dark" style={styles.mark} />}
      <View style={styles.caption}>
        <PhotoShade fadeHeight={styles.caption.paddingTop} />
        <MemberName member={member} />
        <Text preset="caption" color="textSoft" maxFontSizeMultiplier={textScale.confined}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

export function MemberTileSkeleton(): ReactNode {
  return <Skeleton style={styles.tile} />;
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: sizes.tileRatio,
    justifyContent: 'flex-end',
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  mark: { position: 'absolute', top: space.sm, left: space.sm },
  caption: { padding: space.md, paddingTop: space.xxl },
});
