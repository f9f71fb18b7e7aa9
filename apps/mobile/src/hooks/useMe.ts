import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { profilesApi, type Me, type OwnProfile, type ProfileChanges } from '@td/core/api/profiles';
import { createContext, use, useEffect } from 'react';
import { call } from '../services/api/client';
import { queryClient } from '../services/queryClient';
import { writeStored } from '../services/storage';
import { ME_KEY, useSession } from '../store/session';

export const MeContext = createContext<Me | undefined>(undefined);

/** Loads the account for the root to provide, and keeps a copy on the phone for the next start. */
export function useMeQuery(): UseQueryResult<Me> {
  const query = useQuery({
    queryKey: [ME_KEY],
    queryFn: ({ signal }) => call(profilesApi.me, { signal }),
  });
  const me = query.data;
  useEffect(() => {
    if (me && useSession.getState().status === 'signedIn') void writeStored(ME_KEY, me);
  }, [me]);
  return query;
}

/** The signed-in account. No signed-in screen is shown before it is known. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in member.');
  return me;
}

/** The profile of a member who has given their birthdate, as every onboarded one has. */
export function useOwnProfile(): OwnProfile {
  const { profile } = useMe();
  if (!profile) throw new Error('useOwnProfile needs a member with a profile.');
  return profile;
}

/** Takes the account from a route that answers with it. */
export function setMe(me: Me): void {
  // An older fetch that is still under way would put the old account back.
  void queryClient.cancelQueries({ queryKey: [ME_KEY], exact: true });
  queryClient.setQueryData([ME_KEY], me);
}

export function useUpdateProfile(
  mutationKey = [ME_KEY],
): UseMutationResult<Me, Error, ProfileChanges> {
  return useMutation({
    mutationKey,
    scope: { id: ME_KEY },
    mutationFn: (body: ProfileChanges) => call(profilesApi.update, { body }),
    onSuccess: setMe,
  });
}
