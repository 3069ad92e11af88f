import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location');

const POSITION = { coords: { latitude: -6.26, longitude: 106.81, accuracy: 12 } };

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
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
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await getErrorCode()).toBe(expectedCode);
});

test('rejects when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await getErrorCode()).toBe('services_off');
});

test('rejects a mocked position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ ...POSITION, mocked: true });

  expect(await getErrorCode()).toBe('mocked');
});

test('rejects when the provider fails', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await getErrorCode()).toBe('unavailable');
});

test('times out when no position arrives', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const errorCode = getErrorCode();
  await jest.runAllTimersAsync();

  expect(await errorCode).toBe('timeout');
});
