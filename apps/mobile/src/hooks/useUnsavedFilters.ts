import { useMutationState } from '@tanstack/react-query';
import type { Me, ProfileChanges } from '@td/core/api/profiles';
import { useMemo } from 'react';
import { ME_KEY } from '../store/session';

export const SAVE_FILTERS_KEY = [ME_KEY, 'filters'];

/**
 * The account with the filters that are still being saved. They are laid over it, not written into
 * it, so that an earlier answer cannot undo them and a failed save leaves nothing behind.
 */
export function useUnsavedFilters(me: Me | undefined): Me | undefined {
  const unsaved = useMutationState({
    filters: { mutationKey: SAVE_FILTERS_KEY, status: 'pending' },
    select: ({ state }) => state.variables as ProfileChanges,
  });
  return useMemo(() => {
    if (!me?.profile || unsaved.length === 0) return me;
    const profile = { ...me.profile };
    for (const changes of unsaved) Object.assign(profile, changes);
    return { ...me, profile };
  }, [me, unsaved]);
}
