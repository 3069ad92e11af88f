import { buildTransaction, buildTransactionLine } from './builders';
import { fillFields, pressButton } from './interactions';
import { HAIRCUT, OPEN_SHIFT } from './sales';
import { renderShiftScreen } from './shifts';

/** Two haircuts, paid with 90,000 in cash after a discount. */
export const SALE = buildTransaction({
  shiftId: OPEN_SHIFT.id,
  lines: [buildTransactionLine({ serviceId: HAIRCUT.id, qty: 2, netAmount: 90_000 })],
  subtotal: 100_000,
  manualDiscount: 10_000,
  total: 90_000,
});

/** Renders a screen of `sale` for an Admin. */
export function renderSaleScreen(component, sale, options = {}) {
  const { openShifts = [OPEN_SHIFT], params, records, stubs, ...otherOptions } = options;
  return renderShiftScreen(component, {
    role: 'admin',
    params: { transactionId: sale.id, ...params },
    records: { transactions: [sale], ...records },
    stubs: {
      'GET /transactions/:id': ({ server }) => server.getRecord('transactions', sale.id),
      'GET /shifts': { items: openShifts, nextCursor: null },
      ...stubs,
    },
    ...otherOptions,
  });
}

export async function submitWithReason(buttonName) {
  await fillFields({ Reason: 'Mistake' });
  await pressButton(buttonName);
}

export function listRequestBodies(server, sale, action) {
  return server.getRequests(`POST /transactions/${sale.id}/${action}`).map(({ body }) => body);
}
