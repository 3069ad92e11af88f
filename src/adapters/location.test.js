import ExpoLocation from 'expo-location/build/ExpoLocation';

import { location } from './location';

jest.mock('expo-location/build/ExpoLocation', () => ({
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: -6.26, longitude: 106.81, accuracy: 12 } };

beforeEach(() => {
  jest.useFakeTimers();
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  ExpoLocation.getCurrentPositionAsync.mockResolvedValue(POSITION);
});

const getErrorCode = () => location.getCurrentPosition().catch((error) => error.code);

test('returns the position and its accuracy', async () => {
  expect(await location.getCurrentPosition()).toEqual({ lat: -6.26, lng: 106.81, accuracyM: 12 });
});

test.each([
  ['permission_denied', { granted: false }],
  ['approximate_only', { granted: true, android: { accuracy: 'coarse' } }],
  ['approximate_only', { granted: true, ios: { accuracy: 'reduced' } }],
])('rejects with %s for the permission %j', async (expectedCode, permission) => {
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await getErrorCode()).toBe(expectedCode);
});

test('rejects when location services are off', async () => {
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await getErrorCode()).toBe('services_off');
});

test('rejects a mocked position', async () => {
  ExpoLocation.getCurrentPositionAsync.mockResolvedValue({ ...POSITION, mocked: true });

  expect(await getErrorCode()).toBe('mocked');
});

test('rejects when the provider fails', async () => {
  ExpoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await getErrorCode()).toBe('unavailable');
});

test('names missing Google Play services as the cause', async () => {
  const error = Object.assign(new Error('LocationServices.API is not available on this device'), {
    code: 'ERR_LOCATION_REQUEST_REJECTED',
  });
  ExpoLocation.getCurrentPositionAsync.mockRejectedValue(error);

  expect(await getErrorCode()).toBe('provider_missing');
});

test('times out when no position arrives', async () => {
  ExpoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const errorCode = getErrorCode();
  await jest.runAllTimersAsync();

  expect(await errorCode).toBe('timeout');
});
