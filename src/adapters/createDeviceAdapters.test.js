import * as SecureStore from 'expo-secure-store';
import { BleManager } from 'react-native-ble-plx';

import { createFakeAdapters } from '../../dev/adapters/createFakeAdapters';
import { createDeviceAdapters } from './createDeviceAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-secure-store');
jest.mock('react-native-ble-plx');

const API_URL = 'http://localhost:8000';

test('every method of a device adapter has a fake', () => {
  // The fake storage has only the part of AsyncStorage's API that the app uses.
  const { keyValueStorage, apiUrl, ...adapters } = createDeviceAdapters({ apiUrl: API_URL });
  const fakeAdapters = createFakeAdapters();

  const paths = Object.entries(adapters).flatMap(([name, adapter]) =>
    typeof adapter === 'function'
      ? name
      : Object.keys(adapter).map((method) => `${name}.${method}`),
  );

  paths.forEach((path) => expect(fakeAdapters).toHaveProperty(path, expect.any(Function)));
});

test('names the missing setting when apiUrl is empty', () => {
  expect(() => createDeviceAdapters({})).toThrow('EXPO_PUBLIC_API_URL');
});

test('drops a trailing slash from apiUrl', () => {
  expect(createDeviceAdapters({ apiUrl: `${API_URL}/` }).apiUrl).toBe(API_URL);
});

test('does not start Bluetooth, which would prompt on iOS', () => {
  createDeviceAdapters({ apiUrl: API_URL });

  expect(BleManager).not.toHaveBeenCalled();
});

test('stores secrets in the keychain of this device only', async () => {
  await createDeviceAdapters({ apiUrl: API_URL }).secureStorage.setItem('accessToken', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('accessToken', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
