import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { likesApi } from '@td/core/api/likes';
import { safetyApi, type BlockedMember } from '@td/core/api/safety';
import { call } from '../services/api/client';
import { invalidate, queryClient } from '../services/queryClient';
import { forgetMember } from './forgetMember';
import { usePagedQuery, type Paged } from './usePagedQuery';

const BLOCKS_KEY = ['members', 'blocked'];

const userIdOf = ({ userId }: BlockedMember): string => userId;

export function useBlockedMembers(): Paged<BlockedMember> {
  return usePagedQuery({
    queryKey: BLOCKS_KEY,
    fetchPage: (cursor, signal) => call(safetyApi.blocked, { query: { cursor }, signal }),
    keyOf: userIdOf,
    staleTime: 0,
  });
}

function partWith(memberId: string): void {
  forgetMember(memberId);
  invalidate('members', 'likes', 'flirts', 'conversations');
}

export function useBlock(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (userId: string) => call(safetyApi.block, { body: { userId } }),
    onSuccess: (_, userId) => partWith(userId),
  });
}

export function useUnmatch(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (memberId: string) => call(likesApi.unmatch, { params: { memberId } }),
    onSuccess: (_, memberId) => partWith(memberId),
  });
}

export function useUnblock(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (userId: string) => call(safetyApi.unblock, { params: { userId } }),
    onSuccess: () => {
      invalidate('members', 'flirts', 'conversations');
      return queryClient.refetchQueries({ queryKey: BLOCKS_KEY }, { cancelRefetch: false });
    },
  });
}
