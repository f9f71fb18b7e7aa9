import type { Card, Photo } from '@td/core/api/shapes';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import { IconButton } from '../common/IconButton';
import { MemberPhoto } from '../members/MemberPhoto';
import { PhotoSteps } from './PhotoSteps';

interface Props {
  member: Card;
  /** Missing until the profile has loaded; the card's photo stands in. */
  photos: Photo[] | undefined;
  /** What lies over the photo, for the arrows to keep clear of. */
  covered: { top: number; bottom: number };
}

/** Fills its parent, which is as wide as the screen's column. */
export function PhotoPager({ member, photos, covered }: Props): ReactNode {
  const width = Math.min(useWindowDimensions().width, sizes.column);
  const { top } = useSafeAreaInsets();
  const animated = !useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [shown, setShown] = useState(0);
  // Previous then stays on the first photo too, where it may have the focus.
  const [hasTurned, setHasTurned] = useState(false);
  const pages = photos?.length ? photos : [member.photo];
  const total = pages.length;
  const turn = (by: number): void => {
    setHasTurned(true);
    pager.current?.scrollTo({ x: ((shown + by + total) % total) * width, animated });
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <ScrollView
        ref={pager}
        role="group"
        aria-label={t('discovery.photos.all', { name: member.displayName })}
        horizontal
        pagingEnabled
        tabIndex={total > 1 ? 0 : undefined}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {pages.map((photo, index) => (
          <MemberPhoto
            key={photo?.key ?? 'initials'}
            photo={photo}
            name={member.displayName}
            full={index <= shown + 1}
            label={
              index === shown
                ? t('discovery.photos.position', {
                    position: index + 1,
                    total,
                    name: member.displayName,
                  })
                : undefined
            }
            style={{ width, height: '100%' }}
          />
        ))}
      </ScrollView>
      <PhotoSteps total={total} current={shown} style={{ top: top + space.sm }} />
      {total > 1 && (
        <View style={[StyleSheet.absoluteFill, styles.arrows, covered]}>
          {shown > 0 || hasTurned ? (
            <IconButton
              look="onPhoto"
              icon="chevron-back"
              label={t('discovery.photos.previous')}
              onPress={() => turn(-1)}
            />
          ) : (
            <View />
          )}
          <IconButton
            look="onPhoto"
            icon="chevron-forward"
            label={t('discovery.photos.next')}
            onPress={() => turn(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  arrows: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: sizes.gutter,
    pointerEvents: 'box-none',
  },
});
