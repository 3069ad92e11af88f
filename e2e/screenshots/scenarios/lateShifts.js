/** Shifts whose entries reached the server late: adjusted, recounted and never counted. */
import { randomUUID } from 'node:crypto';

import { subHours } from 'date-fns/subHours';

import { addService, createShop, recordSale } from '../../support/shop';
import {
  openRoute,
  scrollToEnd,
  signInToNewShop,
  tapButton,
  tapFirstRow,
  tapLabel,
} from '../steps';

const getPastTime = (hourCount) => subHours(new Date(), hourCount).toISOString();

function openPastShift({ cashier, branch }, values) {
  const opening = { id: randomUUID(), branchId: branch.id, openingCash: 100_000, ...values };
  return cashier.api.post('/shifts/open', opening);
}

function uploadEntry({ cashier, branch }, entryType, payload) {
  const clientId = randomUUID();
  return cashier.api.post('/reviews', {
    clientId,
    entryType,
    staffId: cashier.id,
    branchId: branch.id,
    payload: { id: clientId, clientId, ...payload },
    errorCode: 'shift_closed',
    errorMessage: 'This shift is already closed.',
  });
}

async function recordEntry(shop, entryType, payload) {
  const review = await uploadEntry(shop, entryType, payload);
  await shop.admin.api.post(`/reviews/${review.id}/record`);
}

function buildSale({ barber }, service, values) {
  const lines = [{ serviceId: service.id, unitPrice: service.price, qty: 1, barberId: barber.id }];
  const amountPaid = service.price + (values.tipAmount ?? 0);
  return { lines, total: service.price, method: 'cash', amountPaid, ...values };
}

async function addAdjustedShift(shop) {
  const colour = await addService(shop, { name: 'Hair colour', price: 80_000 });
  const shift = await openPastShift(shop, { openedAt: getPastTime(11) });
  const entry = { shiftId: shift.id, createdAt: getPastTime(8) };
  const tip = { tipAmount: 10_000, tipBarberId: shop.barber.id };
  const expense = { direction: 'out', category: 'expense', amount: 15_000, note: 'Water' };
  await recordSale(shop, { shift, createdAt: getPastTime(10) });
  await shop.admin.api.post('/shifts/close', {
    shiftId: shift.id,
    countedCash: 195_000,
    reason: 'Sari went home',
  });
  await recordEntry(shop, 'sale', buildSale(shop, shop.haircut, { ...entry, ...tip }));
  await recordEntry(shop, 'sale', buildSale(shop, colour, { ...entry, method: 'qris' }));
  await recordEntry(shop, 'cash_movement', { ...entry, ...expense });
}

async function addRecountedShift(shop) {
  const { id: shiftId } = await openPastShift(shop, { openedAt: getPastTime(38) });
  const buildCount = (countedCash, hourCount) => ({
    shiftId,
    countedCash,
    closedAt: getPastTime(hourCount),
  });
  const buildHaircutSale = (hourCount) =>
    buildSale(shop, shop.haircut, { shiftId, createdAt: getPastTime(hourCount) });
  await shop.cashier.api.post('/shifts/close', buildCount(100_000, 30));
  await recordEntry(shop, 'close_shift', buildCount(150_000, 29));
  await recordEntry(shop, 'sale', buildHaircutSale(28));
  await uploadEntry(shop, 'sale', buildHaircutSale(31));
}

async function arrangeShop() {
  const shop = await createShop();
  await openPastShift(shop, { openedAt: getPastTime(62), closedAt: getPastTime(54) });
  await addRecountedShift(shop);
  await addAdjustedShift(shop);
  return shop;
}

export const LATE_SHIFT_SCENARIO = [
  { route: 'Reports', steps: [signInToNewShop(arrangeShop)] },
  { route: 'ShiftHistory' },
  { route: 'ShiftSummary', state: 'adjusted', steps: [tapFirstRow(/Rp180.000/)] },
  { route: 'ShiftSummary', state: 'movement', steps: [tapFirstRow(/Water/)] },
  {
    route: 'ShiftSummary',
    state: 'recounted',
    steps: [openRoute('ShiftHistory'), tapFirstRow(/Rp0/)],
  },
  { route: 'ShiftSummary', state: 'recounted-end', steps: [scrollToEnd()] },
  {
    route: 'ShiftSummary',
    state: 'uncounted',
    steps: [openRoute('ShiftHistory'), tapLabel('shifts:statuses.uncounted')],
  },
  { route: 'CloseShift', state: 'uncounted', steps: [tapButton('shifts:close.enterCount')] },
];
