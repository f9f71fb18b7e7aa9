export function useChatsBadge(): number {
  return 0;
}
