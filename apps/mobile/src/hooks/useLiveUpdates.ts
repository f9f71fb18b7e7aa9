export function useLiveUpdates(): void {
  return;
}
