import { useMutation } from '@tanstack/react-query';
import { photosApi } from '@td/core/api/photos';
import type { Me, OwnPhoto } from '@td/core/api/profiles';
import { call } from '../services/api/client';
import { isFailure } from '../services/api/failure';
import { invalidate, queryClient } from '../services/queryClient';
import { ME_KEY } from '../store/session';
import { showFailure } from '../store/toast';
import { setMe, useMe, useOwnProfile } from './useMe';

const mutationKey = ['photos'];

interface Change {
  save: () => Promise<Me>;
  before: Me;
}

interface Album {
  /** In order, without the rejected ones. */
  photos: OwnPhoto[];
  rejected: OwnPhoto[];
  move: (from: number, to: number) => void;
  remove: (key: string) => void;
}

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** The member's own photos. A change shows at once, and is taken back if it is not saved. */
export function usePhotos(): Album {
  const me = useMe();
  const profile = useOwnProfile();
  const photos = profile.photos.filter(({ status }) => status !== 'rejected');
  const rejected = profile.photos.filter(({ status }) => status === 'rejected');

  const { mutate } = useMutation({
    mutationKey,
    scope: { id: ME_KEY },
    mutationFn: ({ save }: Change) => save(),
    onSuccess(saved) {
      // An answer from before a later change would make the photos jump back.
      if (queryClient.isMutating({ mutationKey }) === 1) setMe(saved);
    },
    onError(error, { before }) {
      if (isFailure(error, 'unauthorized')) return;
      setMe(before);
      invalidate('me');
      showFailure(error);
    },
  });

  function change(expected: OwnPhoto[], save: () => Promise<Me>): void {
    setMe({ ...me, profile: { ...profile, photos: expected } });
    mutate({ save, before: me });
  }

  return {
    photos,
    rejected,
    move(from, to) {
      const order = moved(photos, from, to);
      const body = { keys: order.map(({ key }) => key) };
      change([...order, ...rejected], () => call(photosApi.reorder, { body }));
    },
    remove(key) {
      const rest = profile.photos.filter((photo) => photo.key !== key);
      change(rest, () => call(photosApi.remove, { params: { key } }));
    },
  };
}
