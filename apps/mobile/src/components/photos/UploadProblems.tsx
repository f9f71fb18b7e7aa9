import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { t } from '../../i18n';
import { discardUpload, retryUpload, useUploads } from '../../store/uploads';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';

/** Says why uploads failed. The pictures are kept, so trying again needs no second pick. */
export function UploadProblems(): ReactNode {
  const failed = useUploads().filter(({ error }) => error);
  if (failed.length === 0) return null;

  const forEach = (act: (id: string) => void) => () => failed.forEach(({ id }) => act(id));
  return (
    <View style={styles.problem}>
      <InlineError message={failed[0]?.error} />
      <View style={styles.buttons}>
        <Button
          compact
          look="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={forEach(retryUpload)}
        />
        <Button
          compact
          look="link"
          label={t('profile.photos.discard')}
          onPress={forEach(discardUpload)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
