export function useFlirtNotices(): void {
  return;
}
