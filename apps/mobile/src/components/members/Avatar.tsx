import type { Photo } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space } from '../../constants/theme';
import { MemberPhoto } from './MemberPhoto';
import { OnlineDot } from './OnlineDot';

const INITIALS = { xs: 'micro', sm: 'label', md: 'strong', lg: 'title', xl: 'display' } as const;

interface Props {
  member: { displayName: string; photo: Photo | null; online?: boolean };
  size?: keyof typeof sizes.avatar;
  ringed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Avatar({ member, size = 'md', ringed, style }: Props): ReactNode {
  const side = sizes.avatar[size];
  return (
    <View style={[{ width: side, height: side }, ringed && styles.ring, style]}>
      <MemberPhoto
        photo={member.photo}
        name={member.displayName}
        initials={INITIALS[size]}
        style={styles.photo}
      />
      {member.online && <OnlineDot style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: space.xxs,
    borderRadius: radius.round,
    borderWidth: space.xxs,
    borderColor: colors.teal,
  },
  photo: { flex: 1, borderRadius: radius.round },
  dot: {
    position: 'absolute',
    right: space.xxs,
    bottom: space.xxs,
    outlineWidth: space.xxs,
    outlineStyle: 'solid',
    outlineColor: colors.page,
  },
});
