// Sequences that random steps would produce too rarely. Each starts from the current state.
import { setTimeout as sleep } from 'node:timers/promises';

import { millisecondsInHour } from 'date-fns/constants';

import * as admin from './adminActions';
import { closeShift, confirmSale, loseCash, payExpense } from './cashierActions';
import { enterDuplicateSale, fixMistakes } from './mistakes';
import { addTicket, changeTicket, payTicket } from './queueActions';

/** The product orders entries and counts by their time in milliseconds. */
export const MIN_STEP_DELAY_MS = 2;

export const goOffline = ({ device }) => device.network.setSwitches({ isOffline: true });

export async function reconnect({ device, server }) {
  await server.start();
  await device.syncWithoutFaults();
}

/** Turns each queued entry into a review. */
async function reconnectWithRejections(step) {
  step.device.network.setSwitches({ isRejectingWrites: true });
  await reconnect(step);
  step.device.network.setSwitches({ isRejectingWrites: false });
}

export async function runActions(step, device, actions) {
  for (const action of actions) {
    await action({ ...step, device });
    await sleep(MIN_STEP_DELAY_MS);
  }
}

export const listDrawerDevices = ({ devices, device }) =>
  devices.filter(({ drawer }) => drawer === device.drawer);

/** The first pass pushes, and the second pulls what the other devices pushed. */
export async function syncDevices(step, devices) {
  for (const device of [...devices, ...devices]) await reconnect({ ...step, device });
}

export async function closeShifts(step, devices) {
  await syncDevices(step, devices);
  for (const device of devices) await runActions(step, device, [reconnect, closeShift, reconnect]);
}

export async function voidDuplicateBeforeClose(step) {
  await syncDevices(step, listDrawerDevices(step));
  await runActions(step, step.device, [enterDuplicateSale, reconnect, fixMistakes]);
}

export async function closeOfflineShiftAsAdmin(step) {
  const { device } = step;
  await syncDevices(step, listDrawerDevices(step));
  await runActions(step, device, [confirmSale, reconnect, goOffline, confirmSale, payExpense]);
  await runActions(step, device, [admin.closeShift, confirmSale, payExpense]);
  await runActions(step, device, [reconnect, admin.recordReviews]);
}

/** Returns the two devices at the drawer of `step.device`, with no shift open. */
async function prepareSharedDevices(step) {
  const devices = listDrawerDevices(step);
  await closeShifts(step, devices);
  return step.random.shuffleItems(devices);
}

export async function syncFinishedShiftLate(step) {
  const [first, second] = await prepareSharedDevices(step);
  await runActions(step, first, [goOffline, confirmSale, payExpense, closeShift]);
  await runActions(step, second, [confirmSale, reconnect]);
  await runActions(step, first, [reconnect]);
}

export async function recordFinishedShiftFromReview(step) {
  const [first, second] = await prepareSharedDevices(step);
  await runActions(step, first, [goOffline, confirmSale, loseCash, closeShift]);
  await runActions(step, second, [confirmSale, reconnect]);
  await runActions(step, first, [reconnectWithRejections, admin.recordReviews, reconnect]);
}

/** The random steps that follow decide which opening arrives first, and how late the other is. */
export async function openOnBothDevices(step) {
  const [first, second] = await prepareSharedDevices(step);
  await runActions(step, first, [goOffline, confirmSale, payExpense]);
  await runActions(step, second, [goOffline, confirmSale, payExpense]);
}

export async function syncEarlierOpeningAfterClose(step) {
  const [first, second] = await prepareSharedDevices(step);
  await runActions(step, first, [goOffline, confirmSale, payExpense]);
  await runActions(step, second, [confirmSale, closeShift, reconnect]);
  await runActions(step, first, [reconnect, admin.recordReviews]);
}

/** Two offline devices issue one number, charge one ticket, and disagree about another. */
export async function changeQueueOnBothDevices(step) {
  const devices = step.random.shuffleItems(listDrawerDevices(step));
  const [first, second] = devices.map((device) => ({ ...step, device }));
  const waitingTicket = await addTicket(first);
  const startedTicket = await addTicket(first, { startsNow: true });
  await syncDevices(step, devices);
  for (const device of devices)
    await runActions(step, device, [
      goOffline,
      addTicket,
      (each) => payTicket(each, startedTicket),
    ]);
  await changeTicket(first, waitingTicket, { status: 'cancelled' });
  await changeTicket(second, waitingTicket, { status: 'called' });
  await reconnect(first);
}

/** `direction` is 1 or -1. */
export function changeClock(step, direction) {
  const durationMs = step.random.getInteger(1, 48) * millisecondsInHour;
  step.device.clockErrorMs += direction * durationMs;
}

export async function correctClockOffline(step) {
  const { device } = step;
  changeClock(step, step.random.pickItem([1, -1]));
  await runActions(step, device, [reconnect, goOffline, confirmSale]);
  device.clockErrorMs = 0;
  await runActions(step, device, [confirmSale, payExpense, closeShift, confirmSale]);
}
