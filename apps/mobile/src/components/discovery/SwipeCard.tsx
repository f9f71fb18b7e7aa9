import type { Card } from '@td/core/api/shapes';
import type { Decision } from '@td/core/rules/likes';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { colors, radius, shadows, space, textScale } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useKeys } from '../../hooks/useKeys';
import { useMember } from '../../hooks/useMember';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { t } from '../../i18n';
import { bandText, identityText, joinFacts, spokenMember } from '../../i18n/members';
import { prefetchPhoto } from '../../services/photos';
import { Text } from '../common/Text';
import { MemberName } from '../members/MemberName';
import { MemberPhoto } from '../members/MemberPhoto';
import { PhotoShade } from '../members/PhotoShade';
import { PhotoSteps } from './PhotoSteps';
import { useCardMotion } from './useCardMotion';

const TAP_SLOP = 8;
/** A tap below this share of the height is on the words, and opens the profile. */
const PHOTO_SHARE = 0.75;

interface Props {
  member: Card;
  depth: number;
  leaving?: Decision;
  onDecide: (decision: Decision) => void;
}

export function SwipeCard({ member, depth, leaving, onDecide }: Props): ReactNode {
  const onTop = depth === 0 && !leaving;
  const draggable = useIsOnline() && onTop;
  const motion = useCardMotion({ depth, leaving, draggable, onDecide });
  const openProfile = useOpenProfile();
  const profile = useMember(member.id).data;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [shown, setShown] = useState(0);

  const photos = profile?.photos ?? [];
  const turn = (by: number): void =>
    setShown((shown + by + photos.length) % Math.max(photos.length, 1));
  const nextPhoto = onTop ? photos[shown + 1]?.url : undefined;
  useEffect(() => {
    if (nextPhoto) prefetchPhoto(nextPhoto);
  }, [nextPhoto]);

  const actions = {
    like: { key: 'ArrowRight', label: t('discovery.swipe.like'), run: () => onDecide('like') },
    pass: { key: 'ArrowLeft', label: t('discovery.swipe.pass'), run: () => onDecide('pass') },
    activate: {
      key: 'ArrowUp',
      label: t('discovery.swipe.viewProfile'),
      run: () => openProfile(member),
    },
    nextPhoto: { key: 'ArrowDown', label: t('discovery.photos.next'), run: () => turn(1) },
  };
  useKeys(
    onTop ? Object.fromEntries(Object.values(actions).map(({ key, run }) => [key, run])) : {},
  );

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onTop)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => {
      if (photos.length < 2 || y > size.height * PHOTO_SHARE) openProfile(member);
      else turn(x < size.width / 2 ? -1 : 1);
    });

  // A cut at a paragraph's end would put the ellipsis straight after a full stop.
  const opening = profile?.about.split('\n')[0];
  const facts = joinFacts(identityText(member), member.pronouns, bandText(member.distanceBand));
  return (
    <GestureDetector gesture={Gesture.Race(motion.drag, tap)}>
      <Animated.View
        accessible={onTop}
        role="group"
        aria-hidden={!onTop}
        aria-label={spokenMember(member, facts, profile?.about)}
        accessibilityActions={Object.entries(actions).map(([name, { label }]) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions[nativeEvent.actionName as keyof typeof actions].run()
        }
        // A browser follows a touch with a click, which would press Like on the profile it opened.
        onTouchEnd={(touch) => touch.preventDefault()}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={[StyleSheet.absoluteFill, styles.card, !onTop && styles.inert, motion.card]}
      >
        <MemberPhoto full photo={photos[shown] ?? member.photo} name={member.displayName} />
        <PhotoSteps total={photos.length} current={shown} style={styles.steps} />
        <Animated.View aria-hidden style={[styles.stamp, styles.like, motion.like]}>
          <Text preset="display" color="onAccent" allowFontScaling={false}>
            {t('discovery.swipe.likeStamp')}
          </Text>
        </Animated.View>
        <Animated.View aria-hidden style={[styles.stamp, styles.pass, motion.pass]}>
          <Text preset="display" color="onAccent" allowFontScaling={false}>
            {t('discovery.swipe.passStamp')}
          </Text>
        </Animated.View>
        <View style={styles.caption}>
          <PhotoShade fadeHeight={styles.caption.paddingTop} />
          <MemberName member={member} preset="title" />
          <Text preset="small" color="textSoft" maxFontSizeMultiplier={textScale.confined}>
            {facts}
          </Text>
          {Boolean(opening) && (
            <Text preset="small" numberOfLines={2} maxFontSizeMultiplier={textScale.confined}>
              {opening}
            </Text>
          )}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'flex-end',
    borderRadius: radius.xxl,
    backgroundColor: colors.surface,
    boxShadow: shadows.lifted,
    overflow: 'hidden',
    transformOrigin: 'top',
    borderWidth: 1,
    borderColor: colors.border,
    cursor: 'pointer',
  },
  inert: { pointerEvents: 'none' },
  steps: { top: space.md },
  stamp: {
    position: 'absolute',
    top: space.xxl + space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: space.xxs,
    borderColor: colors.onAccent,
  },
  like: { left: space.xl, backgroundColor: colors.teal, transform: [{ rotate: '-14deg' }] },
  pass: { right: space.xl, backgroundColor: colors.cream, transform: [{ rotate: '14deg' }] },
  caption: { gap: space.xs, padding: space.lg + space.xs, paddingTop: 2 * space.xxl },
});
