import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../../constants/theme';
import { useFlirtQuota } from '../../hooks/useFlirtQuota';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { GlassCard } from '../common/GlassCard';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { MoreFlirtsButton } from './MoreFlirtsButton';
import { QuotaStatus } from './QuotaStatus';

export function QuotaCard(): ReactNode {
  const { data: quota, isLoading, refetch } = useFlirtQuota();
  if (isLoading) return <Skeleton style={styles.skeleton} />;
  return (
    <GlassCard style={styles.card}>
      {quota ? (
        <QuotaStatus quota={quota} />
      ) : (
        <>
          <Text preset="small" color="textSoft" centered>
            {t('flirts.quota.failed')}
          </Text>
          <Button look="link" label={t('common.retry')} onPress={() => void refetch()} />
        </>
      )}
      {quota?.remaining === 0 && <MoreFlirtsButton look="secondary" />}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  skeleton: { height: sizes.textArea + space.lg },
});
