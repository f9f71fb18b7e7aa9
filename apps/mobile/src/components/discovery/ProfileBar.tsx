import { useNavigation } from '@react-navigation/native';
import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import { IconButton } from '../common/IconButton';
import { NameLine } from '../members/NameLine';
import { MemberMenu } from '../safety/MemberMenu';

/** Below the status bar. */
export const PROFILE_BAR_HEIGHT = space.xl + sizes.target + space.sm;

interface Props {
  member: Card;
  matched: boolean;
  /** Over text instead of the photo, it has a ground of its own and takes over the name. */
  solid: boolean;
}

export function ProfileBar({ member, matched, solid }: Props): ReactNode {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const online = useIsOnline();
  const goBack = (): void => navigation.goBack();
  const look = solid ? 'glass' : 'onPhoto';

  return (
    <View
      style={[
        styles.bar,
        solid ? styles.solid : styles.clear,
        { height: top + PROFILE_BAR_HEIGHT },
      ]}
    >
      <View style={styles.row}>
        <IconButton look={look} icon="chevron-back" label={t('common.back')} onPress={goBack} />
        {/* Offline, the banner lies where the name would. */}
        {solid && online && (
          <NameLine aria-hidden member={member} preset="heading" style={styles.name} />
        )}
        <MemberMenu look={look} member={member} matched={matched} onGone={goBack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, justifyContent: 'flex-end' },
  clear: { pointerEvents: 'box-none' },
  solid: { backgroundColor: colors.page },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: sizes.gutter,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  name: { flex: 1 },
});
