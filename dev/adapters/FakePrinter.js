import { DeviceError } from '../../src/adapters/DeviceError';
import { decodeEscPos } from './decodeEscPos';

export class FakePrinter {
  nearbyPrinters = [
    { address: '66:32:A1:0B:4E:7C', name: 'RPP02N' },
    { address: 'DC:0D:30:5F:12:9A', name: 'Panda PRJ-80' },
  ];
  jobs = [];
  /** While set, `scan` and `print` reject with this DeviceError code. */
  errorCode = null;

  async hasPermission() {
    return this.errorCode !== 'permission_denied';
  }

  async scan({ onPrinterFound }) {
    if (this.errorCode) throw new DeviceError(this.errorCode);
    this.nearbyPrinters.forEach((printer) => onPrinterFound(printer));
  }

  async print(address, bytes) {
    if (this.errorCode) throw new DeviceError(this.errorCode);
    this.jobs.push({ address, bytes, text: decodeEscPos(bytes).lines.join('\n') });
  }
}
