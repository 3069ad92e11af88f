import { getButton } from '../../support/app';
import { publishBranch } from '../../support/pages';
import { addService, createShop, openShift } from '../../support/shop';
import {
  openRoute,
  scrollToEnd,
  setNetwork,
  signInToNewShop,
  signInWith,
  tapButton,
  tapFirstRow,
  tapLabel,
} from '../steps';

/** Hours around the present, so that the branch is open whenever the captures are taken. */
function buildCurrentHours() {
  const formatHour = (offsetHours) =>
    `${String((new Date().getUTCHours() + 7 + offsetHours) % 24).padStart(2, '0')}:00`;
  return { opensAt: formatHour(-6), closesAt: formatHour(4) };
}

async function arrangeShop() {
  const shop = await createShop();
  const { admin, branch, barber, secondBarber, haircut } = shop;
  const fade = await addService(shop, { name: 'Skin fade', price: 65_000, durationMin: 45 });
  await addService(shop, { name: 'Hair colour', price: 120_000, isOpenPrice: true });
  const agus = await admin.api.post('/staff', { name: 'Agus', branchIds: [branch.id] });
  const budi = await admin.api.post('/customers', {
    name: 'Budi Santoso',
    notes: 'Low fade, guard 2',
  });
  const addTicket = (values) =>
    admin.api.post('/queue', { branchId: branch.id, serviceIds: [haircut.id], ...values });

  await addTicket({ name: budi.name, customerId: budi.id, barberId: barber.id, startsNow: true });
  await addTicket({ name: 'Andi', barberId: secondBarber.id, startsNow: true });
  const calledTicket = await addTicket({ name: 'Wahyu', barberId: agus.id });
  await admin.api.patch(`/queue/${calledTicket.id}`, { status: 'called' });
  await addTicket({});
  const waitingTicket = await addTicket({
    name: 'Hendra',
    barberId: secondBarber.id,
    serviceIds: [fade.id],
  });
  await admin.api.patch('/business', { sharesNotesWithBarbers: true });
  await openShift({ cashier: admin, branch });
  const url = await publishBranch(shop, { ...buildCurrentHours(), address: 'Jl. Kemang Raya 12' });
  return { ...shop, url, addTicket, calledTicket, waitingTicket };
}

function signInAs(role) {
  return async (app) => {
    await app.page.evaluate(() => globalThis.klimisDev.runtime.sessionActions.signOut());
    await signInWith(app.shop[role])(app);
  };
}

const openPage =
  (getPath) =>
  ({ page, shop }) =>
    page.goto(shop.url + getPath(shop));

function submitBooking(phone) {
  return async ({ page }) => {
    await page.getByRole('radio').nth(5).check();
    await page.locator('[name=name]').fill('Fajar Nugroho');
    await page.locator('[name=phone]').fill(phone);
    await page.locator('.booking button').tap();
  };
}

const capturePage = (state, ...steps) => ({ isPage: true, state, steps });

export const CUSTOMER_PAGES_SCENARIO = [
  { route: 'Pos', steps: [signInToNewShop(arrangeShop)] },
  { route: 'Queue' },
  {
    route: 'Queue',
    state: 'qr-code',
    steps: [tapFirstRow(/Hendra/), tapLabel('queue:actions.share')],
  },
  {
    route: 'QueueTicketForm',
    state: 'offline',
    steps: [
      openRoute('QueueTicketForm'),
      setNetwork({ isOffline: true }),
      ({ page }) => page.getByRole('radio', { name: 'Agus' }).tap(),
    ],
  },
  {
    route: 'Queue',
    state: 'renumbered',
    steps: [
      tapButton('queue:form.submit'),
      ({ shop }) => shop.addTicket({ name: 'Gilang' }),
      setNetwork({ isOffline: false }),
      ({ page }) => getButton(page, /Gilang/).waitFor(),
    ],
  },
  { route: 'CustomerPage', steps: [tapFirstRow(/ 6 \(/), openRoute('CustomerPage')] },
  { route: 'CustomerPage', state: 'end', steps: [scrollToEnd()] },
  { route: 'Queue', state: 'haircut-note', steps: [signInAs('barber'), tapFirstRow(/Budi/)] },
  { route: 'Queue', state: 'note-form', steps: [tapButton('queue:note.edit')] },
  capturePage(
    'shop',
    openPage(() => ''),
  ),
  capturePage('booking-form', ({ page }) => page.getByRole('link', { name: /Skin fade/ }).tap()),
  capturePage('invalid-phone', submitBooking('0812')),
  capturePage('booking', submitBooking('0812-3456-7890')),
  capturePage(
    'ticket',
    openPage((shop) => `/ticket/${shop.waitingTicket.publicToken}`),
  ),
  capturePage(
    'ticket-called',
    openPage((shop) => `/ticket/${shop.calledTicket.publicToken}`),
  ),
  capturePage(
    'ticket-unsent',
    openPage((shop) => `/ticket/${shop.branch.id}`),
  ),
  capturePage(
    'not-found',
    openPage(() => '-closed'),
  ),
  capturePage(
    'display',
    ({ page }) => page.setViewportSize({ width: 1280, height: 720 }),
    openPage(() => '/display'),
  ),
];
