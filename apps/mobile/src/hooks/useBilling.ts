import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PlanOffer } from '@td/core/api/billing';
import type { Me } from '@td/core/api/profiles';
import type { Entitlement, Plan } from '@td/core/rules/entitlement';
import { t } from '../i18n';
import { localBilling as billing } from '../services/billing/local';
import type { PurchaseResult } from '../services/billing/service';
import { invalidate, queryClient } from '../services/queryClient';
import { ME_KEY } from '../store/session';
import { showFailure, showToast } from '../store/toast';
import { setMe } from './useMe';

/** Opens or closes every VIP gate in the app at once, and reloads what lies behind them. */
export function applyEntitlement(entitlement: Entitlement): void {
  const me = queryClient.getQueryData<Me>([ME_KEY]);
  if (!me) return;
  const profile = me.profile && {
    ...me.profile,
    isPrivate: me.profile.isPrivate && entitlement.vip,
  };
  setMe({ ...me, profile, entitlement });
  invalidate('me', 'likes', 'flirts', 'conversations');
  void queryClient.invalidateQueries({ queryKey: ['members', 'profile'] });
}

/** The dates in the offers depend on the moment and on the membership, so none is kept. */
export function usePlans(enabled: boolean): UseQueryResult<PlanOffer[]> {
  return useQuery({
    queryKey: [ME_KEY, 'plans'],
    queryFn: billing.getPlans,
    enabled,
    staleTime: 0,
  });
}

/** If only the answer was lost, reporting a failure would have the member buy twice. */
async function purchase(plan: Plan): Promise<PurchaseResult> {
  const endBefore = queryClient.getQueryData<Me>([ME_KEY])?.entitlement.currentPeriodEnd;
  try {
    return await billing.purchase(plan);
  } catch (error) {
    const entitlement = await billing.getEntitlement();
    if (!entitlement.vip || entitlement.currentPeriodEnd === endBefore) throw error;
    return { status: 'purchased', entitlement };
  }
}

export function usePurchase(): UseMutationResult<PurchaseResult, Error, Plan> {
  return useMutation({
    mutationFn: purchase,
    onSuccess: (result) => {
      if (result.status === 'purchased') applyEntitlement(result.entitlement);
    },
  });
}

export function useRestore(): UseMutationResult<Entitlement, unknown, void> {
  return useMutation({
    mutationFn: billing.restore,
    onSuccess: (entitlement) => {
      applyEntitlement(entitlement);
      showToast(
        entitlement.vip
          ? { message: t('billing.restore.found'), tone: 'success' }
          : { message: t('billing.restore.none') },
      );
    },
    onError: showFailure,
  });
}

export function useCancelMembership(): UseMutationResult<Entitlement, unknown, void> {
  return useMutation({
    mutationFn: billing.cancel,
    onSuccess: applyEntitlement,
    onError: showFailure,
  });
}
