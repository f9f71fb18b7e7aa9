import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { discoveryApi, type MemberCount, type Widening } from '@td/core/api/discovery';
import type { OwnProfile } from '@td/core/api/profiles';
import type { RouteRequest } from '@td/core/api/route';
import { AGE_FILTER, DISTANCE_FILTER_KM, savedFilters, type Filters } from '@td/core/rules/filters';
import { call } from '../services/api/client';
import { isFailure } from '../services/api/failure';
import { useSwipes } from '../store/swipes';
import { showFailure } from '../store/toast';
import { useDebounced } from './useDebounced';
import { useOwnProfile, useUpdateProfile } from './useMe';
import { SAVE_FILTERS_KEY } from './useUnsavedFilters';

const COUNT_DELAY_MS = 150;

export type FilterSettings = Pick<
  OwnProfile,
  'filterAgeMin' | 'filterAgeMax' | 'filterDistanceKm' | 'filterIdentities'
>;

export const DEFAULT_FILTERS: FilterSettings = {
  filterAgeMin: AGE_FILTER.min,
  filterAgeMax: AGE_FILTER.max,
  filterDistanceKm: DISTANCE_FILTER_KM.default,
  filterIdentities: null,
};

type FilterQuery = RouteRequest<typeof discoveryApi.count>['query'];

function queryOf({ identities, ...numbers }: Filters): FilterQuery {
  return { ...numbers, identity: identities.join(',') };
}

/**
 * What decides a search. The filters are sent with each request, so that the list need not wait
 * for them to be saved; the position is only there to tell cached searches apart.
 */
export function useSearch(): { query: FilterQuery; key: string } {
  const profile = useOwnProfile();
  const query = queryOf(savedFilters(profile));
  return { query, key: JSON.stringify([query, profile.lat, profile.lng, profile.genderIdentity]) };
}

/** Applies filters at once, and puts the old ones back if the server does not keep them. */
export function useSaveFilters(): (changes: Partial<FilterSettings>) => void {
  const { mutateAsync } = useUpdateProfile(SAVE_FILTERS_KEY);

  return (changes) => {
    mutateAsync(changes).catch((error: unknown) => {
      if (!isFailure(error, 'unauthorized')) showFailure(error);
    });
  };
}

/** How many members unsaved changes would give. The last count stays while they change. */
export function useMemberCount(changes: Partial<FilterSettings>): MemberCount | undefined {
  const profile = useOwnProfile();
  const query = queryOf(savedFilters({ ...profile, ...useDebounced(changes, COUNT_DELAY_MS) }));
  return useQuery({
    queryKey: ['members', 'count', query, profile.lat, profile.lng],
    queryFn: ({ signal }) => call(discoveryApi.count, { query, signal }),
    enabled: query.identity !== '',
    staleTime: 0,
    placeholderData: keepPreviousData,
  }).data;
}

/** The smallest change of filters that gives more members, or null if none does. */
export function useWidening(): UseQueryResult<Widening | null> {
  const { query, key } = useSearch();
  const focused = useIsFocused();
  // A swipe that is still on its way would be counted as a member yet to see.
  const swipesSaved = useSwipes(({ unsent }) => unsent === 0);
  return useQuery({
    queryKey: ['members', 'widen', key],
    queryFn: async ({ signal }) => (await call(discoveryApi.widen, { query, signal })).widening,
    enabled: focused && swipesSaved,
    staleTime: 0,
  });
}
