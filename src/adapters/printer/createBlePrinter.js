import { BleErrorCode, BleManager } from 'react-native-ble-plx';

import { DeviceError } from '../DeviceError';
import { hasBluetoothPermission, requireBluetooth } from './bluetoothAccess';
import { scanForPrinters } from './scanForPrinters';
import { sendPrintJob } from './sendPrintJob';

const ERROR_CODES_BY_BLE_CODE = {
  [BleErrorCode.BluetoothUnauthorized]: 'permission_denied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
  [BleErrorCode.OperationTimedOut]: 'timeout',
};

function convertError(error, defaultCode) {
  if (error instanceof DeviceError) return error;
  return new DeviceError(ERROR_CODES_BY_BLE_CODE[error.errorCode] ?? defaultCode, { cause: error });
}

/**
 * The transport to a BLE thermal printer. `scan` and `print` reject with DeviceError
 * `permission_denied`, `bluetooth_off`, `unsupported` or `timeout`; `scan` also with `location_off`
 * or `scan_failed`; `print` also with `connection_failed`, `not_a_printer` or `disconnected`.
 */
export function createBlePrinter() {
  let manager;
  let previousOperation = Promise.resolve();

  // Creating the manager shows the permission prompt on iOS, so it waits for the first use.
  function getManager() {
    manager ??= new BleManager();
    return manager;
  }

  /** Runs one operation at a time, so the chunks of two jobs never interleave. */
  function enqueueOperation(runOperation, defaultErrorCode) {
    const operation = previousOperation
      .then(() => requireBluetooth(getManager()))
      .then(runOperation)
      .catch((error) => Promise.reject(convertError(error, defaultErrorCode)));
    previousOperation = operation.catch(() => {});
    return operation;
  }

  return {
    hasPermission: () => hasBluetoothPermission(getManager()),
    scan: (options) =>
      enqueueOperation(() => scanForPrinters(getManager(), options), 'scan_failed'),
    print: (address, bytes) =>
      enqueueOperation(() => sendPrintJob(getManager(), address, bytes), 'disconnected'),
  };
}
