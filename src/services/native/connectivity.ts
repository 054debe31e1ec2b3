import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // A captive portal cannot answer over HTTPS, so any status proves a connection. Treating a
    // 502 as offline would also stop product lookups, which do not involve this server.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Both are null until determined, and a request is worth attempting in that interval.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
