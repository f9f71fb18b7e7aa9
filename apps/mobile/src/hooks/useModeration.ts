import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  moderationApi,
  type LogEntry,
  type PendingPhoto,
  type Report,
  type ReportDetail,
  type SuspendedMember,
  type Ticket,
  type Workload,
} from '@td/core/api/moderation';
import type { Route, RouteRequest } from '@td/core/api/route';
import type { Page } from '@td/core/api/shapes';
import { call } from '../services/api/client';
import { queryClient } from '../services/queryClient';
import { usePagedQuery, type Paged } from './usePagedQuery';

const KEY = 'moderation';
/** Other moderators work on the same queues, and nothing announces what they do. */
const LIVE = { staleTime: 0, refetchInterval: 30_000 };

interface Items {
  reports: Report;
  photos: PendingPhoto;
  messages: Ticket;
  suspended: SuspendedMember;
  log: LogEntry;
}

const KEY_OF: { [Name in keyof Items]: (item: Items[Name]) => string } = {
  reports: ({ id }) => id,
  photos: ({ photo }) => photo.key,
  messages: ({ id }) => id,
  suspended: ({ member }) => member.id,
  log: ({ id }) => String(id),
};

export function useModerationList<Name extends keyof Items>(name: Name): Paged<Items[Name]> {
  const route: (typeof moderationApi)[keyof Items] = moderationApi[name];
  return usePagedQuery({
    ...LIVE,
    queryKey: [KEY, name],
    fetchPage: (cursor, signal) =>
      call(route, { query: { cursor }, signal }) as Promise<Page<Items[Name]>>,
    keyOf: KEY_OF[name],
  });
}

export function useWorkload(): UseQueryResult<Workload> {
  return useQuery({
    ...LIVE,
    queryKey: [KEY, 'workload'],
    queryFn: ({ signal }) => call(moderationApi.workload, { signal }),
  });
}

export function useReportDetail(id: string): UseQueryResult<ReportDetail> {
  return useQuery({
    ...LIVE,
    queryKey: [KEY, 'report', id],
    queryFn: ({ signal }) => call(moderationApi.report, { params: { id }, signal }),
  });
}

/** A decision. The console reloads after a refusal too, which means that someone else was first. */
export function useDecision<R extends Route>(
  route: R,
): UseMutationResult<unknown, Error, RouteRequest<R>> {
  return useMutation({
    mutationFn: (request: RouteRequest<R>) => call<Route>(route, request),
    onSettled: (_, error) => {
      const reloaded = queryClient.invalidateQueries({ queryKey: [KEY] });
      // Busy until the item has left its list; but a failure is told at once, even offline.
      return error ? undefined : reloaded;
    },
  });
}
