import type { Partner } from '@td/core/api/chat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../constants/theme';
import { Icon } from '../common/Icon';
import { Avatar } from '../members/Avatar';

/** A member who is gone has no photo, and no initials either. */
export function PartnerAvatar({
  member,
  ringed,
}: {
  member: Partner;
  ringed?: boolean;
}): ReactNode {
  if (member.status === 'visible') return <Avatar member={member} ringed={ringed} />;
  return (
    <View style={styles.nobody}>
      <Icon name="person" color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  nobody: {
    width: sizes.avatar.md,
    height: sizes.avatar.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
});
