import { calculateShiftSummary } from '../domain/shifts/shiftSummary';
import { buildTransaction, createErrorResponse } from './builders';
import { renderScreen } from './renderScreen';
import { HAIRCUT, OPEN_SHIFT, recordSale } from './sales';

export const CASH_SALE = buildTransaction({ shiftId: OPEN_SHIFT.id, total: 50_000 });
const QRIS_SALE = buildTransaction({
  shiftId: OPEN_SHIFT.id,
  total: 30_000,
  method: 'qris',
});

/** Returns `OPEN_SHIFT` as `GET /shifts/{id}` returns it. A `countedCash` makes it closed. */
export function buildShiftDetail({ countedCash = null, commissions = [], ...fields } = {}) {
  const isClosed = countedCash !== null;
  const shift = {
    ...OPEN_SHIFT,
    status: isClosed ? 'closed' : 'open',
    closedAt: isClosed ? new Date().toISOString() : null,
    countedCash,
    cashMovements: [],
    adjustments: [],
    pendingReviewCash: 0,
    ...fields,
  };
  const totals = calculateShiftSummary({ ...shift, sales: [CASH_SALE, QRIS_SALE] });
  const summary = { ...totals, commissions };
  return { ...shift, summary, adjustedSummary: { ...summary, ...fields.adjustedSummary } };
}

/** Renders for the cashier of `OPEN_SHIFT`, which holds both sales and expects 150,000 in cash. */
export function renderShiftScreen(component, { records, ...options } = {}) {
  return renderScreen(component, {
    role: 'cashier',
    params: { shiftId: OPEN_SHIFT.id },
    records: {
      services: [HAIRCUT],
      shifts: [OPEN_SHIFT],
      transactions: [CASH_SALE, QRIS_SALE],
      ...records,
    },
    ...options,
  });
}

/** Takes the device offline, and sells a haircut for 50,000 in cash. */
export async function recordPendingSale(device, fields) {
  await device.goOffline();
  await recordSale(device, fields);
}

/** Sells a haircut for 50,000 in cash, which the server rejects. */
export async function recordFailedSale(device, fields) {
  device.server.stubRoute(
    'POST /transactions',
    createErrorResponse(422, 'price_mismatch', 'Wrong price.'),
  );
  await recordSale(device, fields);
  await device.sync();
}
