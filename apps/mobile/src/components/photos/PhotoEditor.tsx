import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { usePhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { addPhotos } from '../../store/uploads';
import { Text } from '../common/Text';
import { PhotoGrid } from './PhotoGrid';
import { PhotoSheet } from './PhotoSheet';
import { RejectedPhotoNotice } from './RejectedPhotoNotice';
import { UploadProblems } from './UploadProblems';

export function PhotoEditor(): ReactNode {
  const { photos } = usePhotos();
  const [sheet, setSheet] = useState<{ key?: string; open: boolean }>({ open: false });
  const awaitsReview = photos.some(({ status }) => status === 'pending');

  return (
    <View role="group" aria-label={t('profile.photos.title')} style={styles.editor}>
      <RejectedPhotoNotice onAddPhoto={() => void addPhotos(1)} />
      <PhotoGrid onOpen={(key) => setSheet({ key, open: true })} />
      <UploadProblems />
      <Text preset="caption" color="textMuted">
        {t('profile.photos.hint')} {awaitsReview && t('profile.photos.pendingNote')}
      </Text>
      <PhotoSheet
        photoKey={sheet.key}
        visible={sheet.open}
        onClose={() => setSheet({ ...sheet, open: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: space.sm } });
