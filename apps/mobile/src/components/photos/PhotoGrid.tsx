import { PHOTO_LIMITS } from '@td/core/rules/photos';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { moved, usePhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { addPhotos, useUploads } from '../../store/uploads';
import { Icon } from '../common/Icon';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { MemberPhoto } from '../members/MemberPhoto';
import { DraggableTile } from './DraggableTile';
import { slotsAcross } from './slots';
import { UploadPreview } from './UploadPreview';

/** Six slots: the photos, then those on their way, then room for more. */
export function PhotoGrid({ onOpen }: { onOpen: (key: string) => void }): ReactNode {
  const { photos, move } = usePhotos();
  const uploads = useUploads().slice(0, PHOTO_LIMITS.perMember - photos.length);
  const [width, setWidth] = useState(0);
  const [drag, setDrag] = useState<{ from: number; to: number }>();

  const slots = slotsAcross(width);
  const shown = drag ? moved(photos, drag.from, drag.to) : photos;
  const used = photos.length + uploads.length;
  const room = PHOTO_LIMITS.perMember - used;
  const amongPhotos = (slot: number): number => Math.min(slot, photos.length - 1);

  function frameOf(slot: number): ViewStyle {
    const { x, y } = slots.cornerOf(slot);
    return { ...slots.size, left: x, top: y };
  }

  const tiles = photos.map((photo, from) => {
    const slot = shown.indexOf(photo);
    const main = slot === 0 && t('profile.photos.main');
    const pending = photo.status === 'pending' && t('profile.photos.pending');
    const tags = [main, pending].filter((tag) => tag !== false);
    return (
      <DraggableTile
        key={photo.key}
        label={[
          t('profile.photos.numbered', { number: slot + 1, total: photos.length }),
          ...tags,
        ].join(', ')}
        slots={slots}
        slot={slot}
        held={drag?.from === from}
        onPress={() => onOpen(photo.key)}
        onDrag={(over) => {
          const to = amongPhotos(over);
          setDrag((last) => (last?.to === to ? last : { from, to }));
        }}
        onDrop={(over = from) => {
          if (amongPhotos(over) !== from) move(from, amongPhotos(over));
          setDrag(undefined);
        }}
      >
        <MemberPhoto photo={photo} name="" />
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Tag key={tag} tone="dark" label={tag} />
          ))}
        </View>
      </DraggableTile>
    );
  });

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: slots.gridHeight }}
    >
      {width > 0 && tiles}
      {uploads.map((upload, index) => (
        <View key={upload.id} style={[styles.slot, frameOf(photos.length + index)]}>
          <UploadPreview upload={upload} />
        </View>
      ))}
      {Array.from({ length: room }, (_, index) => (
        <Touchable
          key={used + index}
          aria-label={t('profile.photos.add')}
          // They all do the same, so a keyboard or a screen reader meets only the first.
          aria-hidden={index > 0}
          tabIndex={index > 0 ? -1 : 0}
          onPress={() => void addPhotos(room)}
          style={[styles.slot, styles.empty, index === 0 && styles.next, frameOf(used + index)]}
        >
          <Icon name="add" size="lg" color={index === 0 ? 'teal' : 'outline'} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', borderRadius: radius.lg, overflow: 'hidden' },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: colors.whiteWash,
  },
  next: { borderColor: colors.teal, backgroundColor: colors.tealWash },
  tags: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: space.xxs,
    padding: space.xs,
  },
});
