// The Admin's changes to sales that were entered as they happened.
import { randomUUID } from 'node:crypto';

import { findShiftDevice } from './device';

const REASON = 'The customer complained';
const PAYOUT_METHODS = ['cash', 'cash', 'transfer'];

export const listPaidRefunds = (sale) => sale.refunds.filter(({ status }) => status === 'paid');

export function listRefundableLines(sale) {
  const refundLines = listPaidRefunds(sale).flatMap((refund) => refund.lines);
  const countRefundedUnits = (id) =>
    refundLines.filter(({ lineId }) => lineId === id).reduce((sum, { qty }) => sum + qty, 0);
  return sale.lines
    .map(({ id, qty }) => ({ id, qty: qty - countRefundedUnits(id) }))
    .filter(({ qty }) => qty > 0);
}

/** Prefers a sale that was changed before, so that changes pile up on one sale. */
async function pickRecentSale({ shop, random, mistakes }, isEligible = () => true) {
  const { items } = await shop.api.get('/transactions', { params: { limit: 40 } });
  const sales = items
    .filter((sale) => sale.status === 'paid' && isEligible(sale))
    .filter((sale) => !mistakes.some(({ clientId }) => clientId === sale.clientId));
  const revisedSales = sales.filter((sale) => sale.refunds.length + sale.corrections.length > 0);
  return random.pickItem(revisedSales.length > 0 && random.getBoolean(0.5) ? revisedSales : sales);
}

/**
 * Posts `body` with an open shift of the sale's branch, whose phone may have closed it offline.
 * Returns `{}` if no drawer holds the sale's amount, or if its close arrives first.
 */
async function postFromOpenShift({ shop, random, devices }, { sale, path, body }) {
  const { items } = await shop.api.get('/shifts', { params: { status: 'open' } });
  const findDevice = (shift) => findShiftDevice(devices, shift);
  const canPayBack = ({ hasReliableClock, drawer }) =>
    hasReliableClock && drawer.getCash() >= sale.total + sale.tipAmount;
  const shift = random.pickItem(
    items.filter((item) => item.branchId === sale.branchId && canPayBack(findDevice(item))),
  );
  if (!shift) return {};
  try {
    const record = await shop.api.post(path, { ...body, reason: REASON, shiftId: shift.id });
    const payCash = (amount) => findDevice(shift).drawer.moveCash(-amount, { shiftId: shift.id });
    return { record, payCash };
  } catch (error) {
    if (error.response?.data.code !== 'shift_closed') throw error;
    return {};
  }
}

export async function postRefund(step) {
  const { random } = step;
  const sale = await pickRecentSale(step, (item) => listRefundableLines(item).length > 0);
  if (!sale) return {};
  const lines = listRefundableLines(sale);
  const body = {
    id: randomUUID(),
    method: random.pickItem(PAYOUT_METHODS),
    lines: random.getBoolean(0.4) ? lines : [{ ...random.pickItem(lines), qty: 1 }],
  };
  const path = `/transactions/${sale.id}/refunds`;
  const { record, payCash } = await postFromOpenShift(step, { sale, path, body });
  return { sale, refund: record, payCash };
}

export async function refundItems(step) {
  const { refund, payCash } = await postRefund(step);
  if (!refund) return;
  if (refund.method === 'cash') payCash(refund.amount);
  step.countEvent('payRefund');
}

/** The customer gets back what they paid, minus their refunds. */
export async function voidPaidSale(step, { shiftStatus }) {
  const { items } = await step.shop.api.get('/shifts', { params: { status: shiftStatus } });
  const sale = await pickRecentSale(step, ({ shiftId }) => items.some(({ id }) => id === shiftId));
  if (!sale) return;
  const method = step.random.pickItem(PAYOUT_METHODS);
  const path = `/transactions/${sale.id}/void`;
  const { record, payCash } = await postFromOpenShift(step, { sale, path, body: { method } });
  if (!record) return;
  const refundedAmount = listPaidRefunds(sale).reduce((sum, { amount }) => sum + amount, 0);
  if (method === 'cash') payCash(sale.total + sale.tipAmount - refundedAmount);
  step.countEvent(shiftStatus === 'closed' ? 'handBackForClosedShift' : 'handBackForOpenShift');
}

function postCorrection({ shop }, sale, changes) {
  const correction = { id: randomUUID(), reason: REASON, ...changes };
  return shop.api.post(`/transactions/${sale.id}/corrections`, correction);
}

export async function changeBarber(step) {
  const sale = await pickRecentSale(step);
  if (!sale) return;
  const line = step.random.pickItem(sale.lines);
  const barber = step.shop.barbers.find(({ id }) => id !== line.barberId);
  await postCorrection(step, sale, { lines: [{ id: line.id, barberId: barber.id }] });
  step.countEvent('correctBarber');
}

export async function changeCustomer(step) {
  const customer = step.random.pickItem((await step.shop.api.get('/customers')).items);
  const isEligible = (sale) => sale.pointsRedeemed === 0 && sale.customerId !== customer.id;
  const sale = customer && (await pickRecentSale(step, isEligible));
  if (!sale) return;
  await postCorrection(step, sale, { customerId: customer.id });
  step.countEvent('correctCustomer');
}
