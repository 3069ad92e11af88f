/** These scenarios set their own window size, so every variant has tablet captures. */
import { expect } from '@playwright/test';

import { getButton } from '../../support/app';
import { createShop, openShift } from '../../support/shop';
import {
  fillInput,
  openRoute,
  resizeWindow,
  signInAsDemoAdmin,
  signInToNewShop,
  tapButton,
  tapFirstRow,
  tapLabel,
  tapText,
} from '../steps';

async function arrangeThreeTickets() {
  const shop = await createShop();
  const { admin, barber, secondBarber, branch, haircut } = shop;
  await openShift({ ...shop, cashier: admin });
  await admin.api.patch(`/staff/${admin.id}`, { performsServices: true });
  const barberIdsByName = { 'Budi Santoso': barber.id, Andi: secondBarber.id, Yoga: admin.id };
  for (const [name, barberId] of Object.entries(barberIdsByName)) {
    const ticket = { branchId: branch.id, name, barberId, serviceIds: [haircut.id] };
    await admin.api.post('/queue', { ...ticket, startsNow: true });
  }
  return shop;
}

const addToBill = (name) => [tapText(name), tapLabel('pos:held.sameBill')];

const expectDiscountsInViewport = ({ page, t }) =>
  expect(getButton(page, t('pos:points.shortTitle'))).toBeInViewport({ ratio: 1 });

export const TABLET_CART_SCENARIO = [
  {
    route: 'Pos',
    state: 'three-tickets',
    steps: [
      resizeWindow(1180, 820),
      signInToNewShop(arrangeThreeTickets),
      tapText('Budi Santoso'),
      ...addToBill('Andi'),
      ...addToBill('Yoga'),
      tapLabel('pos:discount.title'),
      fillInput('pos:discount.amountLabel', '10000'),
      tapButton('apply'),
      expectDiscountsInViewport,
    ],
  },
  { route: 'Pos', state: '1024', steps: [resizeWindow(1024, 724), expectDiscountsInViewport] },
  { route: 'Pos', state: '600', steps: [resizeWindow(600, 960), expectDiscountsInViewport] },
];

export const TABLET_LAYOUT_SCENARIO = [
  { route: 'Reports', state: '744', steps: [resizeWindow(744, 1133), signInAsDemoAdmin()] },
  { route: 'Reports', state: 'sales-744', steps: [tapLabel('reports:views.sales')] },
  { route: 'Reports', state: 'profit-744', steps: [tapLabel('reports:views.profit')] },
  { route: 'Settings', state: '744' },
  { route: 'Queue', state: '744' },
  { route: 'Transactions', state: '744', steps: [openRoute('Transactions'), tapFirstRow(/Rp\d/)] },
  { route: 'Transactions', state: '1366', steps: [resizeWindow(1366, 1024)] },
  {
    route: 'Customers',
    state: '1366',
    steps: [openRoute('Customers'), fillInput('customers:search', 'Budi'), tapText('Budi Santoso')],
  },
  { route: 'Customers', state: '744', steps: [resizeWindow(744, 1133)] },
  { route: 'Customers', state: '600', steps: [resizeWindow(600, 960)] },
];
