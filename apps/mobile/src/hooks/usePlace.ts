import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { placesApi, type Town } from '@td/core/api/places';
import { profilesApi, type Me } from '@td/core/api/profiles';
import type { Coordinates } from '@td/core/rules/place';
import { t } from '../i18n';
import { call } from '../services/api/client';
import { bestPosition } from '../services/location/position';
import { invalidate } from '../services/queryClient';
import { ME_KEY } from '../store/session';
import { useDebounced } from './useDebounced';
import { askForLocation } from './useLocationPermission';
import { setMe } from './useMe';

const TYPING_PAUSE_MS = 120;
export const SAVE_PLACE_KEY = ['savePlace'];

export type Place = Coordinates | Town;

export const isTown = (place: Place): place is Town => 'id' in place;

export function useSavePlace(): UseMutationResult<Me, Error, Place> {
  return useMutation({
    mutationKey: SAVE_PLACE_KEY,
    scope: { id: ME_KEY },
    mutationFn: (place: Place) =>
      call(profilesApi.setLocation, { body: isTown(place) ? { cityId: place.id } : place }),
    onSuccess(me) {
      setMe(me);
      invalidate('members', 'likes', 'flirts');
    },
  });
}

/** Asks for permission and finds the phone. An error's message is meant for the member. */
export function useFindPosition(): UseMutationResult<Coordinates, Error, void> {
  return useMutation({
    async mutationFn() {
      if ((await askForLocation()) !== 'granted') throw new Error(t('profile.place.denied'));
      const position = await bestPosition();
      if (!position) throw new Error(t('profile.place.notFound'));
      return position;
    },
  });
}

/** The last suggestions stay while the next ones load, so that the list does not flicker. */
export function useTownSuggestions(text: string): UseQueryResult<Town[]> {
  const q = useDebounced(text.trim(), TYPING_PAUSE_MS);
  return useQuery({
    queryKey: ['towns', q],
    queryFn: async ({ signal }) => (await call(placesApi.search, { query: { q }, signal })).items,
    enabled: q !== '',
    staleTime: Infinity,
    placeholderData: q === '' ? undefined : keepPreviousData,
  });
}
