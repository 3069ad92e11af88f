import { ScanMode } from 'react-native-ble-plx';

const SCAN_DURATION_MS = 10_000;

/**
 * Reports each named BLE device once, until the scan ends or `signal` aborts. Many printers
 * advertise no service UUID, so the scan cannot filter by service.
 */
export async function scanForPrinters(manager, { onPrinterFound, signal }) {
  if (signal.aborted) return;

  const reportedAddresses = new Set();
  function reportDevice(device) {
    const name = device.localName || device.name;
    if (!name || reportedAddresses.has(device.id)) return;
    reportedAddresses.add(device.id);
    onPrinterFound({ address: device.id, name });
  }

  let timer;
  try {
    await new Promise((resolve, reject) => {
      timer = setTimeout(resolve, SCAN_DURATION_MS);
      signal.addEventListener('abort', resolve);
      manager
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) =>
          error ? reject(error) : reportDevice(device),
        )
        .catch(reject);
    });
  } finally {
    clearTimeout(timer);
    await manager.stopDeviceScan();
  }
}
