export function useLikesBadge(): number {
  return 0;
}
