import { addHours } from 'date-fns/addHours';

import {
  addDaysToDate,
  DEFAULT_TIME_ZONE,
  formatTime,
  getBusinessDate,
  WEEKDAYS,
} from '../../../src/domain/dates';
import { addService, createShop } from '../../support/shop';
import {
  fillInput,
  openRoute,
  scrollToEnd,
  setNetwork,
  signInToDemo,
  signInToNewShop,
  tapButton,
  tapFirstRow,
  tapLabel,
  tapText,
  waitForTabs,
} from '../steps';

function tapRadio(name) {
  return ({ page }) => page.getByRole('radio', { name }).filter({ visible: true }).first().tap();
}

const showBookings = (app) => tapRadio(app.t('bookings:views.bookings'))(app);

function tapTomorrow(app) {
  const tomorrow = addDaysToDate(getBusinessDate(new Date(), DEFAULT_TIME_ZONE), 1);
  return tapRadio(new RegExp(`, ${Number(tomorrow.slice(-2))} `))(app);
}

/** Only reads the demo shop. */
export const BOOKINGS_SCENARIO = [
  {
    route: 'Queue',
    state: 'day',
    steps: [signInToDemo('cashier'), waitForTabs(), openRoute('Queue'), showBookings, tapTomorrow],
  },
  { route: 'BookingForm', state: 'customer', steps: [tapButton('bookings:actions.book')] },
  {
    route: 'BookingForm',
    state: 'regular',
    steps: [
      fillInput('customers:search', 'Budi'),
      tapText('Budi Santoso'),
      tapRadio(/^\d\d:\d\d$/),
    ],
  },
  {
    route: 'BookingForm',
    state: 'name-and-phone',
    steps: [tapText('Budi Santoso'), tapLabel('bookings:form.guest')],
  },
];

/** Creates a shop that is open now, whatever the time, with bookings in its next free times. */
async function arrangeOpenShop() {
  const shop = await createShop();
  const { admin, branch, barber, secondBarber, haircut } = shop;
  const fade = await addService(shop, { name: 'Skin fade', price: 65_000, durationMin: 45 });
  const openedAt = addHours(new Date(), -2);
  const formatHour = (instant) => `${formatTime(instant, branch.timeZone).slice(0, 2)}:00`;
  const hours = { opensAt: formatHour(openedAt), closesAt: formatHour(addHours(openedAt, 10)) };
  const openingHours = WEEKDAYS.map((weekday) => ({ weekday, ...hours }));
  await admin.api.patch(`/branches/${branch.id}`, { openingHours });
  await admin.api.post('/queue', { branchId: branch.id, name: 'Gilang', serviceIds: [haircut.id] });

  for (const [name, barberId, serviceId, slotIndex] of [
    ['Fajar Nugroho', barber.id, fade.id, 0],
    ['Rudi Hartono', barber.id, haircut.id, 3],
    ['Yoga', secondBarber.id, haircut.id, 5],
  ]) {
    const date = getBusinessDate(openedAt, branch.timeZone);
    const params = { branch: branch.id, date, serviceId, barberId };
    const { items } = await admin.api.get('/bookings/slots', { params });
    const customer = await admin.api.post('/customers', { name, phone: `08120000000${slotIndex}` });
    const values = { name, barberId, customerId: customer.id, serviceIds: [serviceId] };
    await admin.api.post('/bookings', { ...values, ...items[slotIndex], branchId: branch.id });
  }
  return shop;
}

export const BOOKING_CHANGES_SCENARIO = [
  { route: 'Queue', state: 'now', steps: [signInToNewShop(arrangeOpenShop), openRoute('Queue')] },
  { route: 'BookingDetail', steps: [tapText('Fajar Nugroho')] },
  { route: 'BookingDetail', state: 'offline', steps: [setNetwork({ isOffline: true })] },
  {
    route: 'Queue',
    state: 'arrived-offline',
    steps: [tapButton('bookings:actions.arrivedLabel', { name: 'Fajar Nugroho' })],
  },
  {
    route: 'Queue',
    state: 'today',
    steps: [setNetwork({ isOffline: false }), showBookings],
  },
  {
    route: 'BookingForm',
    state: 'edit',
    steps: [tapFirstRow(/^Rudi Hartono/), tapButton('common:edit')],
  },
  {
    route: 'CustomerDetail',
    state: 'bookings',
    steps: [tapButton('common:back'), tapText('Rudi Hartono')],
  },
  { route: 'BookingSettings' },
  { route: 'StaffSchedule', state: 'empty', steps: [tapFirstRow(/Dimas/)] },
  { route: 'StaffSchedule', state: 'add-time-off', steps: [tapButton('common:add')] },
  { route: 'AffectedBookings', state: 'empty' },
  {
    route: 'AffectedBookings',
    steps: [
      openRoute('Staff'),
      tapFirstRow(/Dimas/),
      scrollToEnd(),
      tapButton('staff:deactivate.button'),
      ({ page }) => page.getByRole('alertdialog').waitFor(),
      tapButton('staff:deactivate.button'),
    ],
  },
  {
    route: 'OpeningHours',
    steps: [
      openRoute('OpeningHours'),
      (app) => tapFirstRow(new RegExp(`^${app.t('bookings:hours.addBreak')}`))(app),
    ],
  },
];
