import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { getAdapter } from 'axios';

import { FakeConnectivity } from '../dev/adapters/FakeConnectivity';
import { FakeCrashReporter } from '../dev/adapters/FakeCrashReporter';
import { FakeKeyValueStorage } from '../dev/adapters/FakeKeyValueStorage';
import { FakePictureFiles } from '../dev/adapters/FakePictureFiles';
import { FakePush } from '../dev/adapters/FakePush';
import { FakeWebSocket } from '../dev/adapters/FakeWebSocket';
import { createNetwork } from '../dev/network/createNetwork';
import {
  createNetworkError,
  createTimeoutError,
  settleResponse,
} from '../dev/network/httpResponses';
import { createRuntime } from '../src/runtime/createRuntime';
import { CONNECTION_OPTIONS } from './connectionOptions';

const REQUEST_FAULT_PROBABILITY = 0.06;
const STORAGE_METHODS = ['getItem', 'setItem', 'removeItem', 'getAllKeys', 'multiGet'];

/**
 * Dates a pull at its arrival. On a busy machine a device would take a slow response for a clock
 * error of seconds, which is harmless in a shop but spans hundreds of steps here.
 */
async function sendRequest(config) {
  const response = await getAdapter('http')({ ...config, ...CONNECTION_OPTIONS });
  if (config.url !== '/sync') return response;
  const page = { ...JSON.parse(response.data), serverTime: new Date() };
  return { ...response, data: JSON.stringify(page) };
}

export const REQUEST_FAULTS = {
  async loseResponse(config) {
    await Promise.allSettled([sendRequest(config)]);
    throw createNetworkError(config);
  },
  /** The retry can reach the server while this request is still being handled. */
  async timeOutEarly(config) {
    Promise.allSettled([sendRequest(config)]);
    throw createTimeoutError(config);
  },
  async showCaptivePortal(config) {
    return settleResponse(config, {
      status: 200,
      body: '<h1>Wi-Fi</h1>',
      contentType: 'text/html',
    });
  },
};

/** Once `appProcess.isKilled` is set, calls of the returned function neither start nor return. */
function bindToProcess(appProcess, operation) {
  const blockIfKilled = () => appProcess.isKilled && new Promise(() => {});
  return async (...args) => {
    await yieldToEventLoop();
    await blockIfKilled();
    return operation(...args).finally(blockIfKilled);
  };
}

function bindStorageToProcess(appProcess, storage) {
  return Object.fromEntries(
    STORAGE_METHODS.map((name) => [name, bindToProcess(appProcess, storage[name].bind(storage))]),
  );
}

/** Returns a device that stands at the drawer of `shift`. */
export function findShiftDevice(devices, shift) {
  return devices.find((device) =>
    shift.isShared ? device.isCounter : device.cashierId === shift.cashierId,
  );
}

/** A phone that runs the app's real runtime. Its storage outlives the app's process. */
export function createDevice({
  apiUrl,
  credentials,
  drawer,
  hasReliableClock = true,
  random,
  countEvent,
}) {
  const keyValueStorage = new FakeKeyValueStorage();
  const fileStorage = new FakeKeyValueStorage();
  const secureStorage = new FakeKeyValueStorage();
  let appProcess = {};

  function sendWithFaults(config) {
    if (!device.hasFaults || !random.getBoolean(REQUEST_FAULT_PROBABILITY))
      return sendRequest(config);
    const faultName = random.pickItem(Object.keys(REQUEST_FAULTS));
    countEvent(faultName);
    return REQUEST_FAULTS[faultName](config);
  }

  function trackMerges({ mergedShiftIds }, previous) {
    if (mergedShiftIds === previous.mergedShiftIds) return;
    Object.assign(device.mergedShiftIds, mergedShiftIds);
    countEvent(drawer.isShared ? 'mergeSharedShift' : 'mergeShift');
  }

  const device = {
    drawer,
    hasReliableClock,
    isCounter: false,
    clockErrorMs: 0,
    cashierId: null,
    /** Unlike the outbox's own, this map outlives the app's process. */
    mergedShiftIds: {},
    hasFaults: false,
    runtime: null,
    crashReporter: new FakeCrashReporter(),
    network: createNetwork({
      httpAdapter: sendWithFaults,
      connectivity: new FakeConnectivity(),
      createWebSocket: (url) => new FakeWebSocket(url),
    }),

    /** Kills the app during any pending operation, and starts it again. */
    async restart() {
      appProcess.isKilled = true;
      device.runtime?.stop();
      appProcess = { isKilled: false };
      device.runtime = createRuntime({
        ...device.network.adapters,
        apiUrl,
        httpAdapter: bindToProcess(appProcess, device.network.adapters.httpAdapter),
        keyValueStorage: bindStorageToProcess(appProcess, keyValueStorage),
        fileStorage: bindStorageToProcess(appProcess, fileStorage),
        secureStorage: bindStorageToProcess(appProcess, secureStorage),
        createId: randomUUID,
        getDeviceTimeMs: () => Date.now() + device.clockErrorMs,
        crashReporter: device.crashReporter,
        pictureFiles: new FakePictureFiles(),
        push: new FakePush(),
      });
      device.runtime.outboxStore.subscribe(trackMerges);
      await device.runtime.start();
    },

    async syncWithoutFaults() {
      const { hasFaults } = device;
      device.hasFaults = false;
      device.network.setSwitches({ isOffline: false });
      await device.runtime.syncEngine.syncNow();
      device.hasFaults = hasFaults;
    },

    /** Signs in and pulls, over a connection without faults. */
    async signIn() {
      device.hasFaults = false;
      device.network.setSwitches({ isOffline: false });
      await device.runtime.sessionActions.signIn(credentials);
      device.cashierId = device.runtime.sessionStore.getState().staff.id;
      await device.runtime.syncEngine.syncNow();
      device.hasFaults = true;
    },
  };
  return device;
}
