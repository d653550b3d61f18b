import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../network';

export function createNetworkMonitor(): NetworkMonitor {
  // Disables the library's probe of a Google address. `configure` drops listeners, so it runs first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // Android's `isInternetReachable` is false on some VPNs and on unvalidated networks that reach
    // the server, so `monitorConnectivity` probes instead. `isConnected` is null until it is known.
    subscribe: onChange =>
      NetInfo.addEventListener(state => onChange(state.isConnected !== false)),
  };
}
