import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { Topic } from '@td/core/api/socket';
import { isFailure, toFailure } from './api/failure';

const FRESH_MS = 30_000;

/** These refusals mean that the cached account is out of date. */
function refreshAccountAfter(error: Error): void {
  if (isFailure(error, 'suspended', 'onboarding_required', 'vip_required')) invalidate('me');
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: refreshAccountAfter }),
  mutationCache: new MutationCache({ onError: refreshAccountAfter }),
  defaultOptions: {
    queries: {
      staleTime: FRESH_MS,
      retry: (failures, error) => failures < 1 && toFailure(error).temporary,
    },
    // Offline, an action fails at once and says so, instead of going out later unannounced.
    mutations: { networkMode: 'always' },
  },
});

export function invalidate(...topics: Topic[]): void {
  for (const topic of topics) void queryClient.invalidateQueries({ queryKey: [topic] });
}
