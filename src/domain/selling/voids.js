import { calculateDrawerCash, sumAmounts } from '../shifts/shiftSummary';
import { listPaidRefunds, sumRefunds } from './refunds';

/** Returns what the customer has paid, the tip included and net of refunds. */
export function calculateHandBackTotal(sale) {
  return sale.total + sale.tipAmount - sumRefunds(sale);
}

/** Returns the cash part of the total when the money goes back the way it was paid. */
export function calculateHandBackCash(sale) {
  const cashRefunds = listPaidRefunds(sale).filter((refund) => refund.method === 'cash');
  const remainingCash = calculateDrawerCash(sale) - sumAmounts(cashRefunds);
  return Math.min(Math.max(remainingCash, 0), calculateHandBackTotal(sale));
}

/**
 * Returns the ways to hand back a voided sale's money, as `{id, kind, shift?, cashAmount, body}`.
 * `body` holds the fields of the void request.
 */
export function listHandBackOptions(sale, openShifts) {
  const total = calculateHandBackTotal(sale);
  const ownShift = openShifts.find((shift) => shift.id === sale.shiftId);
  const cashOptions = (total > 0 ? openShifts : []).map((shift) => ({
    id: shift.id,
    kind: 'cash',
    shift,
    cashAmount: total,
    body: { shiftId: shift.id, method: 'cash' },
  }));
  if (!ownShift) {
    return [...cashOptions, { id: 'noDrawer', kind: 'noDrawer', cashAmount: 0, body: {} }];
  }

  const cashAmount = calculateHandBackCash(sale);
  return [
    { id: 'asPaid', kind: 'asPaid', shift: ownShift, cashAmount, body: { shiftId: ownShift.id } },
    ...cashOptions.filter((option) => option.shift !== ownShift || cashAmount < total),
  ];
}

export function wasCountedSinceSale(sale, stockLevels) {
  return stockLevels.some(
    ({ branchId, serviceId, countedAt }) =>
      branchId === sale.branchId &&
      sale.lines.some((line) => line.serviceId === serviceId) &&
      Date.parse(countedAt) > Date.parse(sale.createdAt),
  );
}

/** Returns whether the voided `sale` moved its money as `handBack`, which is null if none was received. */
export function matchesHandBack(sale, handBack) {
  if (handBack === null) return !sale.wasMoneyReceived;
  return (
    sale.wasMoneyReceived &&
    (sale.handBackCashAmount ?? 0) === handBack.cashAmount &&
    sale.handBackCashierName === (handBack.shift?.cashierName ?? null)
  );
}
