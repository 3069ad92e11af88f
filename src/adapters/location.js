import * as Location from 'expo-location';

import { DeviceError } from './DeviceError';
import { enforceTimeout } from './timers';

const POSITION_TIMEOUT_MS = 20_000;

/** Android's positions come from Google Play services, which many POS terminals lack. */
const ERROR_CODES_BY_NATIVE_CODE = { ERR_LOCATION_REQUEST_REJECTED: 'provider_missing' };

async function requirePreciseLocation() {
  // Checked first, because iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) throw new DeviceError('services_off');

  const { granted, android, ios } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new DeviceError('permission_denied');
  if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') {
    throw new DeviceError('approximate_only');
  }
}

async function readPosition() {
  try {
    return await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  } catch (error) {
    throw new DeviceError(ERROR_CODES_BY_NATIVE_CODE[error.code] ?? 'unavailable', {
      cause: error,
    });
  }
}

export const location = {
  /**
   * Asks for the foreground permission when needed. Rejects with DeviceError `services_off`,
   * `permission_denied`, `approximate_only`, `timeout`, `mocked`, `provider_missing` or
   * `unavailable`.
   * @returns {Promise<{ lat: number, lng: number, accuracyM: number | null }>}
   */
  async getCurrentPosition() {
    await requirePreciseLocation();
    const { coords, mocked } = await enforceTimeout(readPosition(), POSITION_TIMEOUT_MS);
    if (mocked) throw new DeviceError('mocked');
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  },
};
