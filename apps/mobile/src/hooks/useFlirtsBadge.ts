export function useFlirtsBadge(): number {
  return 0;
}
