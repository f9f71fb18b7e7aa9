import { useQuery } from '@tanstack/react-query';
import type { Photo } from '@td/core/api/shapes';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, type typography } from '../../constants/theme';
import { initialsOf } from '../../i18n/members';
import { photoQuery } from '../../services/photos';
import { Gradient } from '../common/Gradient';
import { Text } from '../common/Text';

interface Props {
  photo: Photo | null;
  /** Gives the initials that stand in for a photo that is missing or cannot be loaded. */
  name: string;
  /** Loads the full size, and shows the thumbnail until it arrives. */
  full?: boolean;
  /** `contain` crops nothing, for a moderator. */
  fit?: 'cover' | 'contain';
  /** Without one the photo is decorative, as it is beside the member's name. */
  label?: string;
  initials?: keyof typeof typography;
  /** Without one, it fills its parent. */
  style?: StyleProp<ViewStyle>;
}

export function MemberPhoto({
  photo,
  name,
  full = false,
  fit = 'cover',
  label,
  initials = 'display',
  style = StyleSheet.absoluteFill,
}: Props): ReactNode {
  const thumbnail = useQuery({ ...photoQuery(photo?.thumbUrl ?? ''), enabled: Boolean(photo) });
  const large = useQuery({ ...photoQuery(photo?.url ?? ''), enabled: Boolean(photo) && full });
  const uri = (full ? large.data : undefined) ?? thumbnail.data;
  const missing = !uri && (!photo || thumbnail.isError || thumbnail.isPaused);
  const access = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };

  return (
    <View {...access} style={[styles.frame, style]}>
      {missing && (
        <>
          <Gradient name="brand" direction="diagonal" />
          <Text preset={initials} color="onAccent" allowFontScaling={false}>
            {initialsOf(name)}
          </Text>
        </>
      )}
      {uri !== undefined && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={photo?.key}
          cachePolicy="none"
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
    // In a browser, a drag that starts on an image would drag the image.
    pointerEvents: 'none',
  },
});
