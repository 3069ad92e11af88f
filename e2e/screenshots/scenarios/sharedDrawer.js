/** A branch with one drawer: held bills, sales per person, and attendance without a connection. */
import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';

import { addService, createShop, recordSale } from '../../support/shop';
import {
  openRoute,
  scrollToEnd,
  scrollToLabel,
  setNetwork,
  signInToNewShop,
  tapButton,
  tapFirstRow,
  tapLabel,
  waitForLabel,
} from '../steps';

const POSITION = { lat: -6.2607, lng: 106.8137 };

async function startTicket({ cashier, branch, barber }, name, services) {
  const ticket = await cashier.api.post('/queue', {
    id: randomUUID(),
    branchId: branch.id,
    name,
    barberId: barber.id,
    serviceIds: services.map((service) => service.id),
  });
  await cashier.api.patch(`/queue/${ticket.id}`, { status: 'called' });
  await cashier.api.patch(`/queue/${ticket.id}`, { status: 'in_service' });
}

async function arrangeShop() {
  const shop = await createShop();
  const branchId = shop.branch.id;
  await shop.admin.api.patch(`/branches/${branchId}`, { ...POSITION, sharedDrawer: true });
  const colour = await addService(shop, { name: 'Hair colour', price: 120_000 });
  const shave = await addService(shop, { name: 'Hot shave', price: 40_000 });
  const shift = await shop.cashier.api.post('/shifts/open', {
    id: randomUUID(),
    branchId,
    openingCash: 100_000,
  });
  for (const cashier of [shop.cashier, shop.cashier, shop.admin]) {
    await recordSale({ ...shop, cashier }, { shift });
  }
  await startTicket(shop, 'Pak Hendra', [colour, shave]);
  await startTicket(shop, 'Andi', [shop.haircut]);
  const createdAt = subMinutes(new Date(), 25).toISOString();
  await shop.barber.api.post('/attendance/clock', {
    action: 'in',
    branchId,
    ...POSITION,
    createdAt,
  });
  return shop;
}

const openBranchForm = (app) => openRoute('BranchForm', { branchId: app.shop.branch.id })(app);

function moveToBranch({ page }) {
  return page.evaluate(
    (position) => globalThis.klimisDev.adapters.location.setDistanceFrom(position, 10),
    POSITION,
  );
}

const sendFirstTicket = (app) =>
  tapFirstRow(new RegExp(`^${app.t('queue:actions.sendToPos')}`))(app);

export const SHARED_DRAWER_SCENARIO = [
  { route: 'Pos', steps: [signInToNewShop(arrangeShop)] },
  {
    route: 'Queue',
    state: 'bill-choice',
    steps: [openRoute('Queue'), sendFirstTicket, openRoute('Queue'), sendFirstTicket],
  },
  { route: 'Pos', state: 'held', steps: [tapLabel('pos:held.newBill')] },
  { route: 'Pos', state: 'held-list', steps: [tapButton('pos:held.count', { number: 1 })] },
  { route: 'Cart', state: 'hold' },
  {
    route: 'Shift',
    state: 'shared',
    steps: [openRoute('Shift'), waitForLabel('shifts:shared.salesTitle'), scrollToEnd()],
  },
  { route: 'CloseShift', state: 'held', steps: [tapButton('shifts:close.title')] },
  {
    route: 'BranchForm',
    state: 'drawer',
    steps: [openBranchForm, scrollToLabel('branches:drawer.label')],
  },
  { route: 'AttendanceLog', state: 'sent-late' },
  { route: 'AttendanceLog', state: 'sent-late-record', steps: [tapFirstRow(/^Dimas · /)] },
  {
    route: 'MyAttendance',
    state: 'offline',
    steps: [
      setNetwork({ isOffline: true }),
      moveToBranch,
      openRoute('MyAttendance'),
      tapButton('attendance:clockIn'),
      waitForLabel('attendance:clockedIn'),
    ],
  },
];
