/** Wages that were entered as drawer expenses, and one day's wages that two devices paid. */
import { randomUUID } from 'node:crypto';

import { addService, openShift, recordSale, registerBusiness } from '../../support/shop';
import { openRoute, signInToNewShop, tapFirstRow, tapLabel } from '../steps';

async function arrangeShop() {
  const business = await registerBusiness();
  const { admin, branch } = business;
  const barber = await admin.api.post('/staff', { name: 'Dimas', branchIds: [branch.id] });
  await admin.api.patch(`/staff/${barber.id}/pay-settings`, { isPaidDaily: true });
  const haircut = await addService(business, { name: 'Haircut', price: 50_000, commissionPct: 40 });
  const shop = { ...business, cashier: admin, barber, haircut };
  const shift = await openShift(shop);
  await recordSale(shop, { shift });

  const payout = { category: 'wage_payout', amount: 20_000, staffId: barber.id };
  const cashOuts = [
    payout,
    payout,
    { category: 'expense', amount: 150_000, note: 'Gaji Dimas' },
    { category: 'expense', amount: 85_000, note: 'Upah tukang listrik' },
    { category: 'refund', amount: 25_000 },
  ];
  for (const cashOut of cashOuts) {
    const movement = { id: randomUUID(), direction: 'out', ...cashOut };
    await admin.api.post(`/shifts/${shift.id}/cash-movements`, movement);
  }
  return shop;
}

export const DOUBLED_WAGES_SCENARIO = [
  {
    route: 'Reports',
    state: 'overpayment',
    steps: [signInToNewShop(arrangeShop), openRoute('Reports')],
  },
  {
    route: 'Activity',
    state: 'overpayment',
    steps: [openRoute('Activity'), tapFirstRow(/Rp20\.000/)],
  },
  { route: 'Expenses', state: 'refund' },
  {
    route: 'Reports',
    state: 'wage-warning',
    steps: [openRoute('Reports'), tapLabel('reports:views.profit')],
  },
  { route: 'Reports', state: 'suspected-wages', steps: [tapLabel('profit:suspectedWages.action')] },
];
