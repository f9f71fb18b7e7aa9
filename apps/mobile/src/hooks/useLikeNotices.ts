export function useLikeNotices(): void {
  return;
}
