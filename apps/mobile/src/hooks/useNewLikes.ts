import { useNavigationState, useRoute } from '@react-navigation/native';
import { likesApi, type IncomingSegment, type LikeItem, type LikesPage } from '@td/core/api/likes';
import { useEffect, useState } from 'react';
import { call } from '../services/api/client';
import { refetchChanged } from '../services/socket/refetch';
import { useIsInFront } from './useIsInFront';
import { useIsOnline } from './useIsOnline';
import { useLikesSummary } from './useLikes';

type Mark = Pick<LikesPage, 'seenThrough'>;

// Times in one ISO format compare as text.
const isAfter = ({ seenThrough = '' }: Mark, { at }: LikeItem): boolean => at > seenThrough;

/** Tells the server what the member has in front of them, which clears the badge on every device. */
export function useMarkSeen(
  segment: IncomingSegment,
  page: LikesPage | undefined,
  { isShowing, newestFirst = true }: { isShowing: boolean; newestFirst?: boolean },
): void {
  const unseen = useLikesSummary()?.unseen[segment] ?? 0;
  const [inFront, online] = [useIsInFront(), useIsOnline()];
  const hasNews =
    page !== undefined && (unseen > 0 || page.items.some((item) => isAfter(page, item)));
  const isDue = hasNews && isShowing && inFront && online;
  const through = newestFirst ? page?.items[0]?.at : undefined;
  const count = page?.count;

  useEffect(() => {
    if (!isDue) return;
    // If it fails the badge stays, and the next visit tries again.
    call(likesApi.markSeen, { body: { segment, through } }).then(
      () => refetchChanged(['likes']),
      () => undefined,
    );
  }, [isDue, segment, through, count]);
}

/** What was new when the member came to the tab stays marked until they go to another. */
export function useNewMarks(page: LikesPage | undefined): (item: LikeItem) => boolean {
  const { key } = useRoute();
  const isVisiting = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const [onArrival, setOnArrival] = useState<Mark>();

  if (!isVisiting && onArrival) setOnArrival(undefined);
  if (isVisiting && !onArrival && page && !page.locked)
    setOnArrival({ seenThrough: page.seenThrough });
  return (item) => isAfter(onArrival ?? page ?? {}, item);
}
