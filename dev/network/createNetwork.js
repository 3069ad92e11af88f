import { createStore } from 'zustand/vanilla';

import { waitForDelay } from '../../src/adapters/timers';
import { FakeWebSocket } from '../adapters/FakeWebSocket';
import { createNetworkError, createTimeoutError, settleResponse } from './httpResponses';

const ERROR_RESPONSE = {
  status: 422,
  body: { code: 'simulated_rejection', message: 'Rejected by the network switch.', details: {} },
};

/** Sign-in and reviews are exempt, so that the outcome of a rejection can be followed. */
function isRecordWrite({ method, url }) {
  return method !== 'get' && !/^\/(auth(?!\/invite)|reviews)\b/.test(url);
}

/**
 * Wraps the three network adapters with switches:
 * - `delayMs` delays each request, and times it out once the delay reaches the request's timeout.
 * - `isOffline` acts like airplane mode.
 * - `isRejectingWrites` rejects writes with 422 before they reach the server.
 * - `isLosingResponses` lets the server commit a write, then drops its response.
 */
export function createNetwork({ httpAdapter, connectivity, createWebSocket }) {
  const store = createStore(() => ({
    delayMs: 0,
    isOffline: false,
    isRejectingWrites: false,
    isLosingResponses: false,
  }));
  let socket = null;

  store.subscribe(({ isOffline }) => {
    if (isOffline) socket?.close();
  });

  async function sendRequest(config) {
    const { delayMs, isOffline, isRejectingWrites, isLosingResponses } = store.getState();
    if (isOffline) throw createNetworkError(config);
    if (config.timeout > 0 && delayMs >= config.timeout) {
      await waitForDelay(config.timeout);
      throw createTimeoutError(config);
    }
    if (delayMs > 0) await waitForDelay(delayMs);
    if (isRejectingWrites && isRecordWrite(config)) return settleResponse(config, ERROR_RESPONSE);
    const response = await httpAdapter(config);
    if (isLosingResponses && isRecordWrite(config)) throw createNetworkError(config);
    return response;
  }

  function subscribeToConnectivity(listener) {
    let isConnected = true;
    const notifyListener = () => listener(isConnected && !store.getState().isOffline);
    const subscriptions = [
      connectivity.subscribe((value) => {
        isConnected = value;
        notifyListener();
      }),
      store.subscribe((switches, previous) => {
        if (switches.isOffline !== previous.isOffline) notifyListener();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  function openSocket(url) {
    if (store.getState().isOffline) {
      const failingSocket = new FakeWebSocket(url);
      setTimeout(() => failingSocket.close(), 0);
      return failingSocket;
    }
    socket = createWebSocket(url);
    return socket;
  }

  return {
    store,
    setSwitches: (switches) => store.setState(switches),
    adapters: {
      httpAdapter: sendRequest,
      connectivity: { subscribe: subscribeToConnectivity },
      createWebSocket: openSocket,
    },
  };
}
