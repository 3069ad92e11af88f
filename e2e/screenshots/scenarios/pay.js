import { addDaysToDate, getMonthEnd } from '../../../src/domain/dates';
import { addMember, createShop, openShift, recordSale } from '../../support/shop';
import {
  fillInput,
  openRoute,
  scrollToEnd,
  setNetwork,
  signInToNewShop,
  tapButton,
  tapFirstRow,
  tapLabel,
  waitForLabel,
} from '../steps';

const POSITION = { lat: -6.2607, lng: 106.8137 };
const RATES = { monthlyBasePay: 2_000_000, dailyAllowance: 0, dailyMinimum: 80_000 };

function recordHaircuts(shop, { shift, barber, qty, tipAmount = 0 }) {
  const total = qty * shop.haircut.price;
  const line = { serviceId: shop.haircut.id, unitPrice: shop.haircut.price, barberId: barber.id };
  const payment = { total, tipAmount, tipBarberId: barber.id, amountPaid: total + tipAmount };
  return recordSale(shop, { shift, lines: [{ ...line, qty }], ...payment });
}

/** Dimas is busy, Rizky has left below the minimum, and Bayu is still clocked in. */
async function arrangeWages(shop, shift) {
  const { admin, branch, barber: dimas, secondBarber: rizky } = shop;
  const bayu = await addMember(shop, { name: 'Bayu', role: 'barber' });
  const recordClock = (barber, action) =>
    barber.api.post('/attendance/clock', { action, branchId: branch.id, ...POSITION });
  await admin.api.patch(`/branches/${branch.id}`, POSITION);
  for (const barber of [dimas, rizky, bayu]) {
    await admin.api.put(`/staff/${barber.id}/pay-rates`, RATES);
    await admin.api.patch(`/staff/${barber.id}/pay-settings`, { isPaidDaily: true });
    await recordClock(barber, 'in');
  }
  await recordHaircuts(shop, { shift, barber: dimas, qty: 7, tipAmount: 10_000 });
  await recordHaircuts(shop, { shift, barber: rizky, qty: 2 });
  await recordHaircuts(shop, { shift, barber: bayu, qty: 1 });
  await recordClock(rizky, 'out');
}

/** Agus has a skipped period, a raise, an advance in instalments and a void after his payslip. */
async function arrangePayslips(shop, shift) {
  const { api } = shop.admin;
  const getDate = (offset) => addDaysToDate(shift.businessDate, offset);
  const createDraft = ({ id }, periodFrom, periodTo) =>
    api.post('/payslips', { staffId: id, periodFrom, periodTo });
  const agus = await addMember(shop, { name: 'Agus', role: 'barber' });
  await api.put(`/staff/${agus.id}/pay-rates`, RATES);
  const sale = await recordHaircuts(shop, { shift, barber: agus, qty: 1, tipAmount: 5_000 });
  for (const offsets of [
    [-20, -7],
    [-3, 0],
  ]) {
    const { id, breakdown } = await createDraft(agus, ...offsets.map(getDate));
    await api.post(`/payslips/${id}/pay`, { expectedNetPay: breakdown.netPay });
  }
  await api.post(`/transactions/${sale.id}/void`, { reason: 'Charged twice' });
  await api.patch(`/staff/${agus.id}/pay-rates`, { monthlyBasePay: 3_000_000 });
  await api.post(`/staff/${agus.id}/advances`, {
    amount: 2_000_000,
    instalment: 500_000,
    note: 'Motor',
  });
  return {
    staffId: agus.id,
    draft: await createDraft(agus, getDate(1), getMonthEnd(getDate(1))),
    firstDraft: await createDraft(shop.barber, getDate(1), getDate(1)),
  };
}

async function arrangeShop() {
  const members = await createShop();
  const shop = { ...members, cashier: members.admin };
  const shift = await openShift(shop, 400_000);
  await arrangeWages(shop, shift);
  return { ...shop, ...(await arrangePayslips(shop, shift)) };
}

const openPay = (app) => openRoute('MyPay', { staffId: app.shop.staffId })(app);
const openDraft = (name) => (app) =>
  openRoute('PayslipDetail', { payslipId: app.shop[name].id })(app);

export const PAY_SCENARIO = [
  { route: 'Pos', steps: [signInToNewShop(arrangeShop)] },
  { route: 'MyPay', steps: [openPay] },
  { route: 'MyPay', state: 'voided-sale', steps: [tapFirstRow(/B1-/)] },
  {
    route: 'MyPay',
    state: 'advance',
    steps: [
      openPay,
      tapButton('payroll:advance.add'),
      fillInput('payroll:adjustment.amount', '750000'),
    ],
  },
  { route: 'MyPay', state: 'rates', steps: [openPay, tapLabel('edit')] },
  { route: 'MyPay', state: 'rate-history', steps: [openPay, tapLabel('payroll:rates.history')] },
  { route: 'MyPay', state: 'settings', steps: [openPay, tapLabel('payroll:settings.title')] },
  { route: 'MyPay', state: 'advance-detail', steps: [openPay, tapFirstRow(/Motor/)] },
  { route: 'PayslipDetail', state: 'first', steps: [openDraft('firstDraft')] },
  { route: 'PayslipDetail', state: 'instalment', steps: [openDraft('draft')] },
  { route: 'PayslipDetail', state: 'end', steps: [scrollToEnd()] },
  { route: 'PayslipDetail', state: 'payment', steps: [tapButton('payroll:payment.button')] },
  { route: 'Payslips' },
  { route: 'TeamPayslipsForm', steps: [tapButton('payroll:team.button')] },
  {
    route: 'TeamPayslipsForm',
    state: 'other-drafts',
    steps: [tapButton('payroll:team.submit'), waitForLabel('payroll:team.otherDrafts')],
  },
  { route: 'PayBarbers', steps: [openRoute('Shift'), tapButton('shifts:close.title')] },
  { route: 'PayBarbers', state: 'amounts', steps: [tapLabel('edit')] },
  {
    route: 'CloseShift',
    steps: [tapButton('close'), setNetwork({ isOffline: true }), tapFirstRow(/^\w+ Rp250/)],
  },
  { route: 'PayBarbers', state: 'paid-offline', steps: [tapButton('back')] },
];
