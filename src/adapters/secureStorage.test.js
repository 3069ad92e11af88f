import { startDevice } from '../test/startDevice';
import { secureStorage } from './secureStorage';

const mockKeychain = new Map();

// The library's own JavaScript runs on top of this, and rejects an invalid key or value.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key) => mockKeychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => mockKeychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));

async function signInWithKeychain() {
  const device = await startDevice({ role: null });
  device.runtime.adapters.secureStorage = secureStorage;
  await device.restart();
  await device.signIn('cashier');
  return device;
}

test('a session survives a restart', async () => {
  const device = await signInWithKeychain();

  await device.restart();

  expect([...mockKeychain.values()]).toEqual([device.runtime.sessionStore.getState().accessToken]);
});

test('a token that outlived a reinstall on iOS is deleted', async () => {
  const device = await signInWithKeychain();
  device.adapters.keyValueStorage.values.clear();

  await device.restart();

  expect(mockKeychain.size).toBe(0);
});
