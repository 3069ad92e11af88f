import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildCustomer, buildTransaction } from '../../../../test/builders';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { HAIRCUT, OPEN_SHIFT, recordSale } from '../../../../test/sales';
import { ReceiptScreen } from '.';

const CLIENT_ID = '7f3a9c21-0000-4000-8000-000000000000';
const RECEIPT_NUMBER = 'B1-20270109-0142';
const PROVISIONAL_NUMBER = /B1-\d{8}-7F3A9C21/;
const ASSIGNED_NUMBER = /B1-\d{8}-0001/;
const CUSTOMER = buildCustomer({ phone: '+6281200000001' });
const PRINTER = { address: '66:32:A1:0B:4E:7C', name: 'RPP02N', paperWidthMm: 58 };
const AUTO_PRINT = { printer: PRINTER, printAfterSale: true };

function renderReceipt({ transactions = [], preferences = {}, printerErrorCode = null, prepare }) {
  return renderScreen(ReceiptScreen, {
    role: 'cashier',
    params: { clientId: CLIENT_ID },
    records: { services: [HAIRCUT], shifts: [OPEN_SHIFT], customers: [CUSTOMER], transactions },
    async prepare(device) {
      device.runtime.preferencesStore.setState(preferences);
      device.adapters.printer.errorCode = printerErrorCode;
      await prepare?.(device);
    },
  });
}

function renderSyncedSale({ sale, ...options } = {}) {
  const fields = { clientId: CLIENT_ID, shiftId: OPEN_SHIFT.id, receiptNo: RECEIPT_NUMBER };
  return renderReceipt({ ...options, transactions: [buildTransaction({ ...fields, ...sale })] });
}

/** Records a sale behind the network `switches`, then opens its receipt as Payment does. */
async function renderNewSale({ switches, ...options }) {
  const device = await renderReceipt(options);
  await act(async () => {
    device.navigationRef.goBack();
    device.network.setSwitches(switches);
  });
  await act(() => recordSale(device, { clientId: CLIENT_ID }));
  await device.navigate('Subject', { clientId: CLIENT_ID });
  return device;
}

describe('receipt', () => {
  test.each([
    [{ amountPaid: 100_000, change: 50_000 }, 'Paid in cash · change'],
    [{}, 'Paid in cash · exact amount'],
    [{ method: 'transfer' }, 'Paid by transfer'],
    [{ method: 'qris', splitCashAmount: 20_000 }, 'Paid in cash and by QRIS'],
    [{ status: 'void' }, 'This sale was voided'],
  ])('summarizes the sale %j as "%s"', async (sale, expectedText) => {
    await renderSyncedSale({ sale });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the change as the main amount', async () => {
    await renderSyncedSale({ sale: { total: 63_000, amountPaid: 100_000, change: 37_000 } });

    expect(screen.getByText('Rp37.000')).toBeOnTheScreen();
  });

  test('replaces the provisional number when the server responds', async () => {
    const { goOnline } = await renderNewSale({ switches: { isOffline: true } });
    expect(screen.getByText(PROVISIONAL_NUMBER)).toBeOnTheScreen();

    await goOnline();

    expect(screen.getByText(ASSIGNED_NUMBER)).toBeOnTheScreen();
  });

  test('explains a sale that the server rejected', async () => {
    await renderNewSale({ switches: { isRejectingWrites: true } });

    expect(await screen.findByText('The server did not accept this sale')).toBeOnTheScreen();
  });

  test('leads to the transaction list when the sale is not on the device', async () => {
    const { getCurrentRoute } = await renderReceipt({});

    await pressButton('Open transactions');

    expect(getCurrentRoute().name).toBe('Transactions');
  });

  test('New sale opens POS', async () => {
    const { getCurrentRoute } = await renderSyncedSale();

    await pressButton('New sale');

    expect(getCurrentRoute()).toMatchObject({ name: 'Home' });
  });

  test('Android Back opens POS', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { getCurrentRoute } = await renderNewSale({ switches: {} });
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(getCurrentRoute()).toMatchObject({ name: 'Home' });
  });
});

describe('sharing', () => {
  test('acceptance check 11: Share PDF opens the share sheet when no printer is paired', async () => {
    const { adapters } = await renderSyncedSale();

    await pressButton('Share PDF');

    expect(adapters.sharing.shares).toMatchObject([
      { type: 'file', uri: `file:///cache/${RECEIPT_NUMBER}.pdf`, mimeType: 'application/pdf' },
    ]);
  });

  test('Share PDF works offline', async () => {
    const { adapters } = await renderNewSale({ switches: { isOffline: true } });

    await pressButton('Share PDF');

    expect(adapters.sharing.shares[0].uri).toMatch(PROVISIONAL_NUMBER);
  });

  test('reports a PDF that could not be created', async () => {
    const { adapters } = await renderSyncedSale();
    jest.spyOn(adapters.pdf, 'createFile').mockRejectedValue(new Error('No space left on device'));

    await pressButton('Share PDF');

    expect(screen.getByText('Could not share. Try again.')).toBeOnTheScreen();
  });

  test("WhatsApp drafts the receipt to the customer's phone", async () => {
    const { adapters } = await renderSyncedSale({ sale: { customerId: CUSTOMER.id } });

    await pressButton('WhatsApp');

    expect(adapters.sharing.shares).toEqual([
      { type: 'whatsapp', phone: CUSTOMER.phone, text: expect.stringContaining(RECEIPT_NUMBER) },
    ]);
  });
});

describe('printing', () => {
  const preferences = { printer: PRINTER };

  test.each([
    ['No printer paired', {}],
    ['Bluetooth not allowed', { preferences, printerErrorCode: 'permission_denied' }],
  ])('disables Print with the hint "%s"', async (expectedHint, options) => {
    await renderSyncedSale(options);

    expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
  });

  test('the hint leads to printer pairing', async () => {
    const { getCurrentRoute } = await renderSyncedSale();

    await pressButton(/No printer paired/);
    await pressButton('Pair printer');

    expect(getCurrentRoute().name).toBe('Printer');
  });

  test("the permission hint leads to the phone's settings", async () => {
    const { adapters } = await renderSyncedSale({
      preferences,
      printerErrorCode: 'permission_denied',
    });

    await pressButton(/Bluetooth not allowed/);
    await pressButton('Open settings');

    expect(adapters.systemSettings.openCount).toBe(1);
  });

  test('Print sends the receipt to the paired printer', async () => {
    const { adapters } = await renderSyncedSale({ preferences });

    await pressButton('Print');

    expect(adapters.printer.jobs).toMatchObject([
      { address: PRINTER.address, text: expect.stringContaining(RECEIPT_NUMBER) },
    ]);
  });

  test('marks only the second print as a copy', async () => {
    const { adapters } = await renderSyncedSale({ preferences });

    await pressButton('Print');
    await pressButton('Print');

    expect(adapters.printer.jobs.map(({ text }) => text.includes('[ COPY ]'))).toEqual([
      false,
      true,
    ]);
  });

  test('shows the cause of a failure', async () => {
    await renderSyncedSale({ preferences, printerErrorCode: 'bluetooth_off' });

    await pressButton('Print');

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  });

  test('Retry after a disconnect prints the whole receipt', async () => {
    const { adapters } = await renderSyncedSale({ preferences, printerErrorCode: 'disconnected' });
    await pressButton('Print');
    adapters.printer.errorCode = null;

    await pressButton('Retry');

    expect(adapters.printer.jobs[0].text).toMatch(/^ +PANGKAS JAYA.*Ref +7F3A9C21$/s);
  });
});

describe('print after each sale', () => {
  async function waitForPrintedTexts({ adapters }) {
    await waitFor(() => expect(adapters.printer.jobs).not.toHaveLength(0));
    return adapters.printer.jobs.map(({ text }) => text);
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('waits for the final number', async () => {
    const device = await renderNewSale({ preferences: AUTO_PRINT, switches: { delayMs: 1_500 } });

    expect(await waitForPrintedTexts(device)).toEqual([expect.stringMatching(ASSIGNED_NUMBER)]);
  });

  test('prints the provisional number when the server takes over 2 seconds', async () => {
    const device = await renderNewSale({ preferences: AUTO_PRINT, switches: { delayMs: 2_500 } });

    expect(await waitForPrintedTexts(device)).toEqual([expect.stringMatching(PROVISIONAL_NUMBER)]);
  });

  test('still prints when the cashier has started the next sale', async () => {
    const device = await renderNewSale({ preferences: AUTO_PRINT, switches: { delayMs: 1_500 } });

    await pressButton('New sale');

    expect(await waitForPrintedTexts(device)).toHaveLength(1);
  });

  test('still reports a failure when the cashier has started the next sale', async () => {
    await renderNewSale({
      preferences: AUTO_PRINT,
      switches: { delayMs: 1_500 },
      printerErrorCode: 'connection_failed',
    });

    await pressButton('New sale');

    expect(await screen.findByText('Cannot reach the printer')).toBeOnTheScreen();
  });
});
