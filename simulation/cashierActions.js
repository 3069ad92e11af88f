// What a cashier does on `device`. `confirmed` collects whatever the app reported as saved.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { ApiError } from '../src/api/errors';
import { calculateRedeemablePoints } from '../src/domain/customers/points';
import { calculatePayment, DEFAULT_PAYMENT_INPUT } from '../src/domain/selling/payment';
import { calculateTotals } from '../src/domain/selling/pricing';
import { buildSale } from '../src/domain/selling/sale';
import { findOpenShift, listLocalShifts } from '../src/sync/localRecords';

const getCart = ({ runtime }) => runtime.cartStore.getState().cart;
const getCashierId = ({ runtime }) => runtime.sessionStore.getState().staff.id;

function findDeviceShift(device) {
  const { localRecordsStore, sessionStore } = device.runtime;
  const shifts = listLocalShifts(localRecordsStore.getState().shifts);
  const branchId = sessionStore.getState().activeBranchId;
  return findOpenShift(shifts, { staffId: getCashierId(device), branchId });
}

async function ensureOpenShift({ device, random }) {
  const openingCash = random.getInteger(0, 20) * 10_000;
  return findDeviceShift(device) ?? device.runtime.outboxActions.openShift({ openingCash });
}

function buildRandomCart({ device, random }, { barber, customer }) {
  const { business, services, vouchers } = device.runtime.recordsStore.getState();
  const usableVouchers = vouchers.filter((voucher) => voucher.usedCount < voucher.maxUses);
  const cart = {
    ...getCart(device),
    customerId: customer?.id ?? null,
    lines: Array.from({ length: random.getInteger(1, 3) }, () => {
      const { id, name, price } = random.pickItem(services);
      return {
        serviceId: id,
        name,
        unitPrice: price,
        qty: random.getInteger(1, 2),
        barberId: barber.id,
      };
    }),
    manualDiscount: random.getBoolean(0.2) ? { kind: 'percent', value: 12.5 } : null,
    voucher: random.getBoolean(0.2) ? random.pickItem(usableVouchers) : null,
    pointValue: business.pointValue,
  };
  const isRedeeming = device.runtime.syncStore.getState().isOnline && random.getBoolean(0.2);
  const pointCount = calculateRedeemablePoints({ ...business, ...calculateTotals(cart), customer });
  return { ...cart, pointsRedeemed: isRedeeming ? pointCount : 0 };
}

async function buildRandomSale(step) {
  const { device, random } = step;
  const shift = await ensureOpenShift(step);
  const { business, customers, staff } = device.runtime.localRecordsStore.getState();
  const barber = random.pickItem(
    staff.filter((member) => member.active && member.performsServices),
  );
  const customer = random.getBoolean(0.6) ? random.pickItem(customers) : null;
  const cart = buildRandomCart(step, { barber, customer });
  const { total } = calculateTotals(cart);
  const payment = calculatePayment(total, {
    ...DEFAULT_PAYMENT_INPUT,
    method: random.pickItem(['cash', 'cash', 'qris', 'transfer']),
    cashReceived: total + 20_000,
    isSplit: total > 10_000 && random.getBoolean(0.2),
    splitCashAmount: 10_000,
    tip: random.getBoolean(0.1) ? { amount: 5_000, barberId: barber.id } : null,
  });
  return buildSale({ ...business, cart, payment, shiftId: shift.id, customer, staffList: staff });
}

export async function confirmSale(step) {
  const { device, confirmed, countEvent } = step;
  const sale = await buildRandomSale(step);
  try {
    await device.runtime.outboxActions.recordSale(sale);
    confirmed.sales.push({ ...sale.payload, cashierId: getCashierId(device) });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    countEvent('rejectAtPayment');
  }
  await device.runtime.cartStore.getState().clearCart();
}

/** After the restart, an empty cart tells the cashier that the sale was saved. */
export async function killAppDuringConfirm(step) {
  const { device, random, confirmed } = step;
  const sale = await buildRandomSale(step);
  Promise.allSettled([device.runtime.outboxActions.recordSale(sale)]);
  for (let count = random.getInteger(0, 3); count > 0; count -= 1) await yieldToEventLoop();
  await device.restart();
  if (getCart(device).clientId !== sale.payload.clientId) {
    confirmed.sales.push({ ...sale.payload, cashierId: getCashierId(device) });
  }
}

export function createCustomer({ device, random }) {
  return device.runtime.outboxActions.createCustomer({
    name: `Customer ${random.getInteger(1, 9_999)}`,
  });
}

export async function payExpense(step) {
  const { device, random, confirmed } = step;
  const movement = await device.runtime.outboxActions.addCashMovement({
    shiftId: (await ensureOpenShift(step)).id,
    direction: 'out',
    category: 'expense',
    amount: random.getInteger(1_000, 30_000),
    note: 'Supplies',
  });
  confirmed.expenses.push({ ...movement, cashierId: getCashierId(device) });
}

export async function closeShift({ device, random }) {
  const shift = findDeviceShift(device);
  const countedCash = random.getInteger(0, 2_000) * 1_000;
  if (shift) await device.runtime.outboxActions.closeShift({ shiftId: shift.id, countedCash });
}

export async function signOutAndIn({ device, server }) {
  await device.runtime.sessionActions.signOut();
  await server.start();
  await device.signIn();
}
