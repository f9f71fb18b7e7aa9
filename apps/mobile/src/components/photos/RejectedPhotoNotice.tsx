import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { usePhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

/** Stays until it is dismissed or, if no photo is left, until another is added. */
export function RejectedPhotoNotice({ onAddPhoto }: { onAddPhoto: () => void }): ReactNode {
  const { photos, rejected, remove } = usePhotos();
  const [first] = rejected;
  if (!first && photos.length > 0) return null;

  const dismissible = photos.length > 0 ? first : undefined;
  return (
    <View role="status" style={styles.notice}>
      <Text preset="strong">{t('profile.photos.rejectedTitle')}</Text>
      <Text preset="small" color="textSoft">
        {t(dismissible ? 'profile.photos.rejectedBody' : 'profile.photos.noneLeftBody')}
      </Text>
      {dismissible ? (
        <Button
          compact
          look="secondary"
          label={t('profile.photos.dismiss')}
          onPress={() => remove(dismissible.key)}
        />
      ) : (
        <Button compact icon="camera" label={t('profile.photos.addAnother')} onPress={onAddPhoto} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.dangerWash,
  },
});
