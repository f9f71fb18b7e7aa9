import { useLikesSummary } from './useLikes';

export function useLikesBadge(): number {
  const unseen = useLikesSummary()?.unseen;
  return unseen ? unseen.liked_me + unseen.mutual : 0;
}
