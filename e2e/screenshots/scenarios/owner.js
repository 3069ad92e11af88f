/** Today and Activity in the demo shop, and then the questions that a cashier gets in a new one. */
import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';

import { createShop, openShift, recordSale } from '../../support/shop';
import {
  fillInput,
  openRoute,
  scrollToEnd,
  signInAsDemoAdmin,
  signInToNewShop,
  syncNow,
  tapButton,
  tapFirstRow,
  tapLabel,
  tapText,
} from '../steps';

async function arrangeShop() {
  const shop = await createShop();
  const sellingShop = { ...shop, cashier: shop.admin };
  await recordSale(sellingShop, { shift: await openShift(sellingShop, 200_000) });
  await shop.admin.api.post('/queue', {
    id: randomUUID(),
    branchId: shop.branch.id,
    name: 'Yoga',
    barberId: shop.barber.id,
    startsNow: true,
  });
  return shop;
}

async function addAbsentCustomers({ shop }) {
  const { api } = shop.cashier;
  const createdAt = subDays(new Date(), 45);
  const opening = { id: randomUUID(), branchId: shop.branch.id, openingCash: 0 };
  const shift = await api.post('/shifts/open', { ...opening, openedAt: createdAt });
  const [andi, budi] = await Promise.all(
    ['Andi Wijaya', 'Budi Santoso'].map((name) => api.post('/customers', { name })),
  );
  for (const customer of [andi, budi, budi]) {
    await recordSale(shop, { shift, createdAt, customerId: customer.id });
  }
  await api.post(`/customers/${andi.id}/messages`);
}

export const OWNER_SCENARIO = [
  { route: 'Reports', state: 'today', steps: [signInAsDemoAdmin()] },
  { route: 'Reports', state: 'today-end', steps: [scrollToEnd()] },
  { route: 'Reports', state: 'branch', steps: [tapText('Denpasar')] },
  { route: 'Activity', state: 'flags', steps: [tapButton('close'), tapButton('activity:seeAll')] },
  { route: 'Activity', state: 'ticket', steps: [tapLabel('activity:types.ticket_without_sale')] },
  {
    route: 'Activity',
    state: 'dismiss-all',
    steps: [tapButton('close'), tapButton('activity:dismissAll.action')],
    tablet: { steps: [tapButton('activity:dismissAll.action')] },
  },
  { route: 'Activity' },
  { route: 'Activity', state: 'price', steps: [tapLabel('activity:types.price_change')] },
  {
    route: 'Reports',
    state: 'sales',
    steps: [openRoute('Reports'), tapLabel('reports:views.sales')],
  },
  {
    route: 'Reports',
    state: 'customers',
    steps: [tapLabel('reports:customers.walkInCount')],
  },
  { route: 'FlagLimits' },
];

export const REASONS_SCENARIO = [
  {
    route: 'Cart',
    state: 'discount-reason',
    steps: [
      signInToNewShop(arrangeShop),
      tapFirstRow(/^Haircut, /),
      openRoute('Cart'),
      tapLabel('pos:discount.title'),
      fillInput('pos:discount.amountLabel', '40000'),
      tapLabel('activity:reasons.discount.complaint'),
    ],
  },
  {
    route: 'Queue',
    state: 'finish-reason',
    steps: [openRoute('Queue'), tapText('Yoga'), tapLabel('queue:actions.finish')],
  },
  { route: 'CashMovementForm', steps: [openRoute('CashMovementForm', { direction: 'out' })] },
  { route: 'Reports', state: 'no-flags' },
  { route: 'Activity', state: 'no-flags', steps: [openRoute('Activity', { flaggedOnly: true })] },
  {
    route: 'CloseShift',
    steps: [
      openRoute('Shift'),
      tapButton('shifts:close.title'),
      fillInput('shifts:drawer.countedCash', '250000'),
    ],
  },
  { route: 'ShiftSummary', steps: [tapButton('shifts:close.title')] },
  { route: 'Shift', state: 'prefilled' },
  {
    route: 'Customers',
    state: 'not-seen',
    steps: [
      addAbsentCustomers,
      syncNow(),
      openRoute('Customers'),
      tapLabel('customers:filters.absent', { dayCount: 30 }),
    ],
  },
  { route: 'Reports', state: 'late-entries' },
];
