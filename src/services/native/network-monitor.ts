import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services';

export function createNetworkMonitor(serverUrl: string): NetworkMonitor {
  // The default reachability URL is a third-party host.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health` });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
