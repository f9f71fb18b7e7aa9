import type { PlanOffer } from '@td/core/api/billing';
import { PLANS, type Plan } from '@td/core/rules/entitlement';
import { FLIRT_LIMITS } from '@td/core/rules/flirts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import type { Perk } from '../../store/upgrade';
import { ChoiceCard } from '../common/ChoiceCard';
import { IconDisc } from '../common/Icon';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { PERK_ICONS, PerkList } from './PerkList';

interface Props {
  perk: Perk;
  /** Undefined while they load. */
  offers: PlanOffer[] | undefined;
  plan: Plan;
  onChoose: (plan: Plan) => void;
}

function flirtsText({ flirtLimit }: PlanOffer): string {
  return flirtLimit === null
    ? t('billing.unlimitedFlirts')
    : t('billing.flirtLimit', { count: flirtLimit });
}

export function PlanChoice({ perk, offers, plan, onChoose }: Props): ReactNode {
  return (
    <>
      <View style={styles.lead}>
        <IconDisc name={PERK_ICONS[perk]} />
        <Text preset="small" color="textSoft" style={styles.pitch}>
          {t(`billing.perk.${perk}.pitch`, { count: FLIRT_LIMITS.week })}
        </Text>
      </View>
      <View
        role="radiogroup"
        aria-label={t('billing.plans.label')}
        aria-busy={!offers}
        style={styles.plans}
      >
        {offers?.map((offer) => (
          <ChoiceCard
            key={offer.plan}
            title={t(`billing.plan.${offer.plan}`)}
            detail={flirtsText(offer)}
            selected={offer.plan === plan}
            onPress={() => onChoose(offer.plan)}
          />
        )) ?? PLANS.map((name) => <Skeleton key={name} style={styles.skeleton} />)}
      </View>
      <PerkList except={perk} />
    </>
  );
}

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  pitch: { flex: 1 },
  plans: { gap: space.sm },
  skeleton: { height: sizes.control + space.lg },
});
