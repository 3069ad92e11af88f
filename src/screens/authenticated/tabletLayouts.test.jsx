import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ADMIN, BRANCH, buildBranch, buildCustomer, CASHIER } from '../../test/builders';
import { SALE, submitWithReason } from '../../test/corrections';
import { convertToCounter, COUNTER_SHOP, unlockCounter } from '../../test/counter';
import { fillFields, pressButton, pressControl } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { buildActivityEvent } from '../../test/reports';

const LANDSCAPE = { width: 1180, height: 820 };
const SPLIT_SCREEN = { width: 600, height: 820 };
const BUDI = buildCustomer({ name: 'Budi Santoso', phone: '+6281200000001' });
const YOGA = buildCustomer({ name: 'Yoga' });

const buildPage = (items) => ({ items, nextCursor: null });
const queryDetailHeading = (customer) => screen.queryByRole('heading', { name: customer.name });

function resizeWindow(size) {
  return act(async () => Dimensions.set({ window: { scale: 2, fontScale: 1, ...size } }));
}

function renderTablet({ records, stubs, ...options }) {
  return renderApp({
    ...COUNTER_SHOP,
    windowSize: LANDSCAPE,
    records: { ...COUNTER_SHOP.records, customers: [BUDI, YOGA], ...records },
    stubs: {
      'GET /customers/:id/visits': buildPage([]),
      'GET /customers/:id/points-ledger': buildPage([]),
      ...stubs,
    },
    ...options,
  });
}

describe('POS', () => {
  test('locks a counter from its header', async () => {
    async function prepare(device) {
      await convertToCounter(device);
      await unlockCounter(device, CASHIER);
    }
    await renderTablet({ prepare });

    await pressButton('Lock counter');

    expect(screen.getByText('Who is at the counter?')).toBeVisible();
  });

  test('has no lock button on a personal tablet', async () => {
    await renderTablet({});

    await pressControl('tab', 'POS');

    expect(screen.queryByRole('button', { name: 'Lock counter' })).toBeNull();
  });
});

describe('Customers', () => {
  async function renderWithSelection(options = {}) {
    const device = await renderTablet(options);
    await pressControl('tab', 'Customers');
    await pressButton(/Budi Santoso/);
    return device;
  }

  test('asks for a choice while nobody is selected', async () => {
    await renderTablet({});

    await pressControl('tab', 'Customers');

    expect(screen.getByText('Choose a customer')).toBeOnTheScreen();
  });

  test('shows the tapped customer beside their marked row', async () => {
    await renderWithSelection();

    expect(queryDetailHeading(BUDI)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Budi Santoso/, selected: true })).toBeOnTheScreen();
  });

  test.each([
    ['a phone', { width: 390, height: 844 }],
    ['a split screen', SPLIT_SCREEN],
    ['a portrait tablet at large text', { width: 820, height: 1180, fontScale: 1.3 }],
  ])('opens the detail as a screen on %s', async (_description, windowSize) => {
    const { getCurrentRoute } = await renderWithSelection({ windowSize });

    expect(getCurrentRoute()).toMatchObject({
      name: 'CustomerDetail',
      params: { customerId: BUDI.id },
    });
  });

  test('starts a sale from the detail', async () => {
    const { getCurrentRoute, runtime } = await renderWithSelection();

    await pressButton('Start a sale');

    expect(getCurrentRoute().name).toBe('Pos');
    expect(runtime.cartStore.getState().cart.customerId).toBe(BUDI.id);
  });

  test('keeps the detail while a search hides its row', async () => {
    await renderWithSelection();

    await fillFields({ 'Search by name or phone': 'Yoga' });

    expect(queryDetailHeading(BUDI)).toBeOnTheScreen();
  });

  test('clears the selection when another device deletes the customer', async () => {
    const { server, sync } = await renderWithSelection();

    server.deleteRecord('customers', BUDI.id);
    await sync();

    expect(screen.getByText('Choose a customer')).toBeOnTheScreen();
  });

  test('selects the survivor when another device merges the customer', async () => {
    const { server, sync } = await renderWithSelection();

    server.deleteRecord('customers', BUDI.id);
    server.saveRecord('customers', { ...YOGA, mergedIds: [BUDI.id] });
    await sync();

    expect(queryDetailHeading(YOGA)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Yoga/, selected: true })).toBeOnTheScreen();
  });

  test('unmarks the row when the window narrows', async () => {
    await renderWithSelection();

    await resizeWindow(SPLIT_SCREEN);

    expect(screen.getByRole('button', { name: /Budi Santoso/ })).not.toBeSelected();
  });

  test('keeps a typed search when the window narrows', async () => {
    await renderWithSelection();
    await fillFields({ 'Search by name or phone': 'Bud' });

    await resizeWindow(SPLIT_SCREEN);

    expect(screen.getByDisplayValue('Bud')).toBeOnTheScreen();
    expect(queryDetailHeading(BUDI)).toBeNull();
  });

  test("keeps a message typed in the detail's sheet when the window narrows", async () => {
    await renderWithSelection();
    await pressButton('Message Budi Santoso');
    await fillFields({ Message: 'See you on Friday' });

    await resizeWindow(SPLIT_SCREEN);

    expect(screen.getByDisplayValue('See you on Friday')).toBeOnTheScreen();
  });

  test('clears the selection on a branch switch', async () => {
    const secondBranch = buildBranch({ name: 'Denpasar', code: 'B2' });
    const { runtime } = await renderWithSelection({
      records: { branches: [BRANCH, secondBranch] },
      prepare: (device) => device.runtime.sessionActions.selectBranch(BRANCH.id),
    });

    await act(() => runtime.sessionActions.selectBranch(secondBranch.id));
    await pressControl('tab', 'Customers');

    expect(screen.getByText('Choose a customer')).toBeOnTheScreen();
  });

  test("clears the selection for a counter's next operator", async () => {
    async function prepare(device) {
      await convertToCounter(device);
      await unlockCounter(device, CASHIER);
    }
    const device = await renderWithSelection({ prepare });

    await act(async () => device.runtime.counterActions.lockCounter());
    await act(() => unlockCounter(device, ADMIN));
    await pressControl('tab', 'Customers');

    expect(screen.getByText('Choose a customer')).toBeOnTheScreen();
  });
});

describe('Transactions', () => {
  async function renderWithSelection() {
    const voidedSale = {
      ...SALE,
      status: 'void',
      voidReason: 'Mistake',
      revision: 1,
      wasMoneyReceived: true,
      handBackCashAmount: SALE.total,
      handBackCashierName: CASHIER.name,
    };
    const device = await renderTablet({
      route: { name: 'Transactions' },
      records: { transactions: [SALE] },
      stubs: {
        'GET /shifts': buildPage(COUNTER_SHOP.records.shifts),
        'GET /transactions': ({ server }) => buildPage(server.getRecords('transactions')),
        'GET /transactions/:id': ({ server }) => server.getRecord('transactions', SALE.id),
        'POST /transactions/:id/void': ({ server }) =>
          server.saveRecord('transactions', voidedSale),
      },
    });
    await pressButton(/Rp90.000/);
    return device;
  }

  test('shows the tapped sale beside its marked row', async () => {
    await renderWithSelection();

    expect(screen.getByRole('button', { name: 'Correct this sale' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Rp90.000/, selected: true })).toBeOnTheScreen();
  });

  test('unmarks the row when the window narrows', async () => {
    await renderWithSelection();

    await resizeWindow(SPLIT_SCREEN);

    expect(screen.getByRole('button', { name: /Rp90.000/ })).not.toBeSelected();
  });

  test('returns from a void to the list, with the voided sale beside it', async () => {
    const { getCurrentRoute } = await renderWithSelection();
    await pressButton('Correct this sale');
    await pressButton(/Void/);

    await submitWithReason('Void sale');

    expect(await screen.findByRole('button', { name: 'Sell again' })).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Transactions');
  });
});

describe('Activity', () => {
  async function renderWithSelection() {
    const device = await renderTablet({
      route: { name: 'Activity', params: { flaggedOnly: true } },
      stubs: { 'GET /activity': buildPage([buildActivityEvent()]) },
    });
    await pressButton(/Discount of Rp40.000/);
    return device;
  }

  test('shows the tapped event beside its marked row', async () => {
    await renderWithSelection();

    expect(screen.getByRole('button', { name: 'Open sale' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Discount of/, selected: true })).toBeOnTheScreen();
  });

  test('closes the detail of an event that leaves the list', async () => {
    const { server } = await renderWithSelection();
    server.stubRoute('GET /activity', buildPage([]));

    await pressControl('radio', 'Everything');

    await screen.findByText('No activity yet');
    expect(screen.queryByRole('button', { name: 'Open sale' })).toBeNull();
  });

  test('does not ask to choose an event from an empty list', async () => {
    await renderTablet({ route: { name: 'Activity' }, stubs: { 'GET /activity': buildPage([]) } });

    await screen.findByText('No activity yet');

    expect(screen.queryByText('Choose an event')).toBeNull();
  });

  test('opens no sheet for an event that left the list before the window narrowed', async () => {
    const { server } = await renderWithSelection();
    server.stubRoute('GET /activity', buildPage([]));
    await pressControl('radio', 'Everything');
    await screen.findByText('No activity yet');

    await resizeWindow(SPLIT_SCREEN);

    expect(screen.queryByRole('button', { name: 'Open sale' })).toBeNull();
  });

  test('moves the detail into a sheet when the window narrows', async () => {
    await renderWithSelection();

    await resizeWindow(SPLIT_SCREEN);

    expect(screen.getByRole('button', { name: 'Open sale' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });
});
