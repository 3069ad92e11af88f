import { AxiosError } from 'axios';

import { FakeConnectivity } from './FakeConnectivity';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFiles } from './FakeFiles';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLocation } from './FakeLocation';
import { FakePdf } from './FakePdf';
import { FakePictureFiles } from './FakePictureFiles';
import { FakePicturePicker } from './FakePicturePicker';
import { FakePrinter } from './FakePrinter';
import { FakePush } from './FakePush';
import { FakeSharing } from './FakeSharing';
import { FakeSystemSettings } from './FakeSystemSettings';
import { FakeWebSocket } from './FakeWebSocket';

async function rejectRequest(config) {
  throw new AxiosError('No httpAdapter was provided', AxiosError.ERR_NETWORK, config);
}

/** Returns a full set of adapters that loads no native module. `overrides` replaces any of them. */
export function createFakeAdapters({ httpAdapter = rejectRequest, ...overrides } = {}) {
  const webSockets = [];

  function createWebSocket(url) {
    const webSocket = new FakeWebSocket(url);
    webSockets.push(webSocket);
    return webSocket;
  }

  return {
    apiUrl: 'http://localhost:8000',
    httpAdapter,
    createWebSocket,
    webSockets,
    createId: () => globalThis.crypto.randomUUID(),
    keyValueStorage: new FakeKeyValueStorage(),
    fileStorage: new FakeKeyValueStorage(),
    secureStorage: new FakeKeyValueStorage(),
    connectivity: new FakeConnectivity(),
    printer: new FakePrinter(),
    location: new FakeLocation(),
    systemSettings: new FakeSystemSettings(),
    sharing: new FakeSharing(),
    files: new FakeFiles(httpAdapter),
    pdf: new FakePdf(),
    pictureFiles: new FakePictureFiles(),
    picturePicker: new FakePicturePicker(),
    push: new FakePush(),
    crashReporter: new FakeCrashReporter(),
    haptics: new FakeHaptics(),
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}
