import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createConnectivity } from '../../src/adapters/connectivity';
import { fileStorage } from '../../src/adapters/fileStorage';
import { pictureFiles } from '../../src/adapters/pictureFiles';
import { secureStorage } from '../../src/adapters/secureStorage';
import demoAccounts from '../demo-accounts.json';
import demoCounter from '../demo-counter.json';
import { buildCustomer, buildService, buildStaff, buildVoucher } from '../memoryServer/builders';
import { createMemoryServer } from '../memoryServer/createMemoryServer';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakePictureFiles } from './FakePictureFiles';

const DEFAULT_API_PORT = 8000;

/** The API runs on the machine that serves the bundle, so a phone on its network finds both. */
function getApiUrl() {
  const host =
    Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT || DEFAULT_API_PORT}`;
}

export function createRealServerAdapters() {
  const apiUrl = getApiUrl();
  return {
    apiUrl,
    httpAdapter: getAdapter('xhr'),
    createWebSocket: (url) => new WebSocket(url),
    connectivity: createConnectivity(apiUrl),
    keyValueStorage: AsyncStorage,
    fileStorage: Platform.OS === 'web' ? new FakeKeyValueStorage() : fileStorage,
    pictureFiles: Platform.OS === 'web' ? new FakePictureFiles() : pictureFiles,
    secureStorage: Platform.OS === 'web' ? AsyncStorage : secureStorage,
  };
}

/** Leaves storage in memory too, so that no session or outbox entry outlives this server. */
export function createMemoryServerAdapters() {
  const staff = demoAccounts.map(({ name, role }) => buildStaff({ name, role }));
  const { httpAdapter, createWebSocket } = createMemoryServer({
    accounts: demoAccounts.map((account, index) => ({ ...account, staffId: staff[index].id })),
    pins: Object.fromEntries(staff.map(({ id, name }) => [id, demoCounter.pins[name]])),
    records: {
      staff,
      services: [buildService(), buildService({ name: 'Shave', price: 30_000 })],
      customers: [buildCustomer()],
      vouchers: [buildVoucher()],
    },
  });
  return { httpAdapter, createWebSocket, connectivity: new FakeConnectivity() };
}
