import NetInfo from '@react-native-community/netinfo';

/** Reports whether the Klimis server at `apiUrl` is reachable, not the internet in general. */
export function createConnectivity(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      // Both fields are null until the first probe completes, which must not count as offline.
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
    },
  };
}
