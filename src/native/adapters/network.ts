import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../network';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default the library probes a Google address. `configure` drops listeners, so it runs first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
  });
  return {
    // Both fields are null until they are known.
    subscribe: onChange =>
      NetInfo.addEventListener(state =>
        onChange(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      ),
  };
}
