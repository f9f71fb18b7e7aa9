import { useNavigation } from '@react-navigation/native';
import type { MemberProfile } from '@td/core/api/discovery';
import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSwipe } from '../../hooks/useSwipe';
import { t } from '../../i18n';
import { bandPhrase, identityText, joinFacts } from '../../i18n/members';
import { useSwipes } from '../../store/swipes';
import { Button } from '../common/Button';
import { Gradient } from '../common/Gradient';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { FlirtedNote } from '../flirts/FlirtedNote';
import { MemberName } from '../members/MemberName';
import { MemberMenu } from '../safety/MemberMenu';
import { PhotoPager } from './PhotoPager';
import { ProfileActions } from './ProfileActions';
import { ProfileDetails } from './ProfileDetails';

const HERO_SHARE = 0.62;

interface Props {
  member: Card;
  profile: MemberProfile | undefined;
  /** Takes the place of the details when they could not be loaded. */
  problem: ReactNode;
}

export function ProfileView({ member, profile, problem }: Props): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const swipe = useSwipe();
  const online = useIsOnline();
  const decision =
    useSwipes(({ decisions }) => decisions[member.id]) ?? profile?.relation.swipe ?? null;
  const matched = profile?.relation.matched ?? false;
  const goBack = (): void => navigation.goBack();

  return (
    <>
      <View style={[styles.topBar, { top: insets.top + space.xl }]}>
        <IconButton look="onPhoto" icon="chevron-back" label={t('common.back')} onPress={goBack} />
        <MemberMenu look="onPhoto" member={member} matched={matched} onGone={goBack} />
      </View>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + space.xl }}>
        <View style={[styles.hero, { minHeight: height * HERO_SHARE }]}>
          <PhotoPager member={member} photos={profile?.photos} />
          <View style={styles.caption}>
            <Gradient name="intoPage" direction="down" />
            <MemberName member={member} preset="title" role="heading" />
            <Text preset="small" color="textSoft">
              {joinFacts(identityText(member), member.pronouns, bandPhrase(member.distanceBand))}
            </Text>
          </View>
        </View>
        <View style={styles.body}>
          <ProfileActions member={member} swipe={decision} matched={matched} />
          <FlirtedNote member={member} />
          {problem ?? <ProfileDetails profile={profile} />}
          {decision === 'pass' && (
            <Text preset="small" color="textMuted" centered>
              {t('discovery.swipe.passed', { name: member.displayName })}
            </Text>
          )}
          {profile && !decision && (
            <Button
              look="secondary"
              icon="close"
              label={t('discovery.swipe.pass')}
              disabled={!online}
              onPress={() => {
                void swipe(member, 'pass');
                goBack();
              }}
            />
          )}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  hero: { justifyContent: 'flex-end' },
  caption: {
    gap: space.xs,
    paddingHorizontal: sizes.gutter,
    paddingTop: 2 * space.xxl,
    paddingBottom: space.xxl + space.md,
    pointerEvents: 'none',
  },
  // The action bar overlaps the photo.
  body: { gap: space.md, marginTop: -space.xxl, paddingHorizontal: sizes.gutter },
});
