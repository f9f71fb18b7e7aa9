import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PerkList } from '../../components/billing/PerkList';
import { PrivateModeRow } from '../../components/billing/PrivateModeRow';
import { PrivateModeWarning } from '../../components/billing/PrivateModeWarning';
import { Button } from '../../components/common/Button';
import { GlassCard } from '../../components/common/GlassCard';
import { Divider } from '../../components/common/Gradient';
import { IconDisc } from '../../components/common/Icon';
import { Screen } from '../../components/common/Screen';
import { SettingsGroup, SettingsRow } from '../../components/common/SettingsRows';
import { Text } from '../../components/common/Text';
import { space } from '../../constants/theme';
import { useCancelMembership, useRestore } from '../../hooks/useBilling';
import { useEntitlement } from '../../hooks/useEntitlement';
import { t } from '../../i18n';
import { dateAndTimeText } from '../../i18n/time';
import { confirm } from '../../store/dialog';
import { openUpgrade } from '../../store/upgrade';

export function MembershipScreen(): ReactNode {
  const { vip, plan, state, currentPeriodEnd } = useEntitlement();
  const restore = useRestore();
  const cancel = useCancelMembership();
  const when = currentPeriodEnd ? dateAndTimeText(currentPeriodEnd) : '';

  async function askToCancel(): Promise<void> {
    const confirmed = await confirm({
      icon: 'diamond-outline',
      title: t('billing.cancel.title'),
      message: t('billing.cancel.message', { when }),
      confirmLabel: t('billing.cancel.label'),
      cancelLabel: t('billing.cancel.keep'),
      destructive: true,
    });
    if (confirmed) cancel.mutate();
  }

  return (
    <Screen title={t('billing.membership.title')} back>
      <PrivateModeWarning />
      <GlassCard style={styles.card}>
        <View style={styles.standing}>
          <IconDisc name={vip ? 'diamond' : 'diamond-outline'} size="md" />
          <View style={styles.words}>
            <Text role="heading" preset="heading">
              {vip && plan
                ? t('billing.checkout.planName', { plan: t(`billing.plan.${plan}`) })
                : t('billing.membership.free')}
            </Text>
            <Text preset="small" color={state === 'past_due' ? 'danger' : 'textSoft'}>
              {t(`billing.membership.state.${state}`, { when })}
            </Text>
          </View>
        </View>
        <Divider />
        <PerkList />
        <Button
          look={vip ? 'secondary' : 'primary'}
          label={t(vip ? 'billing.extend' : 'billing.seePlans')}
          onPress={() => openUpgrade('likes')}
        />
      </GlassCard>
      <SettingsGroup>
        <PrivateModeRow />
        <SettingsRow
          icon="refresh"
          title={t('billing.restore.label')}
          detail={t('billing.restore.detail')}
          busy={restore.isPending}
          onPress={restore.mutate}
        />
        {vip && state !== 'canceled_pending_end' && (
          <SettingsRow
            danger
            icon="close-circle-outline"
            title={t('billing.cancel.label')}
            busy={cancel.isPending}
            onPress={() => void askToCancel()}
          />
        )}
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  standing: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.xxs },
});
