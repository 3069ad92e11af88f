/** A shift whose entries reached the server after an Admin closed it, and a sale at an old price. */
import { randomUUID } from 'node:crypto';

import { addService, openShift, recordSale, registerBusiness } from '../../support/shop';
import {
  changeResponses,
  signInToNewShop,
  syncNow,
  tapButton,
  tapFirstRow,
  tapLabel,
  waitForLabel,
} from '../steps';

/** Other scenarios share the database, so the lost records are only added to this page's pulls. */
async function reportLostRecords(app) {
  const [review] = await app.page.evaluate(() =>
    globalThis.klimisDev.runtime.localRecordsStore
      .getState()
      .reviews.filter(({ status }) => status === 'pending'),
  );
  const line = { serviceId: randomUUID(), barberId: randomUUID(), unitPrice: 50_000, qty: 1 };
  const lostReview = {
    ...review,
    payload: { ...review.payload, lines: [line] },
    cause: {
      en: 'An item in this sale is not in the service list.',
      id: 'Ada item yang tidak ada di daftar layanan.',
    },
    lostNames: { [line.serviceId]: 'Hair spa', [line.barberId]: 'Yoga' },
    commissionAmounts: [20_000],
  };
  await changeResponses('/sync', () => ({ reviews: [lostReview] }))(app);
}

function uploadReview({ admin, branch }, entryType, payload) {
  const id = randomUUID();
  return admin.api.post('/reviews', {
    clientId: id,
    entryType,
    staffId: admin.id,
    branchId: branch.id,
    payload: { id, clientId: id, ...payload },
  });
}

async function uploadLateEntries(shop, { shift, ticket }) {
  const shiftId = shift.id;
  const lines = [
    { serviceId: shop.haircut.id, unitPrice: 50_000, qty: 1, barberId: shop.barber.id },
  ];
  const sale = { shiftId, lines, total: 50_000, method: 'cash', amountPaid: 50_000 };
  await uploadReview(shop, 'sale', sale);
  await uploadReview(shop, 'sale', { ...sale, queueTicketIds: [ticket.id] });
  await uploadReview(shop, 'cash_movement', {
    shiftId,
    direction: 'out',
    category: 'expense',
    amount: 15_000,
  });
  await uploadReview(shop, 'close_shift', { shiftId, countedCash: 185_000 });
  await uploadReview(shop, 'create_customer', { name: 'Fajar', phone: '12' });
}

async function arrangeShop() {
  const business = await registerBusiness();
  const { admin, branch } = business;
  const barber = await admin.api.post('/staff', { name: 'Dimas', branchIds: [branch.id] });
  const haircut = await addService(business, { name: 'Haircut', price: 50_000 });
  const shop = { ...business, cashier: admin, barber, haircut };
  const shift = await openShift(shop);
  const ticket = await admin.api.post('/queue', { branchId: branch.id, name: 'Budi' });
  await recordSale(shop, { shift, queueTicketIds: [ticket.id] });
  await admin.api.patch(`/services/${haircut.id}`, { price: 60_000 });
  await recordSale(shop, { shift });
  await admin.api.post('/shifts/close', { shiftId: shift.id, countedCash: 200_000 });
  await uploadLateEntries(shop, { shift, ticket });
  return shop;
}

export const REVIEW_SCENARIO = [
  { route: 'Reports', steps: [signInToNewShop(arrangeShop)] },
  { route: 'Transactions', state: 'old-price' },
  {
    route: 'TransactionDetail',
    state: 'old-price',
    steps: [tapFirstRow(/Rp\d/)],
    tablet: { route: 'Transactions' },
  },
  { route: 'Reviews' },
  { route: 'Reviews', state: 'record-all', steps: [tapButton('sync:recordAll.action')] },
  {
    route: 'Reviews',
    state: 'partly-recorded',
    steps: [tapButton('sync:recordAll.action'), waitForLabel('sync:recordAll.failed')],
  },
  { route: 'Reviews', state: 'resolved', steps: [tapLabel('sync:reviews.filters.resolved')] },
  {
    route: 'ReviewDetail',
    state: 'paid-ticket',
    steps: [tapLabel('sync:reviews.filters.pending'), tapFirstRow(/Rp\d/)],
  },
  { route: 'ReviewDetail', state: 'record', steps: [tapButton('sync:detail.record')] },
  {
    route: 'ReviewDetail',
    state: 'lost-records',
    steps: [
      tapButton('cancel'),
      reportLostRecords,
      syncNow(),
      waitForLabel('sync:detail.lostMessage'),
    ],
  },
];
