import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes } from '../../constants/theme';
import { usePhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { confirm } from '../../store/dialog';
import { announce } from '../common/announce';
import { SettingsRow } from '../common/SettingsRows';
import { Sheet } from '../common/Sheet';
import { MemberPhoto } from '../members/MemberPhoto';

interface Props {
  photoKey: string | undefined;
  visible: boolean;
  onClose: () => void;
}

/** What can be done with one photo, for those who would rather not drag. */
export function PhotoSheet({ photoKey, visible, onClose }: Props): ReactNode {
  const { photos, move, remove } = usePhotos();
  const index = photos.findIndex(({ key }) => key === photoKey);
  const photo = photos[index];
  if (!photo) return null;

  const moves = [
    { to: 0, icon: 'star-outline', text: 'makeMain', possible: index > 0 },
    { to: index - 1, icon: 'arrow-back', text: 'earlier', possible: index > 0 },
    { to: index + 1, icon: 'arrow-forward', text: 'later', possible: index < photos.length - 1 },
  ] as const;
  const isLast = photos.length === 1;

  function moveTo(to: number): void {
    onClose();
    move(index, to);
    announce(t('profile.photos.moved', { number: to + 1 }));
  }

  async function removeIfConfirmed(key: string): Promise<void> {
    onClose();
    const confirmed = await confirm({
      destructive: true,
      icon: 'trash-outline',
      title: t('profile.photos.removeTitle'),
      message: t('profile.photos.removeBody'),
      confirmLabel: t('profile.photos.remove'),
    });
    if (confirmed) remove(key);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('profile.photos.numbered', { number: index + 1, total: photos.length })}
    >
      <MemberPhoto photo={photo} name="" style={styles.photo} />
      <View style={styles.rows}>
        {moves
          .filter(({ possible }) => possible)
          .map(({ to, icon, text }) => (
            <SettingsRow
              key={text}
              icon={icon}
              title={t(`profile.photos.${text}`)}
              trailing={false}
              onPress={() => moveTo(to)}
            />
          ))}
        <SettingsRow
          danger
          icon="trash-outline"
          title={t('profile.photos.remove')}
          detail={isLast ? t('profile.photos.lastOne') : undefined}
          disabled={isLast}
          trailing={false}
          onPress={() => void removeIfConfirmed(photo.key)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: {
    alignSelf: 'center',
    width: sizes.avatar.xl,
    aspectRatio: sizes.tileRatio,
    borderRadius: radius.lg,
  },
  rows: { marginHorizontal: -sizes.gutter },
});
