import { missingSteps } from '@td/core/rules/completeness';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { useOwnProfile } from '../../hooks/useMe';
import { usePhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { GlassCard } from '../common/GlassCard';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

export function CompletenessCard({ onEdit }: { onEdit: () => void }): ReactNode {
  const profile = useOwnProfile();
  const [next] = missingSteps({ ...profile, photoCount: usePhotos().photos.length });
  const title = t('profile.me.completeness', { percent: profile.completeness });
  const fraction = profile.completeness / 100;

  if (!next) {
    return (
      <GlassCard style={styles.complete}>
        <Text preset="label" color="cream">
          {title}
        </Text>
        <ProgressBar label={title} fraction={fraction} />
      </GlassCard>
    );
  }
  return (
    <View style={styles.card}>
      <Text preset="strong" color="onAccent">
        {title}
      </Text>
      <ProgressBar onCream label={title} fraction={fraction} />
      <Text preset="small" color="onAccent">
        {t('profile.me.why')}
      </Text>
      <Button
        compact
        look="dark"
        label={t('profile.me.nextStep', {
          step: t(`profile.me.steps.${next.name}`),
          points: next.points,
        })}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  complete: { gap: space.sm },
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.cream,
  },
});
