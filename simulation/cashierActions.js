// What a cashier does on `device`. `confirmedSales` collects what the app reported as saved.
import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { ApiError } from '../src/api/errors';
import { calculateRedeemablePoints } from '../src/domain/customers/points';
import { calculatePayment, DEFAULT_PAYMENT_INPUT } from '../src/domain/selling/payment';
import { calculateTotals } from '../src/domain/selling/pricing';
import { buildSale } from '../src/domain/selling/sale';
import { findOpenShift, listLocalShifts } from '../src/sync/localRecords';

const MAX_EXPENSE_AMOUNT = 30_000;

const getCart = ({ runtime }) => runtime.cartStore.getState().cart;

export function findDeviceShift(device) {
  const { localRecordsStore, sessionStore } = device.runtime;
  const shifts = listLocalShifts(localRecordsStore.getState().shifts);
  const branchId = sessionStore.getState().activeBranchId;
  return findOpenShift(shifts, { staffId: device.cashierId, branchId });
}

async function ensureOpenShift({ device, random }) {
  const shift = findDeviceShift(device);
  if (shift) return shift;
  const id = randomUUID();
  const float = random.getInteger(5_000, 9_000) * 100;
  const openingCash = device.drawer.openShift({ shiftId: id, float });
  return device.runtime.outboxActions.openShift({ id, openingCash });
}

function buildRandomCart({ device, random }, { barber, customer, tickets }) {
  const { business, services, vouchers } = device.runtime.recordsStore.getState();
  const usableVouchers = vouchers.filter((voucher) => voucher.usedCount < voucher.maxUses);
  const cart = {
    ...getCart(device),
    customerId: customer?.id ?? null,
    tickets,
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

export async function buildRandomSale(step, { tickets = [] } = {}) {
  const { device, random } = step;
  const shift = await ensureOpenShift(step);
  const { business, customers, services, staff } = device.runtime.localRecordsStore.getState();
  const barber = random.pickItem(
    staff.filter((member) => member.active && member.performsServices),
  );
  const customer = random.getBoolean(0.6) ? random.pickItem(customers) : null;
  const cart = buildRandomCart(step, { barber, customer, tickets });
  const { total } = calculateTotals(cart);
  const payment = calculatePayment(total, {
    ...DEFAULT_PAYMENT_INPUT,
    method: random.pickItem(['cash', 'cash', 'qris', 'transfer']),
    cashReceived: total + 20_000,
    isSplit: total > 10_000 && random.getBoolean(0.2),
    splitCashAmount: 10_000,
    tip: random.getBoolean(0.1) ? { amount: 5_000, barberId: barber.id } : null,
  });
  return buildSale({
    ...business,
    cart,
    payment,
    shiftId: shift.id,
    customer,
    services,
    staffList: staff,
  });
}

/** `cashAmount` is what the customer really pays in cash, by default as `payload` says. */
function takePayment({ device, confirmedSales }, { payload }, { cashAmount } = {}) {
  const { clientId, shiftId, method, total, tipAmount, splitCashAmount } = payload;
  const enteredAmount = method === 'cash' ? total + tipAmount : splitCashAmount;
  device.drawer.moveCash(cashAmount ?? enteredAmount, { id: clientId, shiftId });
  confirmedSales.push({ ...payload, cashierId: device.cashierId });
}

/** Returns whether the app saved `sale`. `options` go to `takePayment`. */
export async function saveSale(step, sale, options) {
  const { outboxActions, cartStore } = step.device.runtime;
  try {
    await outboxActions.recordSale(sale);
    takePayment(step, sale, options);
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    step.countEvent('rejectAtPayment');
    return false;
  } finally {
    await cartStore.getState().clearCart();
  }
}

export async function confirmSale(step) {
  await saveSale(step, await buildRandomSale(step));
}

/** After the restart, an empty cart tells the cashier that the sale was saved. */
export async function killAppDuringConfirm(step) {
  const { device, random } = step;
  const sale = await buildRandomSale(step);
  Promise.allSettled([device.runtime.outboxActions.recordSale(sale)]);
  for (let count = random.getInteger(0, 3); count > 0; count -= 1) await yieldToEventLoop();
  await device.restart();
  if (getCart(device).clientId !== sale.payload.clientId) takePayment(step, sale);
}

export function createCustomer({ device, random }) {
  return device.runtime.outboxActions.createCustomer({
    name: `Customer ${random.getInteger(1, 9_999)}`,
  });
}

export async function recordExpense(step) {
  return step.device.runtime.outboxActions.addCashMovement({
    shiftId: (await ensureOpenShift(step)).id,
    direction: 'out',
    category: 'expense',
    amount: step.random.getInteger(1_000, MAX_EXPENSE_AMOUNT),
    note: 'Supplies',
  });
}

export async function payExpense(step) {
  await ensureOpenShift(step);
  if (step.device.drawer.getCash() < MAX_EXPENSE_AMOUNT) return;
  const expense = await recordExpense(step);
  step.device.drawer.moveCash(-expense.amount, expense);
}

/** A real shortage, such as too much change. */
export function loseCash({ device: { drawer }, random }) {
  drawer.moveCash(-Math.min(random.getInteger(1, 50) * 1_000, drawer.getCash()));
}

export async function closeShift({ device }) {
  const shift = findDeviceShift(device);
  if (!shift) return;
  const close = { id: randomUUID(), shiftId: shift.id };
  const countedCash = device.drawer.countCash(close);
  await device.runtime.outboxActions.closeShift({ ...close, countedCash });
}

export async function signOutAndIn({ device, server }) {
  await device.runtime.sessionActions.signOut();
  await server.start();
  await device.signIn();
}
