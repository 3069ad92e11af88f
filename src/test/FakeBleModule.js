import { DeviceEventEmitter } from 'react-native';

export const PRINTER_ADDRESS = '66:32:A1:0B:4E:7C';

const BLE_ERROR_CODES = { connectionFailed: 200, disconnected: 201 };

function createNativeError(errorCode) {
  return new Error(JSON.stringify({ errorCode }));
}

export function buildCharacteristic(serviceId, characteristicId, fields) {
  return {
    id: characteristicId,
    uuid: `0000${characteristicId}-0000-1000-8000-00805f9b34fb`,
    serviceUUID: `0000${serviceId}-0000-1000-8000-00805f9b34fb`,
    isWritableWithResponse: true,
    isWritableWithoutResponse: true,
    ...fields,
  };
}

/**
 * The native module beneath react-native-ble-plx, with one printer in range. Tests run the
 * library's own JavaScript on top of it, so a call that the library lacks fails.
 */
export class FakeBleModule {
  ScanEvent = 'ScanEvent';
  StateChangeEvent = 'StateChangeEvent';

  reset() {
    this.bluetoothState = 'PoweredOn';
    this.mtu = 23;
    this.characteristics = [buildCharacteristic('18f0', '2af1')];
    this.failingConnectionCount = 0;
    this.disconnectsAtWriteIndex = null;
    this.ignoresWrites = false;
    this.isConnected = false;
    this.isScanning = false;
    /** The writes of each connection, oldest first. */
    this.connections = [];
  }

  setBluetoothState(state) {
    this.bluetoothState = state;
    DeviceEventEmitter.emit(this.StateChangeEvent, state);
  }

  advertiseDevice(device) {
    DeviceEventEmitter.emit(this.ScanEvent, [null, device]);
  }

  failScan(errorCode) {
    DeviceEventEmitter.emit(this.ScanEvent, [JSON.stringify({ errorCode }), null]);
  }

  addListener() {}
  removeListeners() {}
  createClient() {}

  async state() {
    return this.bluetoothState;
  }

  async startDeviceScan() {
    this.isScanning = true;
  }

  async stopDeviceScan() {
    this.isScanning = false;
  }

  async isDeviceConnected() {
    return this.isConnected;
  }

  async connectToDevice(id) {
    if (this.failingConnectionCount > 0) {
      this.failingConnectionCount -= 1;
      throw createNativeError(BLE_ERROR_CODES.connectionFailed);
    }
    this.isConnected = true;
    this.connections.push([]);
    return { id };
  }

  async cancelDeviceConnection(id) {
    this.isConnected = false;
    return { id };
  }

  async requestMTUForDevice(id) {
    return { id, mtu: this.mtu };
  }

  async discoverAllServicesAndCharacteristicsForDevice(id) {
    return { id };
  }

  async servicesForDevice() {
    const serviceUuids = new Set(this.characteristics.map(({ serviceUUID }) => serviceUUID));
    return [...serviceUuids].map((uuid) => ({ id: uuid, uuid }));
  }

  async characteristicsForService(serviceId) {
    return this.characteristics.filter(({ serviceUUID }) => serviceUUID === serviceId);
  }

  async writeCharacteristic(characteristicId, base64, withResponse) {
    if (this.ignoresWrites) return new Promise(() => {});
    const writes = this.connections.at(-1);
    if (writes.length === this.disconnectsAtWriteIndex) {
      this.disconnectsAtWriteIndex = null;
      this.isConnected = false;
    }
    if (!this.isConnected) throw createNativeError(BLE_ERROR_CODES.disconnected);
    writes.push({ characteristicId, withResponse, bytes: [...Buffer.from(base64, 'base64')] });
    return { id: characteristicId };
  }
}
