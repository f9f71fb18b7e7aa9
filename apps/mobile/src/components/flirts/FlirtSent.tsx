import type { Card } from '@td/core/api/shapes';
import type { FlirtKind } from '@td/core/rules/flirts';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { colors, motion, radius, sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import { waitText } from '../../i18n/flirts';
import { serverNow } from '../../services/api/clock';
import { announce } from '../common/announce';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Avatar } from '../members/Avatar';
import { GESTURE_ICONS } from './gestures';

const BOUNCE = { damping: 11, stiffness: 160, mass: 1 };

interface Props {
  member: Card;
  /** Unknown for a flirt that was sent earlier. */
  kind: FlirtKind | undefined;
  againAt: string;
}

/** The gesture flies up onto the member's photo, and a ring spreads from it. */
export function FlirtSent({ member, kind, againAt }: Props): ReactNode {
  const title = kind ? t(`flirts.sent.title.${kind}`) : t('flirts.sent.earlier');
  const landed = useSharedValue(0);
  const spread = useSharedValue(0);
  useEffect(() => {
    announce(title);
    landed.set(withSpring(1, BOUNCE));
    spread.set(withTiming(1, { duration: motion.pulseMs, easing: Easing.out(Easing.cubic) }));
  }, [title, landed, spread]);

  const flight = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - landed.get()) * sizes.disc.lg },
      { rotate: `${(1 - landed.get()) * -60}deg` },
      { scale: landed.get() },
    ],
  }));
  const ripple = useAnimatedStyle(() => ({
    opacity: 1 - spread.get(),
    transform: [{ scale: 1 + spread.get() * 0.4 }],
  }));

  return (
    <View role="status" style={styles.sent}>
      <View style={styles.portrait}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.ring, ripple]} />
        <Avatar member={{ ...member, online: false }} size="xl" ringed />
        <Animated.View style={[styles.gesture, flight]}>
          <Icon
            name={kind ? `${GESTURE_ICONS[kind]}-outline` : 'checkmark'}
            size="lg"
            color="onAccent"
          />
        </Animated.View>
      </View>
      <Text preset="heading" color="cream" centered>
        {title}
      </Text>
      <Text preset="small" color="textSoft" centered>
        {t('flirts.sent.again', { name: member.displayName, wait: waitText(againAt, serverNow()) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sent: { alignItems: 'center', gap: space.xs },
  portrait: { margin: space.lg },
  ring: { borderRadius: radius.round, borderWidth: space.xxs, borderColor: colors.cream },
  gesture: {
    position: 'absolute',
    right: -space.sm,
    bottom: -space.xs,
    padding: space.sm,
    borderRadius: radius.round,
    borderWidth: space.xs,
    borderColor: colors.surface,
    backgroundColor: colors.cream,
  },
});
