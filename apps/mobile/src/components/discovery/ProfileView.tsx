import { useNavigation } from '@react-navigation/native';
import type { MemberProfile } from '@td/core/api/discovery';
import type { Card } from '@td/core/api/shapes';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space, textScale } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSwipe } from '../../hooks/useSwipe';
import { t } from '../../i18n';
import { bandPhrase, identityText, joinFacts } from '../../i18n/members';
import { useSwipes } from '../../store/swipes';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { FlirtedNote } from '../flirts/FlirtedNote';
import { MemberName } from '../members/MemberName';
import { PhotoShade } from '../members/PhotoShade';
import { PhotoPager } from './PhotoPager';
import { ProfileActions } from './ProfileActions';
import { PROFILE_BAR_HEIGHT, ProfileBar } from './ProfileBar';
import { ProfileDetails } from './ProfileDetails';

const HERO_SHARE = 0.62;
const SHADE_ABOVE_NAME = 2 * space.xxl;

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
  const [captionHeight, setCaptionHeight] = useState(0);
  const [pastPhoto, setPastPhoto] = useState(false);
  const heroHeight = height * HERO_SHARE;
  const barBottom = insets.top + PROFILE_BAR_HEIGHT;
  const nameTop = Math.max(heroHeight - captionHeight, barBottom) + SHADE_ABOVE_NAME;

  return (
    <>
      <ProfileBar member={member} matched={matched} solid={pastPhoto} />
      <ScrollView
        contentContainerStyle={{ paddingBottom: insets.bottom + space.xl }}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setPastPhoto(nativeEvent.contentOffset.y + barBottom > nameTop)
        }
      >
        <View style={[styles.hero, { minHeight: heroHeight, paddingTop: barBottom }]}>
          <PhotoPager
            member={member}
            photos={profile?.photos}
            covered={{ top: barBottom, bottom: captionHeight - SHADE_ABOVE_NAME }}
          />
          <View
            style={styles.caption}
            onLayout={({ nativeEvent }) => setCaptionHeight(nativeEvent.layout.height)}
          >
            <PhotoShade name="intoPage" fadeHeight={SHADE_ABOVE_NAME} />
            <MemberName member={member} preset="title" role="heading" />
            <Text preset="small" color="textSoft" maxFontSizeMultiplier={textScale.confined}>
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
                navigation.goBack();
              }}
            />
          )}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end' },
  caption: {
    gap: space.xs,
    paddingHorizontal: sizes.gutter,
    paddingTop: SHADE_ABOVE_NAME,
    paddingBottom: space.xxl + space.md,
    pointerEvents: 'none',
  },
  // The action bar overlaps the photo.
  body: { gap: space.md, marginTop: -space.xxl, paddingHorizontal: sizes.gutter },
});
