import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test("probes the server's health route on both platforms", () => {
  createConnectivity('http://localhost:8000');

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'http://localhost:8000/health',
      useNativeReachability: false,
    }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports the state %j as connected=%s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((handleState) => handleState(state));

  createConnectivity('http://localhost:8000').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
