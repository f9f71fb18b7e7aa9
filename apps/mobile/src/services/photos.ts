import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { download } from './api/client';
import { queryClient } from './queryClient';

const KEEP_UNUSED_MS = 3 * 60_000;

function toDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The photo could not be read.'));
    reader.readAsDataURL(blob);
  });
}

/**
 * Photos go through the API client, which renews an expired token, and live only in the query
 * cache: no face is written to the phone's disk, and signing out forgets them all.
 */
export function photoQuery(path: string): UseQueryOptions<string> {
  return queryOptions<string>({
    queryKey: ['photo', path],
    queryFn: async ({ signal }) => toDataUri(await download(path, signal)),
    staleTime: 'static',
    gcTime: KEEP_UNUSED_MS,
  });
}

export function prefetchPhoto(path: string): void {
  queryClient.query(photoQuery(path)).catch(() => undefined);
}
