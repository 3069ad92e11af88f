import { randomUUID } from 'node:crypto';

import { addService, createShop, openShift, recordSale } from '../../support/shop';
import {
  fillInput,
  openRoute,
  scrollToEnd,
  signInToNewShop,
  tapButton,
  tapFirstRow,
  tapLabel,
  tapText,
} from '../steps';

async function payBarber({ admin, barber }, date) {
  const period = { periodFrom: date, periodTo: date };
  const draft = await admin.api.post('/payslips', { staffId: barber.id, ...period });
  await admin.api.post(`/payslips/${draft.id}/pay`, { expectedNetPay: draft.breakdown.netPay });
  return admin.api.post('/payslips', { staffId: barber.id, ...period });
}

/** Arranges a paid-out sale in a closed shift, and an open shift with an advance. */
async function arrangeShop() {
  const shop = await createShop();
  const { admin, cashier, barber, haircut } = shop;
  const product = { type: 'product', durationMin: 0, commissionPct: 10, trackStock: true };
  const pomade = await addService(shop, { ...product, name: 'Pomade', price: 85_000 });
  const customer = await admin.api.post('/customers', { name: 'Budi Santoso' });
  const closedShift = await openShift(shop);
  const sale = await recordSale(shop, {
    shift: closedShift,
    lines: [
      { serviceId: haircut.id, unitPrice: 50_000, qty: 1, barberId: barber.id },
      { serviceId: pomade.id, unitPrice: 85_000, qty: 2, barberId: barber.id },
    ],
    customerId: customer.id,
    total: 220_000,
    tipAmount: 10_000,
    tipBarberId: barber.id,
    amountPaid: 230_000,
  });
  await cashier.api.post('/shifts/close', { shiftId: closedShift.id, countedCash: 330_000 });
  const draft = await payBarber(shop, sale.businessDate);
  const shift = await openShift(shop, 400_000);
  await cashier.api.post(`/shifts/${shift.id}/cash-movements`, {
    id: randomUUID(),
    direction: 'out',
    category: 'salary_advance',
    staffId: barber.id,
    amount: 50_000,
  });
  const paramsByRoute = {
    TransactionDetail: { transactionId: sale.id },
    ShiftSummary: { shiftId: shift.id },
    PayslipDetail: { payslipId: draft.id },
    MyPay: { staffId: barber.id },
  };
  return { ...shop, paramsByRoute };
}

const openRecord = (route) => (app) => openRoute(route, app.shop.paramsByRoute[route])(app);

function chooseAction(name) {
  return [
    openRecord('TransactionDetail'),
    tapButton('corrections:title'),
    tapLabel(`corrections:actions.${name}.title`),
  ];
}

export const CORRECTIONS_SCENARIO = [
  { route: 'Reports', steps: [signInToNewShop(arrangeShop)] },
  {
    route: 'TransactionDetail',
    state: 'actions',
    steps: [openRecord('TransactionDetail'), tapButton('corrections:title')],
  },
  {
    route: 'SaleCorrection',
    state: 'payment',
    steps: [...chooseAction('payment'), tapText('QRIS')],
  },
  {
    route: 'SaleCorrection',
    state: 'barber',
    steps: [
      fillInput('reason', 'Paid by QRIS'),
      tapButton('save'),
      tapButton('corrections:title'),
      tapLabel('corrections:actions.barber.title'),
      tapFirstRow(/Haircut/),
      tapText('Rizky'),
      fillInput('reason', 'Wrong tap'),
    ],
  },
  { route: 'TransactionDetail', state: 'corrected', steps: [tapButton('save')] },
  { route: 'SaleCorrection', state: 'customer', steps: chooseAction('customer') },
  {
    route: 'RefundForm',
    steps: [...chooseAction('refund'), tapButton('quantity.increment', { name: 'Pomade' })],
  },
  {
    route: 'RefundReceipt',
    steps: [
      fillInput('reason', 'Unopened'),
      tapButton('corrections:refund.submit', { amount: 'Rp85.000' }),
    ],
  },
  { route: 'RefundReceipt', state: 'void', steps: [tapButton('corrections:refundVoid.action')] },
  { route: 'TransactionDetail', state: 'refunded', steps: [openRecord('TransactionDetail')] },
  { route: 'Reports' },
  { route: 'PayslipDetail', steps: [openRecord('PayslipDetail')] },
  { route: 'MyPay', steps: [openRecord('MyPay')] },
  { route: 'ShiftSummary', steps: [openRecord('ShiftSummary')] },
  { route: 'ShiftSummary', state: 'end', steps: [scrollToEnd()] },
  {
    route: 'ShiftSummary',
    state: 'movement',
    steps: [tapLabel('shifts:categories.salary_advance')],
  },
  {
    route: 'VoidSale',
    steps: [
      ...chooseAction('void'),
      tapLabel('corrections:void.received.yes.title'),
      tapLabel('corrections:void.handBack.cash', { name: 'Sari' }),
    ],
  },
  {
    route: 'TransactionDetail',
    state: 'voided',
    steps: [fillInput('reason', 'Complaint'), tapButton('corrections:actions.void.title')],
  },
  {
    route: 'TransactionDetail',
    state: 'sell-again',
    steps: [tapButton('transactions:sellAgain.action')],
  },
];
