export function useLocationRefresh(): void {
  return;
}
