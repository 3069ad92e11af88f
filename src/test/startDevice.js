import { createFakeAdapters } from '../../dev/adapters/createFakeAdapters';
import { createMemoryServer } from '../../dev/memoryServer/createMemoryServer';
import { createNetwork } from '../../dev/network/createNetwork';
import { createRuntime } from '../runtime/createRuntime';
import { ADMIN, BARBER, CASHIER } from './builders';

const runtimes = [];

afterEach(() => {
  for (const runtime of runtimes.splice(0)) runtime.stop();
});

/** Returns the credentials of the first staff member who has `role`. */
export function getCredentials(role) {
  return { email: `${role}@example.com`, password: 'correct-horse' };
}

function createServer({ records = {}, stubs = {}, pins, pictures }) {
  const staffList = records.staff ?? [ADMIN, CASHIER, BARBER];
  const accounts = staffList.map((staff) => ({ ...getCredentials(staff.role), staffId: staff.id }));
  const server = createMemoryServer({ records, accounts, pins, pictures });
  Object.entries(stubs).forEach(([route, response]) => server.stubRoute(route, response));
  return server;
}

async function startRuntime(adapters) {
  const runtime = createRuntime(adapters);
  // Garbage collection timers of cached queries would keep Jest running.
  runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
  runtimes.push(runtime);
  await runtime.start();
  return runtime;
}

/**
 * Starts a real runtime on fake adapters and the in-memory server, signed in and synced.
 *
 * @param {'admin' | 'cashier' | 'barber' | null} [options.role] Null stays signed out.
 * @param {object} [options.records] The server's initial records, by collection.
 * @param {object} [options.stubs] Response bodies or handlers, by route.
 * @param {object} [options.pins] The PINs for a counter, by staff id.
 * @param {object} [options.pictures] The content of each picture on the server, by id.
 * @param {object} [options.server] The server of another device, to share it.
 */
export async function startDevice({ role = 'admin', ...options } = {}) {
  const server = options.server ?? createServer(options);
  const adapters = createFakeAdapters({ httpAdapter: server.httpAdapter });
  const network = createNetwork(adapters);

  const device = {
    adapters,
    network,
    server,
    runtime: await startRuntime({ ...adapters, ...network.adapters }),

    sync: () => device.runtime.syncEngine.syncNow(),

    /** Also waits for the downloads that a sync leaves running in the background. */
    async syncPictures() {
      await device.sync();
      await device.runtime.pictureCache.refresh();
    },

    async signIn(accountRole) {
      await device.runtime.sessionActions.signIn(getCredentials(accountRole));
      await device.sync();
    },

    async goOffline() {
      network.setSwitches({ isOffline: true });
      await device.sync();
    },

    async goOnline() {
      network.setSwitches({ isOffline: false });
      await device.sync();
    },

    /** Replaces `device.runtime` with a new one on the same storage, like a cold start. */
    async restart() {
      device.runtime.stop();
      device.runtime = await startRuntime(device.runtime.adapters);
    },
  };
  if (role) await device.signIn(role);
  return device;
}
