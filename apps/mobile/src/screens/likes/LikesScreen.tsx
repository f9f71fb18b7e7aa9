import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { LikesSummary } from '@td/core/api/likes';
import {
  LIKE_COUNT_LIMIT,
  LIKE_SEGMENTS,
  type LikeSegment,
  type LikeSort,
} from '@td/core/rules/likes';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { Segments } from '../../components/common/Segments';
import { FlirtsRow } from '../../components/flirts/FlirtsRow';
import { ILiked } from '../../components/likes/ILiked';
import { LikedMe } from '../../components/likes/LikedMe';
import { Mutual } from '../../components/likes/Mutual';
import { SegmentPane } from '../../components/likes/SegmentPane';
import { sizes, space } from '../../constants/theme';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useLikesSummary } from '../../hooks/useLikes';
import { t } from '../../i18n';

const LISTS = { liked_me: LikedMe, i_liked: ILiked, mutual: Mutual };

/** On a shorter screen, or with larger text, the top of the page leaves more to the list. */
const ROOMY_HEIGHT = 640;

type Props = StaticScreenProps<{ segment?: LikeSegment } | undefined>;

function newsIn(segment: LikeSegment, summary: LikesSummary | undefined): string | undefined {
  const count = segment === 'i_liked' ? 0 : summary?.unseen[segment];
  return count ? t('likes.unseen', { count }) : undefined;
}

export function LikesScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { height, fontScale } = useWindowDimensions();
  const { vip } = useEntitlement();
  const summary = useLikesSummary();
  const [sort, setSort] = useState<LikeSort>('newest');

  // On the web it comes from the address, which may hold anything.
  const selected = LIKE_SEGMENTS.find((name) => name === route.params?.segment) ?? 'liked_me';
  const count = summary?.counts.liked_me ?? 0;
  const isRoomy = height / fontScale >= ROOMY_HEIGHT;
  const segments = LIKE_SEGMENTS.map((value) => ({
    value,
    label: t(`likes.segment.${value}`),
    count: summary?.counts[value],
    news: value === selected ? undefined : newsIn(value, summary),
  }));

  return (
    <Screen
      layout="fill"
      title={t('likes.title')}
      subtitle={
        isRoomy &&
        t(count < LIKE_COUNT_LIMIT ? 'likes.subtitle' : 'likes.subtitleCapped', { count })
      }
      action={
        vip &&
        selected === 'liked_me' &&
        count > 1 && (
          <Button
            compact
            look="secondary"
            icon="swap-vertical"
            label={t(`likes.sort.${sort}`)}
            aria-label={t(`likes.sort.spoken.${sort}`)}
            onPress={() => setSort(sort === 'newest' ? 'nearest' : 'newest')}
          />
        )
      }
    >
      <View style={styles.top}>
        <FlirtsRow compact={!isRoomy} />
        <Segments
          segments={segments}
          value={selected}
          onChange={(segment) => navigation.setParams({ segment })}
        />
      </View>
      <View style={styles.panes}>
        {segments.map(({ value, label }) => {
          const List = LISTS[value];
          return (
            <SegmentPane key={value} label={label} selected={value === selected}>
              <List isShowing={isFocused && value === selected} sort={sort} />
            </SegmentPane>
          );
        })}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {
    gap: space.md,
    paddingHorizontal: sizes.gutter,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  panes: { flex: 1 },
});
