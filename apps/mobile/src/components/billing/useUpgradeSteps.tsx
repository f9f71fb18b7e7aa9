import type { PlanOffer } from '@td/core/api/billing';
import type { Entitlement, Plan } from '@td/core/rules/entitlement';
import { FLIRT_LIMITS } from '@td/core/rules/flirts';
import { useState, type ReactNode } from 'react';
import { usePlans, usePurchase, useRestore } from '../../hooks/useBilling';
import { useEntitlement } from '../../hooks/useEntitlement';
import { t } from '../../i18n';
import { dateAndTimeText } from '../../i18n/time';
import { failureText } from '../../services/api/failure';
import { showToast } from '../../store/toast';
import { closeUpgrade, type Perk } from '../../store/upgrade';
import { Button } from '../common/Button';
import { ErrorState } from '../common/ErrorState';
import { Checkout } from './Checkout';
import { PlanChoice } from './PlanChoice';
import { PurchaseStatus } from './PurchaseStatus';

interface Step {
  title: string;
  content: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
}

/** A VIP who came for more flirts is not offered the plan whose limit they have reached. */
function isWorthOffering(offer: PlanOffer, perk: Perk, { vip, plan }: Entitlement): boolean {
  const limit = perk === 'flirts' && vip && plan ? FLIRT_LIMITS[plan] : null;
  return limit === null || offer.flirtLimit === null || offer.flirtLimit > limit;
}

const leave = (): void => closeUpgrade({ purchased: false });
const finish = (): void => closeUpgrade({ purchased: true });

function activeStep({ currentPeriodEnd }: Entitlement): Step {
  const body = t('billing.status.activeBody', { when: dateAndTimeText(currentPeriodEnd ?? '') });
  return {
    title: t('billing.status.title'),
    content: <PurchaseStatus active body={body} />,
    footer: <Button label={t('common.done')} onPress={finish} />,
    onClose: finish,
  };
}

function failedStep(body: string, onRetry: () => void): Step {
  return {
    title: t('billing.status.title'),
    content: <PurchaseStatus active={false} body={body} />,
    footer: <Button label={t('common.retry')} onPress={onRetry} />,
    onClose: leave,
  };
}

/** The step that the upgrade sheet is on: the plans, the checkout, or how the purchase went. */
export function useUpgradeSteps(perk: Perk, visible: boolean): Step {
  const entitlement = useEntitlement();
  const plans = usePlans(visible);
  const purchase = usePurchase();
  const restore = useRestore();
  const [plan, setPlan] = useState<Plan>('month');
  const [checkedOut, setCheckedOut] = useState<PlanOffer>();

  const result = purchase.data;
  if (result?.status === 'purchased') return activeStep(result.entitlement);
  if (result?.status === 'declined')
    return failedStep(t('billing.status.declinedBody'), purchase.reset);
  if (purchase.error) return failedStep(failureText(purchase.error), purchase.reset);

  if (checkedOut) {
    const backToPlans = (): void => setCheckedOut(undefined);
    const buy = (): void =>
      purchase.mutate(checkedOut.plan, {
        onSuccess: ({ status }) => {
          if (status !== 'cancelled') return;
          backToPlans();
          showToast({ message: t('billing.checkout.cancelled') });
        },
      });
    return {
      title: t('billing.checkout.title'),
      content: <Checkout offer={checkedOut} />,
      footer: (
        <>
          <Button
            label={t(entitlement.vip ? 'billing.extend' : 'billing.checkout.confirm')}
            busy={purchase.isPending}
            onPress={buy}
          />
          <Button
            look="link"
            label={t('billing.checkout.change')}
            disabled={purchase.isPending}
            onPress={backToPlans}
          />
        </>
      ),
      onClose: leave,
    };
  }

  const title = t(`billing.perk.${perk}.title`);
  if (!plans.data && (plans.isPaused || plans.isError)) {
    return {
      title,
      content: <ErrorState error={plans.error} onRetry={plans.refetch} />,
      onClose: leave,
    };
  }
  const offers = plans.data?.filter((offer) => isWorthOffering(offer, perk, entitlement));
  const chosen = offers?.find((offer) => offer.plan === plan);
  return {
    title,
    content: <PlanChoice perk={perk} offers={offers} plan={plan} onChoose={setPlan} />,
    footer: (
      <>
        <Button
          label={t('common.continue')}
          disabled={!chosen}
          onPress={() => setCheckedOut(chosen)}
        />
        {!entitlement.vip && (
          <Button
            look="link"
            label={t('billing.restore.label')}
            busy={restore.isPending}
            onPress={() => restore.mutate(undefined, { onSuccess: ({ vip }) => vip && finish() })}
          />
        )}
      </>
    ),
    onClose: leave,
  };
}
