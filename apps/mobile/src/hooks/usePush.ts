export function usePush(): void {
  return;
}
