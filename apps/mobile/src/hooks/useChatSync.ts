export function useChatSync(): void {
  return;
}
