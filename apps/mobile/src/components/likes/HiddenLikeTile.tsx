import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { colors, radius, sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import { openUpgrade } from '../../store/upgrade';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';

const BACKDROPS = ['lagoon', 'peach', 'rose', 'lilac', 'peach', 'lagoon'] as const;
const BLUR = 50;

interface Props {
  /** The art depends on the tile's place and on nothing else. */
  place: number;
  /** Likes beyond the tiles that are shown. */
  more: number;
}

export function HiddenLikeTile({ place, more }: Props): ReactNode {
  return (
    <Touchable
      aria-label={t('likes.locked.tile')}
      onPress={() => openUpgrade('likes')}
      style={styles.tile}
    >
      <Gradient name={BACKDROPS[place] ?? 'lagoon'} direction="diagonal" />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 88 100">
          <Ellipse cx={44} cy={36} rx={20} ry={23} fill={colors.page} opacity={0.4} />
          <Ellipse cx={44} cy={104} rx={38} ry={36} fill={colors.page} opacity={0.5} />
          <Ellipse cx={44} cy={43} rx={15} ry={19} fill={colors.text} opacity={0.55} />
        </Svg>
      </View>
      <BlurView intensity={BLUR} tint="default" style={[StyleSheet.absoluteFill, styles.rounded]} />
      <View style={styles.lock}>
        <Icon name="lock-closed" color="text" />
      </View>
      {more > 0 && (
        <Tag label={t('likes.locked.more', { count: more })} tone="dark" style={styles.more} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: sizes.tileRatio,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  // A browser's blur is not clipped by the corners of its parent.
  rounded: { borderRadius: radius.lg },
  lock: { padding: space.md, borderRadius: radius.round, backgroundColor: colors.onPhoto },
  more: { position: 'absolute', bottom: space.md },
});
