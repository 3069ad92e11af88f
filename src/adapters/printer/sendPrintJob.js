import { DeviceError } from '../DeviceError';
import { enforceTimeout } from '../timers';
import { findPrintCharacteristic } from './findPrintCharacteristic';
import { waitInForeground } from './waitInForeground';

const CONNECT_TIMEOUT_MS = 6_000;
const OPERATION_TIMEOUT_MS = 10_000;
const DEFAULT_MTU = 23;
const MAX_MTU = 185;
const ATT_HEADER_SIZE = 3;
/** A write without response has no flow control, so the sender paces itself. */
const UNACKNOWLEDGED_WRITE_DELAY_MS = 20;
/** Disconnecting discards the packets that the phone has queued but not yet sent. */
const FLUSH_DELAY_MS = 500;

async function disconnectDevice(manager, address) {
  // The call rejects when the device has already disconnected, which is the expected end state.
  await manager.cancelDeviceConnection(address).catch(() => {});
}

/** Makes two attempts, because Android often fails the first with GATT error 133. */
async function connectDevice(manager, address) {
  const attemptConnection = () => manager.connectToDevice(address, { timeout: CONNECT_TIMEOUT_MS });
  try {
    return await attemptConnection().catch(attemptConnection);
  } catch (error) {
    throw new DeviceError('connection_failed', { cause: error });
  }
}

async function negotiateChunkSize(device) {
  const mtu = await enforceTimeout(device.requestMTU(MAX_MTU), OPERATION_TIMEOUT_MS).then(
    (updatedDevice) => updatedDevice.mtu ?? DEFAULT_MTU,
    () => DEFAULT_MTU,
  );
  // The phone can negotiate more than was requested, which overflows a small printer's buffer.
  return Math.min(mtu, MAX_MTU) - ATT_HEADER_SIZE;
}

async function writeChunk(characteristic, chunk) {
  const base64 = btoa(String.fromCharCode(...chunk));
  if (characteristic.isWritableWithResponse) {
    await characteristic.writeWithResponse(base64);
  } else {
    await characteristic.writeWithoutResponse(base64);
    await waitInForeground(UNACKNOWLEDGED_WRITE_DELAY_MS);
  }
}

/**
 * Connects, writes `bytes` in order and disconnects. A printer accepts one connection at a time,
 * so releasing it after each job lets the shop's other phones print.
 */
export async function sendPrintJob(manager, address, bytes) {
  try {
    const device = await connectDevice(manager, address);
    const characteristic = await enforceTimeout(
      findPrintCharacteristic(device),
      OPERATION_TIMEOUT_MS,
    );
    const chunkSize = await negotiateChunkSize(device);
    for (let offset = 0; offset < bytes.length; offset += chunkSize) {
      const chunk = bytes.subarray(offset, offset + chunkSize);
      await enforceTimeout(writeChunk(characteristic, chunk), OPERATION_TIMEOUT_MS);
    }
    await waitInForeground(FLUSH_DELAY_MS);
  } finally {
    await disconnectDevice(manager, address);
  }
}
