import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { API_URL } from './api/address';

/** Tells React Query when the server can be reached and when the app is in front. */
export function watchConnectionAndFocus(): void {
  // By default netinfo asks Google. What matters is our server, and nobody else need be told.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityShouldRun: () => true,
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // Null means that a check is under way; the last answer stands meanwhile.
      if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state !== 'background');
      // Netinfo misses a change of network that happens in the background.
      if (state === 'active') checkConnection();
    });
    return () => subscription.remove();
  });
}

/** Checks now instead of at the next poll. */
export function checkConnection(): void {
  void NetInfo.refresh();
}
