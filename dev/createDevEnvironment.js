import { createNavigationContainerRef } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { createRuntime } from '../src/runtime/createRuntime';
import { createFakeAdapters } from './adapters/createFakeAdapters';
import { createPlatformAdapters } from './adapters/platformAdapters';
import { createMemoryServerAdapters, createRealServerAdapters } from './adapters/serverAdapters';
import { createNetwork } from './network/createNetwork';
import { openDemoCounter } from './openDemoCounter';

const SERVER_ADAPTER_FACTORIES = {
  real: createRealServerAdapters,
  memory: createMemoryServerAdapters,
};

/**
 * Creates a runtime on the stand-ins, with the network switches in front of the server.
 * @param {'real' | 'memory'} serverType
 */
export function createDevEnvironment(serverType) {
  const serverAdapters = SERVER_ADAPTER_FACTORIES[serverType]();
  const network = createNetwork(serverAdapters);
  const adapters = createFakeAdapters({
    ...serverAdapters,
    ...network.adapters,
    ...createPlatformAdapters(network.adapters.httpAdapter),
    createId: randomUUID,
  });
  const runtime = createRuntime(adapters);

  return {
    serverType,
    adapters,
    network,
    runtime,
    openDemoCounter: () => openDemoCounter(runtime),
    navigationRef: createNavigationContainerRef(),
  };
}
