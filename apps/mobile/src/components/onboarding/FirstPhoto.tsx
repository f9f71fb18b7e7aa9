import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../constants/theme';
import { usePhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { addPhotos, useUploads } from '../../store/uploads';
import { IconDisc } from '../common/Icon';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MemberPhoto } from '../members/MemberPhoto';
import { UploadPreview } from '../photos/UploadPreview';
import { UploadProblems } from '../photos/UploadProblems';

/** A tile in the shape that others will see it. */
export function FirstPhoto(): ReactNode {
  const [photo] = usePhotos().photos;
  const [upload] = useUploads();
  const label = t(
    photo ? 'profile.onboarding.finish.changePhoto' : 'profile.onboarding.finish.addPhoto',
  );

  return (
    <View style={styles.section}>
      {upload ? (
        <View style={styles.tile}>
          <UploadPreview upload={upload} />
        </View>
      ) : (
        <Touchable
          aria-label={label}
          onPress={() => void addPhotos(1, photo?.key)}
          style={[styles.tile, photo ? styles.filled : styles.empty]}
        >
          {photo ? (
            <>
              <MemberPhoto photo={photo} name="" />
              <Tag tone="dark" label={label} />
            </>
          ) : (
            <>
              <IconDisc name="camera" size="md" color="teal" />
              <Text preset="strong" color="cream" centered>
                {label}
              </Text>
            </>
          )}
        </Touchable>
      )}
      <UploadProblems />
      <Text preset="caption" color="textMuted" centered>
        {t(
          photo?.status === 'pending'
            ? 'profile.photos.pendingNote'
            : 'profile.onboarding.finish.photoTip',
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'center', gap: space.md },
  tile: {
    width: '50%',
    aspectRatio: sizes.tileRatio,
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  filled: { justifyContent: 'flex-end' },
  empty: {
    justifyContent: 'center',
    borderWidth: space.xxs,
    borderStyle: 'dashed',
    borderColor: colors.tealDeep,
    backgroundColor: colors.whiteWash,
  },
});
