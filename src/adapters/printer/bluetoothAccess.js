import { PermissionsAndroid, Platform } from 'react-native';
import { State } from 'react-native-ble-plx';

import { DeviceError } from '../DeviceError';
import { enforceTimeout } from '../timers';

const ANDROID_12_API_LEVEL = 31;
// On iOS the state stays Unknown for as long as the permission prompt is open.
const STATE_TIMEOUT_MS = 60_000;
const TRANSIENT_STATES = [State.Unknown, State.Resetting];
const ERROR_CODES_BY_STATE = {
  [State.Unauthorized]: 'permission_denied',
  [State.PoweredOff]: 'bluetooth_off',
  [State.Unsupported]: 'unsupported',
};

function getAndroidPermissions() {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

async function requireAndroidPermissions() {
  const results = await PermissionsAndroid.requestMultiple(getAndroidPermissions());
  if (Object.values(results).some((result) => result !== PermissionsAndroid.RESULTS.GRANTED)) {
    throw new DeviceError('permission_denied');
  }
}

async function waitForSettledState(manager) {
  let subscription;
  const settledState = new Promise((resolve) => {
    subscription = manager.onStateChange((state) => {
      if (!TRANSIENT_STATES.includes(state)) resolve(state);
    }, true);
  });
  try {
    return await enforceTimeout(settledState, STATE_TIMEOUT_MS);
  } finally {
    subscription.remove();
  }
}

export async function hasBluetoothPermission(manager) {
  if (Platform.OS === 'android') {
    const checks = getAndroidPermissions().map((name) => PermissionsAndroid.check(name));
    return (await Promise.all(checks)).every(Boolean);
  }
  const state = await waitForSettledState(manager).catch(() => State.Unknown);
  return state !== State.Unauthorized;
}

/** Asks for the permission when needed, and resolves once Bluetooth is powered on. */
export async function requireBluetooth(manager) {
  if (Platform.OS === 'android') await requireAndroidPermissions();

  const state = await waitForSettledState(manager);
  if (state !== State.PoweredOn) throw new DeviceError(ERROR_CODES_BY_STATE[state]);
}
