import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import type { Page } from '@td/core/api/shapes';
import { useMemo } from 'react';
import { isFailure } from '../services/api/failure';
import { queryClient } from '../services/queryClient';

type Cursor = string | undefined;

interface Options<P, Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<P & Page<Item>>;
  /** Define it outside the component, so that the items keep their identity. */
  keyOf: (item: Item) => string;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  refetchInterval?: number | false;
}

export interface Paged<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** `offline` and `failed` mean that there is nothing to show yet. */
  status: 'loading' | 'offline' | 'failed' | 'ready';
  error: Error | null;
  nextPage: 'none' | 'available' | 'loading' | 'offline' | 'failed';
  loadMore: () => void;
  /** Starts again from the first page. Rejects if that fails, and keeps what is loaded. */
  refresh: () => Promise<void>;
}

/** A cursor-paged list. `firstPage` carries whatever else the route sends, such as a count. */
export function usePagedQuery<P extends Page<unknown>, Item = P['items'][number]>({
  fetchPage,
  keyOf,
  ...options
}: Options<P, Item>): Paged<Item> & { firstPage: P | undefined } {
  const query = useInfiniteQuery({
    ...options,
    queryFn: async ({ queryKey, pageParam, signal }) => {
      try {
        return await fetchPage(pageParam, signal);
      } catch (error) {
        // A cursor that the server no longer takes will never work, so the list starts again.
        if (pageParam && isFailure(error, 'invalid'))
          void queryClient.resetQueries({ queryKey, exact: true });
        throw error;
      }
    },
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
  });
  const pages = query.data?.pages;

  // An item that moved between two requests can arrive on both pages.
  const items = useMemo(() => {
    const all = pages?.flatMap((page: Page<Item>) => page.items) ?? [];
    return [...new Map(all.map((item) => [keyOf(item), item])).values()];
  }, [pages, keyOf]);

  const pending = (failed: boolean): 'offline' | 'failed' | undefined => {
    if (query.isPaused) return 'offline';
    return failed && !query.isFetching ? 'failed' : undefined;
  };
  const moreToCome = query.isFetching ? 'loading' : 'available';

  return {
    items,
    keyOf,
    firstPage: pages?.[0],
    status: pages ? 'ready' : (pending(query.isError) ?? 'loading'),
    error: query.error,
    nextPage: query.hasNextPage ? (pending(query.isFetchNextPageError) ?? moreToCome) : 'none',
    loadMore: () => {
      const fetchNext = (): Promise<unknown> => query.fetchNextPage({ cancelRefetch: false });
      // During a refetch the first call only waits for it, and the list will not ask twice.
      if (query.hasNextPage) void (query.isRefetching ? fetchNext().then(fetchNext) : fetchNext());
    },
    refresh: async () => {
      if (!pages) {
        await query.refetch();
        return;
      }
      const first = await fetchPage(undefined, new AbortController().signal);
      await queryClient.cancelQueries({ queryKey: options.queryKey, exact: true });
      queryClient.setQueryData(options.queryKey, { pages: [first], pageParams: [undefined] });
    },
  };
}

/** Why a list has no items to show, and how to try again. */
export function whenEmpty<Item>(list: Paged<Item>): {
  state: 'loading' | 'failed' | 'empty';
  retry: () => unknown;
} {
  const loaded = list.status === 'ready';
  const cause = loaded ? list.nextPage : list.status;
  const retry = loaded ? list.loadMore : list.refresh;
  if (cause === 'none') return { state: 'empty', retry };
  return { state: cause === 'failed' || cause === 'offline' ? 'failed' : 'loading', retry };
}

/** Changes every loaded page of the paged lists whose keys start with `queryKey`. */
export function editPages<P extends Page<unknown>>(
  queryKey: QueryKey,
  edit: (page: P, index: number) => P,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const data = query.state.data as Partial<InfiniteData<P>> | undefined;
    // Not `setQueryData`, which would also mark a stale list as fresh.
    if (data?.pages) query.setState({ data: { ...data, pages: data.pages.map(edit) } });
  }
}
