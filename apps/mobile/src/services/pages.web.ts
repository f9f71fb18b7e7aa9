/** In a tab of its own: expo-web-browser would open a small pop-up. */
export function openPage(path: string): Promise<void> {
  window.open(path, '_blank', 'noopener');
  return Promise.resolve();
}
