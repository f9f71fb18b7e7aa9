import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { t } from '../../i18n';
import type { Upload } from '../../store/uploads';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';

/** Fills its parent with a photo that is on its way, or that failed. */
export function UploadPreview({ upload }: { upload: Upload }): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      {upload.photo && (
        <Image
          source={{ uri: upload.photo.uri }}
          alt=""
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.veil}>
        {upload.error ? (
          <Icon name="alert-circle" size="lg" color="danger" />
        ) : (
          <ProgressBar label={t('profile.photos.uploading')} fraction={upload.progress} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.surface },
  veil: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.onPhoto,
  },
});
