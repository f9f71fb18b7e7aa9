export function useLocationPermission(): { granted: boolean | undefined } {
  return { granted: undefined };
}
