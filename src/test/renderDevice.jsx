import { createNavigationContainerRef } from '@react-navigation/native';
import { act, configure, render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { NavigationHandle } from '../../dev/NavigationHandle';
import { AppProviders } from '../AppProviders';
import { startDevice } from './startDevice';

const PHONE_SIZE = { width: 390, height: 844 };

configure({ asyncUtilTimeout: 15_000 });

/**
 * Starts a device, awaits `prepare(device)`, and renders `createElement(runtime)` inside the app's
 * providers. Returns the device, with its actions wrapped in `act`.
 */
export async function renderDevice(
  createElement,
  { prepare, windowSize = PHONE_SIZE, ...options },
) {
  const dimensions = { scale: 3, fontScale: 1, ...windowSize };
  Dimensions.set({ window: dimensions, screen: dimensions });
  const device = await startDevice(options);
  await prepare?.(device);
  await device.syncPictures();

  const navigationRef = createNavigationContainerRef();
  render(
    <AppProviders runtime={device.runtime}>
      {createElement(device.runtime)}
      <NavigationHandle ref={navigationRef} />
    </AppProviders>,
  );
  await act(async () => {});

  return {
    ...device,
    navigationRef,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    navigate: (name, params) => act(async () => navigationRef.navigate(name, params)),
    sync: () => act(device.sync),
    syncPictures: () => act(device.syncPictures),
    goOffline: () => act(device.goOffline),
    goOnline: () => act(device.goOnline),
  };
}
