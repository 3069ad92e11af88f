import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { getAdapter } from 'axios';
import { randomUUID } from 'expo-crypto';

import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { location } from './location';
import { pdf } from './pdf';
import { pictureFiles } from './pictureFiles';
import { picturePicker } from './picturePicker';
import { createBlePrinter } from './printer/createBlePrinter';
import { push } from './push';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { systemSettings } from './systemSettings';

/** Returns the adapters through which the app reaches the phone and the network. */
export function createDeviceAdapters({ apiUrl, sentryDsn }) {
  if (!apiUrl) {
    throw new Error('apiUrl is empty: set EXPO_PUBLIC_API_URL before building the app');
  }
  const baseUrl = apiUrl.replace(/\/+$/, '');

  return {
    crashReporter: createCrashReporter(sentryDsn),
    apiUrl: baseUrl,
    httpAdapter: getAdapter(axios.defaults.adapter),
    createWebSocket: (url) => new WebSocket(url),
    createId: randomUUID,
    keyValueStorage: AsyncStorage,
    fileStorage,
    secureStorage,
    connectivity: createConnectivity(baseUrl),
    printer: createBlePrinter(),
    location,
    systemSettings,
    sharing,
    files,
    pdf,
    pictureFiles,
    picturePicker,
    push,
    haptics,
    DateTimePicker,
  };
}
