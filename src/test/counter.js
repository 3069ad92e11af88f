import { ADMIN, BARBER, CASHIER, createSequentialId } from './builders';
import { HAIRCUT, OPEN_SHIFT } from './sales';
import { startDevice } from './startDevice';

export const PINS = { [ADMIN.id]: '1111', [CASHIER.id]: '2580', [BARBER.id]: '0007' };
export const WRONG_PIN = '9999';

/** The options of `startDevice` for a shop in which everyone has a PIN and `OPEN_SHIFT` is open. */
export const COUNTER_SHOP = { pins: PINS, records: { services: [HAIRCUT], shifts: [OPEN_SHIFT] } };

/** Turns an Admin's device into a counter, which is then locked. */
export async function convertToCounter(device, settings) {
  await device.runtime.counterActions.becomeCounter({
    id: createSequentialId(),
    name: 'Front tablet',
    idleLockMinutes: null,
    ...settings,
  });
  await device.sync();
}

export async function startCounter() {
  const device = await startDevice(COUNTER_SHOP);
  await convertToCounter(device);
  return device;
}

export function getSession({ runtime }) {
  return runtime.sessionStore.getState();
}

/** Resolves with whether the counter accepted `pin`. */
export function unlockCounter(device, staff, pin = PINS[staff.id]) {
  const operator = getSession(device).counter.operators.find(({ id }) => id === staff.id);
  return device.runtime.counterActions.unlockCounter(operator, pin);
}

/** Returns the API client of an Admin's own phone, on the server of `device`. */
export async function connectAdmin({ server }) {
  return (await startDevice({ server })).runtime.apiClient;
}

export async function revokeCounter(device) {
  await (await connectAdmin(device)).delete(`/devices/${getSession(device).counter.device.id}`);
}
