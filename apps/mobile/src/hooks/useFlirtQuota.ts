import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { flirtsApi } from '@td/core/api/flirts';
import { flirtLapsesAt, FLIRT_WINDOW_MS, type Quota } from '@td/core/rules/flirts';
import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect } from 'react';
import { call } from '../services/api/client';
import { serverNow } from '../services/api/clock';
import { queryClient } from '../services/queryClient';
import { useEntitlement } from './useEntitlement';

const quotaQuery = queryOptions({
  queryKey: ['flirts', 'quota'],
  queryFn: ({ signal }) => call(flirtsApi.quota, { signal }),
});

const recentQuery = queryOptions({
  queryKey: ['flirts', 'recent'],
  queryFn: ({ signal }) => call(flirtsApi.recent, { signal }),
});

export function useFlirtQuota(): UseQueryResult<Quota> {
  return useQuery(quotaQuery);
}

/** When this member can be flirted with again. One request answers for every button in a list. */
export function useFlirtAgainAt(memberId: string): string | undefined {
  const recent = useQuery(recentQuery).data?.items.find((item) => item.memberId === memberId);
  const nextFreeAt = useFlirtQuota().data?.nextFreeAt;
  // Where the quota is used up as well, the later time is the true one.
  return recent && nextFreeAt && nextFreeAt > recent.againAt ? nextFreeAt : recent?.againAt;
}

/** Shows a flirt as sent without waiting for the next fetch. */
export function noteFlirtSent(memberId: string, quota: Quota): void {
  const sent = { memberId, againAt: flirtLapsesAt(serverNow()).toISOString() };
  queryClient.setQueryData(quotaQuery.queryKey, quota);
  queryClient.setQueryData(recentQuery.queryKey, (recent) => ({
    items: [sent, ...(recent?.items ?? [])],
  }));
}

/** A moment that has passed gives a short wait, so a fetch that failed is tried again. */
function waitForFirstOf(...moments: (string | null | undefined)[]): number {
  const now = serverNow().getTime();
  const waits = moments.flatMap((moment) => (moment ? Date.parse(moment) - now : []));
  return Math.max(millisecondsInSecond, Math.min(FLIRT_WINDOW_MS, ...waits));
}

/** Asks the server again whenever a flirt stops counting or the plan changes. Mounted once. */
export function useFlirtQuotaRefresh(): void {
  const { vip, plan, currentPeriodEnd } = useEntitlement();
  // Never fresh: timers stop while the phone sleeps, so each return to the app must fetch.
  const { data: recent } = useQuery({
    ...recentQuery,
    staleTime: 0,
    refetchInterval: ({ state }) => waitForFirstOf(state.data?.items.at(-1)?.againAt),
  });
  const { refetch } = useQuery({
    ...quotaQuery,
    staleTime: 0,
    refetchInterval: ({ state }) => waitForFirstOf(state.data?.nextFreeAt),
  });

  const oldestLapsesAt = recent?.items.at(-1)?.againAt;
  useEffect(() => {
    void refetch();
  }, [refetch, vip, plan, currentPeriodEnd, oldestLapsesAt]);
}
