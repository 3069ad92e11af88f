import NetInfo from '@react-native-community/netinfo';

/**
 * Reports whether the phone has a network. The listener is also called when the server at `apiUrl`
 * seems to become reachable or unreachable, but that result is not passed on: Android reports some
 * working networks as unreachable, even without `useNativeReachability`.
 */
export function createConnectivity(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      // `isConnected` is null while unknown, which must not count as offline.
      return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  };
}
