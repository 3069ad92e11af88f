import { setTimeout as sleep } from 'node:timers/promises';

import * as admin from './adminActions';
import * as cashier from './cashierActions';
import { createDevice } from './device';
import { createRandom } from './random';
import { createShop, fetchAllItems } from './shop';

const MAX_STEP_DELAY_MS = 20;

const skipWhileServerIsDown = (action) => (step) => step.server.isRunning() && action(step);

/** `[occurrences per round, action]`. A round runs all of them, in random order. */
const ACTIONS = {
  confirmSale: [200, cashier.confirmSale],
  createCustomer: [6, cashier.createCustomer],
  payExpense: [6, cashier.payExpense],
  closeShift: [4, cashier.closeShift],
  signOutAndIn: [1, cashier.signOutAndIn],
  syncNow: [12, ({ device }) => device.runtime.syncEngine.syncNow()],
  goOffline: [6, ({ device }) => device.network.setSwitches({ isOffline: true })],
  goOnline: [14, ({ device }) => device.network.setSwitches({ isOffline: false })],
  killApp: [5, ({ device }) => device.restart()],
  killAppDuringConfirm: [4, cashier.killAppDuringConfirm],
  killServer: [1, ({ server }) => server.kill()],
  startServer: [10, ({ server }) => server.start()],
  raisePrice: [2, skipWhileServerIsDown(admin.raisePrice)],
  toggleBarber: [2, skipWhileServerIsDown(admin.toggleBarber)],
  createVoucher: [3, skipWhileServerIsDown(admin.createVoucher)],
  resolveReviews: [2, skipWhileServerIsDown(admin.resolveReviews)],
};

const ROUND = Object.entries(ACTIONS).flatMap(([name, [count]]) => Array(count).fill(name));

/** The first two devices share a cashier, so they compete to open and close the same shift. */
async function startDevices({ server, shop, seed, countEvent }) {
  const [first, second] = shop.cashierCredentials;
  const devices = [first, first, second].map((credentials, index) =>
    createDevice({
      apiUrl: server.url,
      credentials,
      random: createRandom(`${seed}/${index}`),
      countEvent,
    }),
  );
  for (const device of devices) {
    await device.restart();
    await device.signIn();
  }
  return devices;
}

/** Ends every fault. The first pass pushes, and the second pulls what the other devices pushed. */
async function syncWithoutFaults(server, devices) {
  await server.start();
  for (const device of [...devices, ...devices]) {
    device.hasFaults = false;
    device.network.setSwitches({ isOffline: false });
    await device.runtime.syncEngine.syncNow();
  }
}

async function fetchServerRecords(api) {
  const shifts = [];
  for (const { id } of await fetchAllItems(api, '/shifts'))
    shifts.push(await api.get(`/shifts/${id}`));
  return {
    shifts,
    sales: await fetchAllItems(api, '/transactions'),
    reviews: await fetchAllItems(api, '/reviews'),
    customers: await fetchAllItems(api, '/customers'),
  };
}

/** Sells until `saleCount` sales are confirmed. Returns what was confirmed and what is stored. */
export async function runSimulation({ server, seed, saleCount }) {
  const random = createRandom(seed);
  const confirmed = { sales: [], expenses: [] };
  const eventCounts = {};
  function countEvent(name) {
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  }

  await server.start();
  const shop = await createShop(server);
  const devices = await startDevices({ server, shop, seed, countEvent });
  try {
    const actionNames = [];
    while (confirmed.sales.length < saleCount) {
      if (actionNames.length === 0) actionNames.push(...random.shuffleItems(ROUND));
      const name = actionNames.pop();
      const [, runAction] = ACTIONS[name];
      countEvent(name);
      await runAction({
        device: random.pickItem(devices),
        server,
        shop,
        random,
        confirmed,
        countEvent,
      });
      await sleep(random.getInteger(0, MAX_STEP_DELAY_MS));
    }
    await syncWithoutFaults(server, devices);
    return { confirmed, stored: await fetchServerRecords(shop.api), devices, eventCounts };
  } finally {
    devices.forEach((device) => device.runtime.stop());
  }
}
