import { useIsFocused } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { discoveryApi } from '@td/core/api/discovery';
import type { Card } from '@td/core/api/shapes';
import { ONLINE_WINDOW_MS } from '@td/core/rules/presence';
import { useMemo } from 'react';
import { call } from '../services/api/client';
import { ME_KEY } from '../store/session';
import { useSwipes } from '../store/swipes';
import { useSearch } from './useFilters';
import { useOwnProfile } from './useMe';
import { usePagedQuery, type Paged } from './usePagedQuery';

export const NEARBY_KEY = ['members', 'nearby'];

const ONLINE_REFRESH_MS = 30_000;

const idOf = ({ id }: Card): string => id;

/** The one list behind Matches and Quick Match, so that either opens at once after the other. */
export function useNearbyMembers(): Paged<Card> {
  const { query, key } = useSearch();
  const decisions = useSwipes((swipes) => swipes.decisions);
  const list = usePagedQuery({
    queryKey: [...NEARBY_KEY, key],
    fetchPage: (cursor, signal) =>
      call(discoveryApi.members, { query: { ...query, cursor }, signal }),
    keyOf: idOf,
    // As long as an online dot can be trusted.
    staleTime: ONLINE_WINDOW_MS,
  });
  const items = useMemo(
    () => list.items.filter(({ id }) => !decisions[id]),
    [list.items, decisions],
  );
  return { ...list, items };
}

/** Refreshed for as long as its screen is the one in view. */
export function useOnlineMembers(): Paged<Card> {
  const { lat, lng, filterDistanceKm, interestedIn } = useOwnProfile();
  // The server reads the saved distance, so a new one must have reached it first.
  const saving = useIsMutating({ mutationKey: [ME_KEY] }) > 0;
  return usePagedQuery({
    queryKey: ['members', 'online', lat, lng, filterDistanceKm, interestedIn],
    fetchPage: (cursor, signal) => call(discoveryApi.online, { query: { cursor }, signal }),
    keyOf: idOf,
    enabled: useIsFocused() && !saving,
    staleTime: 0,
    refetchInterval: ONLINE_REFRESH_MS,
  });
}
