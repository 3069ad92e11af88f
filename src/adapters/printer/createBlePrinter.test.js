import { AppState, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode } from 'react-native-ble-plx';

import { buildCharacteristic, PRINTER_ADDRESS } from '../../test/FakeBleModule';
import { createBlePrinter } from './createBlePrinter';

// The library reads its native module on import.
jest.mock('react-native-ble-plx', () => {
  const { FakeBleModule } = require('../../test/FakeBleModule');
  require('react-native').NativeModules.BlePlx = new FakeBleModule();
  return jest.requireActual('react-native-ble-plx');
});

const bleModule = NativeModules.BlePlx;
const BYTES = Uint8Array.from({ length: 700 }, (_, index) => index % 256);

let printer;

function setPermission(isGranted) {
  const result = isGranted ? 'granted' : 'never_ask_again';
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, result])));
  if (Platform.OS === 'ios' && !isGranted) bleModule.bluetoothState = 'Unauthorized';
}

/** Runs `operation` to its end and returns its error code, or null if it succeeded. */
async function finishOperation(operation) {
  const errorCode = operation.then(
    () => null,
    (error) => error.code,
  );
  await jest.runAllTimersAsync();
  return errorCode;
}

const printBytes = () => finishOperation(printer.print(PRINTER_ADDRESS, BYTES));
const joinWrites = (writes) => writes.flatMap(({ bytes }) => bytes);

async function startScan() {
  const controller = new AbortController();
  const onPrinterFound = jest.fn();
  const scan = printer.scan({ onPrinterFound, signal: controller.signal });
  await jest.advanceTimersByTimeAsync(0);
  return { controller, onPrinterFound, scan };
}

beforeEach(() => {
  jest.useFakeTimers();
  bleModule.reset();
  AppState.currentState = 'active';
  AppState.addEventListener.mockReturnValue({ remove() {} });
  setPermission(true);
  printer = createBlePrinter();
});

afterEach(async () => {
  await jest.runAllTimersAsync();
  jest.restoreAllMocks();
});

describe('print', () => {
  test.each([23, 185])('chunks at MTU %i rejoin to the original bytes', async (mtu) => {
    bleModule.mtu = mtu;

    await printBytes();

    expect(joinWrites(bleModule.connections[0])).toEqual([...BYTES]);
  });

  test.each([
    [23, 20],
    [185, 182],
    [517, 182],
    [null, 20],
  ])('limits chunks at MTU %s to %i bytes', async (mtu, expectedSize) => {
    bleModule.mtu = mtu;

    await printBytes();

    const chunkSizes = bleModule.connections[0].map(({ bytes }) => bytes.length);
    expect(Math.max(...chunkSizes)).toBe(expectedSize);
  });

  test.each([true, false])('follows isWritableWithResponse=%s', async (isWritableWithResponse) => {
    bleModule.characteristics = [buildCharacteristic('18f0', '2af1', { isWritableWithResponse })];

    await printBytes();

    expect(bleModule.connections[0][0].withResponse).toBe(isWritableWithResponse);
  });

  test.each([
    ['ff02', 'fec7'],
    ['ae01', 'ae10'],
    ['2af1', 'ae01'],
  ])('prefers characteristic %s to %s, which is discovered first', async (expectedId, otherId) => {
    bleModule.characteristics = [otherId, expectedId].map((id) => buildCharacteristic('ae30', id));

    await printBytes();

    expect(bleModule.connections[0][0].characteristicId).toBe(expectedId);
  });

  test('skips the writable device name of an unknown printer', async () => {
    bleModule.characteristics = [
      buildCharacteristic('1800', '2a00'),
      buildCharacteristic('fee7', 'fec7'),
    ];

    await printBytes();

    expect(bleModule.connections[0][0].characteristicId).toBe('fec7');
  });

  test('rejects a device without a writable characteristic', async () => {
    bleModule.characteristics = [];

    expect(await printBytes()).toBe('not_a_printer');
  });

  test('runs simultaneous jobs one after the other', async () => {
    const jobs = [printer.print(PRINTER_ADDRESS, BYTES), printer.print(PRINTER_ADDRESS, BYTES)];

    await finishOperation(Promise.all(jobs));

    expect(bleModule.connections.map(joinWrites)).toEqual([[...BYTES], [...BYTES]]);
  });

  test('finishes in the background, where no timer fires', async () => {
    bleModule.characteristics = [
      buildCharacteristic('18f0', '2af1', { isWritableWithResponse: false }),
    ];
    const job = printer.print(PRINTER_ADDRESS, BYTES);
    await jest.advanceTimersByTimeAsync(50);

    AppState.currentState = 'background';
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
    await job;

    expect(joinWrites(bleModule.connections[0])).toEqual([...BYTES]);
  });

  test('releases the printer after the job', async () => {
    await printBytes();

    expect(bleModule.isConnected).toBe(false);
  });

  test('retries a failed connection once', async () => {
    bleModule.failingConnectionCount = 1;

    expect(await printBytes()).toBeNull();
  });

  test('rejects when the printer is unreachable', async () => {
    bleModule.failingConnectionCount = 2;

    expect(await printBytes()).toBe('connection_failed');
  });

  test('rejects when the printer disconnects mid-print', async () => {
    bleModule.disconnectsAtWriteIndex = 5;

    expect(await printBytes()).toBe('disconnected');
  });

  test('reconnects and sends every byte after a disconnect', async () => {
    bleModule.disconnectsAtWriteIndex = 5;
    await printBytes();

    await printBytes();

    expect(joinWrites(bleModule.connections[1])).toEqual([...BYTES]);
  });

  test('times out when a write is never acknowledged', async () => {
    bleModule.ignoresWrites = true;

    expect(await printBytes()).toBe('timeout');
  });
});

describe('Bluetooth access', () => {
  test.each([
    ['PoweredOff', 'bluetooth_off'],
    ['Unsupported', 'unsupported'],
  ])('rejects in state %s with %s', async (state, expectedCode) => {
    bleModule.bluetoothState = state;

    expect(await printBytes()).toBe(expectedCode);
  });

  test('rejects without the permission', async () => {
    setPermission(false);

    expect(await printBytes()).toBe('permission_denied');
  });

  test.each([true, false])('hasPermission returns %s to match the grant', async (isGranted) => {
    setPermission(isGranted);

    expect(await printer.hasPermission()).toBe(isGranted);
  });

  test.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('requests the permissions of Android API level %i', async (apiLevel, expectedPermissions) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    await printBytes();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });
});

describe('scan', () => {
  test('starts only once Bluetooth is powered on', async () => {
    bleModule.bluetoothState = 'Unknown';
    await startScan();
    expect(bleModule.isScanning).toBe(false);

    bleModule.setBluetoothState('PoweredOn');
    await jest.advanceTimersByTimeAsync(0);

    expect(bleModule.isScanning).toBe(true);
  });

  test('reports each named device once', async () => {
    const { onPrinterFound } = await startScan();

    bleModule.advertiseDevice({ id: PRINTER_ADDRESS, name: 'RPP02N' });
    bleModule.advertiseDevice({ id: PRINTER_ADDRESS, name: 'RPP02N' });
    bleModule.advertiseDevice({ id: '00:11:22:33:44:55', name: null });

    expect(onPrinterFound.mock.calls).toEqual([[{ address: PRINTER_ADDRESS, name: 'RPP02N' }]]);
  });

  test('stops by itself', async () => {
    const { scan } = await startScan();

    await finishOperation(scan);

    expect(bleModule.isScanning).toBe(false);
  });

  test('stops when its signal aborts', async () => {
    const { controller, scan } = await startScan();

    controller.abort();
    await scan;

    expect(bleModule.isScanning).toBe(false);
  });

  test('rejects when Android needs location services to scan', async () => {
    const { scan } = await startScan();

    bleModule.failScan(BleErrorCode.LocationServicesDisabled);

    expect(await finishOperation(scan)).toBe('location_off');
  });
});
