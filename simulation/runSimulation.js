import { setTimeout as sleep } from 'node:timers/promises';

import * as admin from './adminActions';
import * as cashier from './cashierActions';
import * as corrections from './corrections';
import { createDevice, REQUEST_FAULTS } from './device';
import { createDrawer } from './drawer';
import * as mistakes from './mistakes';
import { createRandom } from './random';
import * as scenarios from './scenarios';
import { createShop, fetchAllItems, fetchShiftDetails } from './shop';

const MAX_STEP_DELAY_MS = 20;
const MAX_EXTRA_SALE_COUNT = 1_000;

const skipWhileServerIsDown = (action, options) => (step) =>
  step.server.isRunning() && action(step, options);

/** `[occurrences per round, action]`. A round runs all of them, in random order. */
const ACTIONS = {
  confirmSale: [120, cashier.confirmSale],
  createCustomer: [6, cashier.createCustomer],
  payExpense: [6, cashier.payExpense],
  loseCash: [4, cashier.loseCash],
  closeShift: [12, cashier.closeShift],
  signOutAndIn: [1, cashier.signOutAndIn],
  syncNow: [12, ({ device }) => device.runtime.syncEngine.syncNow()],
  goOffline: [10, ({ device }) => device.network.setSwitches({ isOffline: true })],
  goOnline: [20, ({ device }) => device.network.setSwitches({ isOffline: false })],
  killApp: [5, ({ device }) => device.restart()],
  killAppDuringConfirm: [4, cashier.killAppDuringConfirm],
  killServer: [1, ({ server }) => server.kill()],
  startServer: [10, ({ server }) => server.start()],
  raisePrice: [2, skipWhileServerIsDown(admin.raisePrice)],
  toggleBarber: [2, skipWhileServerIsDown(admin.toggleBarber)],
  createVoucher: [3, skipWhileServerIsDown(admin.createVoucher)],
  resolveReviews: [2, skipWhileServerIsDown(admin.resolveReviews)],

  enterDuplicateSale: [8, mistakes.enterDuplicateSale],
  enterWrongMethod: [6, mistakes.enterWrongMethod],
  enterUnpaidExpense: [4, mistakes.enterUnpaidExpense],
  enterUnpaidRefund: [4, skipWhileServerIsDown(mistakes.enterUnpaidRefund)],
  fixMistakes: [3, skipWhileServerIsDown(mistakes.fixMistakes)],
  changeBarber: [3, skipWhileServerIsDown(corrections.changeBarber)],
  changeCustomer: [3, skipWhileServerIsDown(corrections.changeCustomer)],
  refundItems: [10, skipWhileServerIsDown(corrections.refundItems)],
  voidOnOpenShift: [5, skipWhileServerIsDown(corrections.voidPaidSale, { shiftStatus: 'open' })],
  voidOnClosedShift: [
    5,
    skipWhileServerIsDown(corrections.voidPaidSale, { shiftStatus: 'closed' }),
  ],

  setClockBack: [3, (step) => scenarios.changeClock(step, -1)],
  setClockForward: [3, (step) => scenarios.changeClock(step, 1)],
  correctClockOffline: [2, scenarios.correctClockOffline],
  closeOfflineShiftAsAdmin: [1, scenarios.closeOfflineShiftAsAdmin],
  syncFinishedShiftLate: [1, scenarios.syncFinishedShiftLate],
  recordFinishedShiftFromReview: [1, scenarios.recordFinishedShiftFromReview],
  openOnBothDevices: [2, scenarios.openOnBothDevices],
};

/** Counted only when they take effect, because an action can find nothing to act on. */
const OUTCOMES = [
  'correctBarber',
  'correctCustomer',
  'correctMethod',
  'handBackForClosedShift',
  'handBackForOpenShift',
  'mergeShift',
  'payRefund',
  'voidCashMovement',
  'voidDuplicateOnClosedShift',
  'voidDuplicateOnOpenShift',
  'voidRefund',
];

const ROUND = Object.entries(ACTIONS).flatMap(([name, [count]]) => Array(count).fill(name));

export function listMissingEvents(eventCounts) {
  const names = [...Object.keys(ACTIONS), ...Object.keys(REQUEST_FAULTS), ...OUTCOMES];
  return names.filter((name) => !eventCounts[name]);
}

/**
 * The first two devices share a cashier and a drawer. Only the last one's clock changes, and nobody
 * else counts or pays from its drawer: nothing could tell the server which of the two came first.
 */
async function startDevices({ server, shop, seed, countEvent }) {
  const [first, second, third] = shop.cashierCredentials.map((credentials) => ({
    credentials,
    drawer: createDrawer(),
  }));
  const devices = [first, first, second, { ...third, hasReliableClock: false }].map(
    (options, index) =>
      createDevice({
        ...options,
        apiUrl: server.url,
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

async function fetchServerRecords(api) {
  return {
    shifts: await fetchShiftDetails(api),
    sales: await fetchAllItems(api, '/transactions'),
    reviews: await fetchAllItems(api, '/reviews'),
    customers: await fetchAllItems(api, '/customers'),
  };
}

/**
 * Sells until `saleCount` sales are confirmed and each kind of event has happened. Returns what was
 * confirmed and what is stored.
 */
export async function runSimulation({ server, seed, saleCount }) {
  const random = createRandom(seed);
  const confirmedSales = [];
  const eventCounts = {};
  function countEvent(name) {
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  }
  const getSaleLimit = () =>
    saleCount + (listMissingEvents(eventCounts).length > 0 ? MAX_EXTRA_SALE_COUNT : 0);

  await server.start();
  const shop = await createShop(server);
  const devices = await startDevices({ server, shop, seed, countEvent });
  const state = { server, shop, devices, random, confirmedSales, mistakes: [], countEvent };
  try {
    const actionNames = [];
    while (confirmedSales.length < getSaleLimit()) {
      if (actionNames.length === 0) actionNames.push(...random.shuffleItems(ROUND));
      const name = actionNames.pop();
      const [, runAction] = ACTIONS[name];
      countEvent(name);
      await runAction({ ...state, device: random.pickItem(devices) });
      await sleep(random.getInteger(scenarios.MIN_STEP_DELAY_MS, MAX_STEP_DELAY_MS));
    }
    devices.forEach((device) => Object.assign(device, { hasFaults: false }));
    await scenarios.closeShifts(state, devices);
    await mistakes.fixMistakes(state);
    await scenarios.syncDevices(state, devices);
    return { confirmedSales, stored: await fetchServerRecords(shop.api), devices, eventCounts };
  } finally {
    devices.forEach((device) => device.runtime.stop());
  }
}
