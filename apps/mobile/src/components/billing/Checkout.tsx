import type { PlanOffer } from '@td/core/api/billing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useEntitlement } from '../../hooks/useEntitlement';
import { t } from '../../i18n';
import { dateText } from '../../i18n/time';
import { GlassCard } from '../common/GlassCard';
import { Text } from '../common/Text';

export function Checkout({ offer }: { offer: PlanOffer }): ReactNode {
  const { vip } = useEntitlement();
  const lines = [
    [
      t('billing.checkout.plan'),
      t('billing.checkout.planName', { plan: t(`billing.plan.${offer.plan}`) }),
    ],
    [t('billing.checkout.until'), dateText(offer.vipUntil)],
    [t('billing.checkout.payment'), t('billing.checkout.none')],
  ];
  return (
    <>
      <GlassCard style={styles.lines}>
        {lines.map(([label, value]) => (
          <View key={label} accessible style={styles.line}>
            <Text color="textSoft">{label}</Text>
            <Text preset="strong">{value}</Text>
          </View>
        ))}
      </GlassCard>
      <Text preset="small" color="cream">
        {t('billing.checkout.note')}
        {vip && ` ${t('billing.checkout.extends')}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
