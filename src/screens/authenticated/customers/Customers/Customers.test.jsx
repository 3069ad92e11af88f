import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { List } from '../../../../components';
import { buildCustomer, buildVoucher, createErrorResponse } from '../../../../test/builders';
import { fillFields, pressButton, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { CustomersScreen } from '.';

const getPastTime = (dayCount) => subDays(new Date(), dayCount).toISOString();
const BUDI = buildCustomer({
  phone: '+6281200000001',
  visitCount: 9,
  lastVisitAt: getPastTime(45),
});
const YOGA = buildCustomer({ name: 'Yoga', visitCount: 1, lastVisitAt: getPastTime(2) });
const FAJAR = buildCustomer({ name: 'Fajar', archived: true });

function renderCustomers({ role = 'cashier', ...records } = {}) {
  return renderScreen(CustomersScreen, {
    role,
    records: { customers: [BUDI, YOGA, FAJAR], ...records },
    stubs: { [`POST /customers/${BUDI.id}/messages`]: { ...BUDI, lastMessagedAt: getPastTime(0) } },
  });
}

async function openDraftForBudi() {
  await pressControl('radio', 'Not seen 30 days');
  await pressButton('Message Budi Santoso');
}

test('opens a customer', async () => {
  const { getCurrentRoute } = await renderCustomers();

  await pressButton(/0812-0000-0001 · 9 visits/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'CustomerDetail',
    params: { customerId: BUDI.id },
  });
});

test('searches by phone while offline', async () => {
  const { goOffline } = await renderCustomers();
  await goOffline();

  await fillFields({ 'Search by name or phone': '+62 812' });

  expect(screen.getByText('Budi Santoso')).toBeOnTheScreen();
  expect(screen.getByText('1 customer')).toBeOnTheScreen();
});

test('offers to add a name that has no results', async () => {
  const { getCurrentRoute } = await renderCustomers();

  await fillFields({ 'Search by name or phone': 'Zaki' });
  await pressButton('Add customer');

  expect(getCurrentRoute()).toMatchObject({ name: 'CustomerForm', params: { query: 'Zaki' } });
});

test('offers an Admin without customers the import', async () => {
  const { getCurrentRoute } = await renderCustomers({ role: 'admin', customers: [] });

  await pressButton('Import from a file');

  expect(getCurrentRoute().name).toBe('Import');
});

test('does not offer a cashier the import', async () => {
  await renderCustomers({ customers: [] });

  expect(screen.getByText('No customers yet')).toBeOnTheScreen();
  expect(screen.queryByText('Import from a file')).toBeNull();
});

test('lists archived customers under their own filter', async () => {
  await renderCustomers();

  await pressControl('radio', 'Archived');

  expect(screen.getByText('Fajar')).toBeOnTheScreen();
  expect(screen.queryByText('Yoga')).toBeNull();
});

test('says so when nobody has stayed away that long', async () => {
  await renderCustomers();

  await pressControl('radio', 'Not seen 60 days');

  expect(screen.getByText('No customer has stayed away for 60 days or more.')).toBeOnTheScreen();
});

test('opens a WhatsApp draft to a customer who stayed away', async () => {
  const { adapters } = await renderCustomers();
  await openDraftForBudi();

  await pressButton('Open in WhatsApp');

  expect(adapters.sharing.shares).toEqual([
    {
      type: 'whatsapp',
      phone: BUDI.phone,
      text: expect.stringContaining("Hi Budi Santoso, it's Pangkas Jaya."),
    },
  ]);
});

test("appends a voucher's terms to the edited draft", async () => {
  const { adapters } = await renderCustomers({ vouchers: [buildVoucher({ minSpend: 50_000 })] });
  await openDraftForBudi();

  await fillFields({ Message: 'Halo Pak Budi!' });
  await pressControl('radio', 'HEMAT10');
  await pressButton('Open in WhatsApp');

  expect(adapters.sharing.shares[0].text).toBe(
    'Halo Pak Budi!\n\nShow code HEMAT10 for 10% off when you spend Rp50.000 or more, until 31 Dec 2099.',
  );
});

test('does not offer an expired voucher', async () => {
  await renderCustomers({ vouchers: [buildVoucher({ validTo: '2020-12-31' })] });

  await openDraftForBudi();

  expect(screen.queryByText('HEMAT10')).toBeNull();
});

test("shows the server's cause when the message cannot be recorded", async () => {
  const { server } = await renderCustomers();
  const outage = createErrorResponse(503, 'database_unavailable', 'The server is busy.');
  server.stubRoute(`POST /customers/${BUDI.id}/messages`, outage);
  await openDraftForBudi();

  await pressButton('Open in WhatsApp');

  expect(await screen.findByText(/marked as messaged. The server is busy.$/)).toBeOnTheScreen();
});

test('tells the server whose draft was opened', async () => {
  const { server, sync } = await renderCustomers();
  await openDraftForBudi();

  await pressButton('Open in WhatsApp');
  await sync();

  expect(server.getRequests(`POST /customers/${BUDI.id}/messages`)).toHaveLength(1);
});

test.each([
  [3, 'Message Budi Santoso again'],
  [50, 'Message Budi Santoso'],
])('remembers only a message since the last visit (%i days ago)', async (dayCount, expected) => {
  await renderCustomers({ customers: [{ ...BUDI, lastMessagedAt: getPastTime(dayCount) }] });

  await pressControl('radio', 'Not seen 30 days');

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

test('lists the absent customers who spent the most first', async () => {
  const zaki = buildCustomer({ name: 'Zaki', totalSpent: 900_000, lastVisitAt: getPastTime(40) });
  await renderCustomers({ customers: [{ ...BUDI, totalSpent: 450_000 }, zaki] });

  await pressControl('radio', 'Not seen 30 days');

  // The list recycles its rows, so their order in the tree is not their order on the screen.
  const { data } = screen.UNSAFE_getByType(List).props;
  expect(data.map(({ name }) => name)).toEqual(['Zaki', 'Budi Santoso']);
});
