import { BARBER, buildService, buildShift, buildTransaction, createSequentialId } from './builders';
import { startDevice } from './startDevice';

export const HAIRCUT = buildService({ price: 50_000 });
export const OPEN_SHIFT = buildShift();

/** Returns the argument of `recordSale` for one haircut. `fields` override the request body. */
export function buildSale(fields = {}) {
  const payload = {
    clientId: createSequentialId(),
    shiftId: OPEN_SHIFT.id,
    lines: [{ serviceId: HAIRCUT.id, unitPrice: HAIRCUT.price, qty: 1, barberId: BARBER.id }],
    total: HAIRCUT.price,
    method: 'cash',
    amountPaid: HAIRCUT.price,
    ...fields,
  };
  const { lines, ...transactionFields } = payload;
  return { payload, record: buildTransaction(transactionFields) };
}

/** Starts a cashier's device, with `HAIRCUT` on sale and `OPEN_SHIFT` open. */
export function startCashierDevice(records = {}) {
  return startDevice({
    role: 'cashier',
    records: { services: [HAIRCUT], shifts: [OPEN_SHIFT], ...records },
  });
}

export async function startOfflineDevice(records) {
  const device = await startCashierDevice(records);
  await device.goOffline();
  return device;
}

export function recordSale({ runtime }, fields) {
  return runtime.outboxActions.recordSale(buildSale(fields));
}

export function getEntries({ runtime }) {
  return runtime.outboxStore.getState().entries;
}
