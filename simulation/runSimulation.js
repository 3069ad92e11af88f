import { setTimeout as sleep } from 'node:timers/promises';

import * as admin from './adminActions';
import * as cashier from './cashierActions';
import * as corrections from './corrections';
import { createCounter } from './counter';
import * as counter from './counterScenarios';
import { createDevice, REQUEST_FAULTS } from './device';
import { createDrawer } from './drawer';
import * as mistakes from './mistakes';
import * as queue from './queueActions';
import { createRandom } from './random';
import * as scenarios from './scenarios';
import { createShop, fetchAllItems, fetchShiftDetails, fetchTickets } from './shop';

const MAX_STEP_DELAY_MS = 20;
const MAX_EXTRA_SALE_COUNT = 1_000;

const skipWhileServerIsDown = (action, options) => (step) =>
  step.server.isRunning() && action(step, options);

const isAnyDevice = () => true;
const isCounter = (device) => device.isCounter;
const isPhone = (device) => !device.isCounter;
const hasReliableClock = (device) => device.hasReliableClock;
const hasChangingClock = (device) => !device.hasReliableClock;
const isAtSharedDrawer = (device) => device.drawer.isShared;
const isAtPersonalDrawer = (device) => !device.drawer.isShared && device.hasReliableClock;

/**
 * `[occurrences per round, action, device filter]`. A round runs all of them in random order, each
 * on a random device that passes its filter.
 */
const ACTIONS = {
  confirmSale: [70, cashier.confirmSale],
  createCustomer: [6, cashier.createCustomer],
  payExpense: [6, cashier.payExpense],
  loseCash: [4, cashier.loseCash],
  closeShift: [12, cashier.closeShift],
  signOutAndIn: [1, cashier.signOutAndIn, isPhone],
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
  fixMistakes: [2, skipWhileServerIsDown(mistakes.fixMistakes)],
  voidDuplicateBeforeClose: [1, scenarios.voidDuplicateBeforeClose],
  changeBarber: [3, skipWhileServerIsDown(corrections.changeBarber)],
  changeCustomer: [3, skipWhileServerIsDown(corrections.changeCustomer)],
  refundItems: [10, skipWhileServerIsDown(corrections.refundItems)],
  voidOnOpenShift: [5, skipWhileServerIsDown(corrections.voidPaidSale, { shiftStatus: 'open' })],
  voidOnClosedShift: [
    5,
    skipWhileServerIsDown(corrections.voidPaidSale, { shiftStatus: 'closed' }),
  ],

  setClockBack: [3, (step) => scenarios.changeClock(step, -1), hasChangingClock],
  setClockForward: [3, (step) => scenarios.changeClock(step, 1), hasChangingClock],
  correctClockOffline: [2, scenarios.correctClockOffline, hasChangingClock],
  closeOfflineShiftAsAdmin: [1, scenarios.closeOfflineShiftAsAdmin, hasReliableClock],
  syncFinishedShiftLate: [1, scenarios.syncFinishedShiftLate, hasReliableClock],
  recordFinishedShiftFromReview: [1, scenarios.recordFinishedShiftFromReview, hasReliableClock],
  openOnBothPhones: [1, scenarios.openOnBothDevices, isAtPersonalDrawer],
  openOnPhoneAndCounter: [1, scenarios.openOnBothDevices, isAtSharedDrawer],
  syncEarlierOpeningAfterClose: [1, scenarios.syncEarlierOpeningAfterClose, isAtSharedDrawer],

  changeOperator: [12, counter.changeOperator, isCounter],
  killCounter: [1, cashier.killAppDuringConfirm, isCounter],
  changeQueueAsBarber: [1, counter.changeQueueAsBarber, isCounter],
  syncWhileLocked: [1, counter.syncWhileLocked, isCounter],
  deactivateOperator: [1, counter.deactivateOperator, isCounter],
  revokeCounter: [1, counter.revokeCounter, isCounter],

  addTicket: [8, queue.addTicket],
  moveTicket: [14, queue.moveTicket],
  chargeTicket: [8, queue.chargeTicket],
  changeQueueOnBothDevices: [1, scenarios.changeQueueOnBothDevices, isAtSharedDrawer],
};

/** Counted only when they take effect, because an action can find nothing to act on. */
const OUTCOMES = [
  'addTicketOffline',
  'changeTicketOffline',
  'chargeTicketOffline',
  'correctBarber',
  'correctCustomer',
  'correctMethod',
  'handBackForClosedShift',
  'handBackForOpenShift',
  'mergeSharedShift',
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
 * Sari has two phones at her drawer, and Wati's phone shares one with the counter. Only Yuni's clock
 * changes, and nobody else counts or pays from her drawer: the server could not tell who came first.
 */
async function startDevices({ server, shop, seed, countEvent }) {
  const [sari, wati, yuni] = shop.cashierCredentials;
  const personalDrawer = createDrawer();
  const sharedDrawer = createDrawer({ isShared: true });
  const devices = [
    [createDevice, { credentials: sari, drawer: personalDrawer }],
    [createDevice, { credentials: sari, drawer: personalDrawer }],
    [createDevice, { credentials: yuni, drawer: createDrawer(), hasReliableClock: false }],
    [createDevice, { credentials: wati, drawer: sharedDrawer }],
    [createCounter, { ...shop.counter.setup, drawer: sharedDrawer }],
  ].map(([create, options], index) =>
    create({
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

async function fetchServerRecords({ api, branchIds }) {
  return {
    shifts: await fetchShiftDetails(api),
    sales: await fetchAllItems(api, '/transactions'),
    reviews: await fetchAllItems(api, '/reviews'),
    customers: await fetchAllItems(api, '/customers'),
    tickets: await fetchTickets({ api, branchIds }),
  };
}

/**
 * Sells until `saleCount` sales are confirmed and each kind of event has happened. Returns what was
 * confirmed and what is stored.
 */
export async function runSimulation({ server, seed, saleCount }) {
  const random = createRandom(seed);
  const saved = { confirmedSales: [], tickets: [], ticketMoves: [] };
  const eventCounts = {};
  function countEvent(name) {
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  }
  const getSaleLimit = () =>
    saleCount + (listMissingEvents(eventCounts).length > 0 ? MAX_EXTRA_SALE_COUNT : 0);

  await server.start();
  const shop = await createShop(server);
  const devices = await startDevices({ server, shop, seed, countEvent });
  const state = { server, shop, devices, random, ...saved, mistakes: [], countEvent };
  try {
    const actionNames = [];
    while (saved.confirmedSales.length < getSaleLimit()) {
      if (actionNames.length === 0) actionNames.push(...random.shuffleItems(ROUND));
      const name = actionNames.pop();
      const [, runAction, isEligible = isAnyDevice] = ACTIONS[name];
      countEvent(name);
      await runAction({ ...state, device: random.pickItem(devices.filter(isEligible)) });
      await sleep(random.getInteger(scenarios.MIN_STEP_DELAY_MS, MAX_STEP_DELAY_MS));
    }
    devices.forEach((device) => Object.assign(device, { hasFaults: false }));
    await scenarios.closeShifts(state, devices);
    await mistakes.fixMistakes(state);
    await scenarios.syncDevices(state, devices);
    return { ...saved, stored: await fetchServerRecords(shop), devices, eventCounts };
  } finally {
    devices.forEach((device) => device.runtime.stop());
  }
}
