import { useQuery } from '@tanstack/react-query';
import { likesApi, type LikeItem, type LikesPage, type LikesSummary } from '@td/core/api/likes';
import type { LikeSegment, LikeSort } from '@td/core/rules/likes';
import { call } from '../services/api/client';
import { queryClient } from '../services/queryClient';
import { usePagedQuery, type Paged } from './usePagedQuery';

const SUMMARY_KEY = ['likes', 'summary'];

export const segmentKey = (segment: LikeSegment): string[] => ['likes', segment];

const memberIdOf = ({ member }: LikeItem): string => member.id;

export type LikeList = Paged<LikeItem> & { firstPage: LikesPage | undefined };

export function useLikesSummary(): LikesSummary | undefined {
  return useQuery({
    queryKey: SUMMARY_KEY,
    queryFn: ({ signal }) => call(likesApi.summary, { signal }),
  }).data;
}

/**
 * A segment out of sight loads once, so that switching to it never waits, and catches up when it
 * is shown. Otherwise every swipe in the app would reload all three.
 */
export function useLikeList(
  segment: LikeSegment,
  { isShowing, sort = 'newest' }: { isShowing: boolean; sort?: LikeSort },
): LikeList {
  const queryKey = [...segmentKey(segment), sort];
  const list = usePagedQuery({
    queryKey,
    fetchPage: (cursor, signal) =>
      call(likesApi.list, { query: { segment, sort, cursor }, signal }),
    keyOf: memberIdOf,
    enabled: isShowing || queryClient.getQueryData(queryKey) === undefined,
  });
  return {
    ...list,
    refresh: async () => {
      await Promise.all([list.refresh(), queryClient.refetchQueries({ queryKey: SUMMARY_KEY })]);
    },
  };
}
