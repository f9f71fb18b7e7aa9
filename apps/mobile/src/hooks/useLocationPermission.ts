export function useLocationPermission(): { granted: boolean | undefined; allow: () => void } {
  return { granted: false, allow: () => undefined };
}
