import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { PrinterScreen } from '.';

const getPreferences = ({ runtime }) => runtime.preferencesStore.getState();

async function startScan(printerFields) {
  const device = await renderScreen(PrinterScreen, { role: 'cashier' });
  Object.assign(device.adapters.printer, printerFields);
  await pressButton('Search for printers');
  return device;
}

async function pairPrinter() {
  const device = await startScan();
  await pressButton(/RPP02N/);
  return device;
}

describe('pairing', () => {
  test('pairs the chosen printer with 58 mm paper', async () => {
    const device = await pairPrinter();

    expect(getPreferences(device).printer).toEqual({
      ...device.adapters.printer.nearbyPrinters[0],
      paperWidthMm: 58,
    });
  });

  test('shows progress while scanning', async () => {
    await startScan({ scan: () => new Promise(() => {}) });

    expect(screen.getByText('Looking for printers nearby…')).toBeOnTheScreen();
  });

  test('stops scanning when the sheet closes', async () => {
    const scan = jest.fn(() => new Promise(() => {}));
    await startScan({ scan });

    await pressButton('Close');

    expect(scan.mock.lastCall[0].signal.aborted).toBe(true);
  });

  test('says that the printer must support BLE when none is found', async () => {
    await startScan({ nearbyPrinters: [] });

    expect(screen.getByText(/It must support Bluetooth Low Energy \(BLE\)/)).toBeOnTheScreen();
  });

  test("leads to the phone's settings when the permission is denied", async () => {
    const { adapters } = await startScan({ errorCode: 'permission_denied' });

    await pressButton('Open settings');

    expect(adapters.systemSettings.openCount).toBe(1);
  });

  test('says so when Bluetooth is off', async () => {
    await startScan({ errorCode: 'bluetooth_off' });

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  });

  test('finds the printer in a new search after Bluetooth is turned on', async () => {
    const { adapters } = await startScan({ errorCode: 'bluetooth_off' });
    adapters.printer.errorCode = null;

    await pressButton('Search again');

    expect(screen.getByText('RPP02N')).toBeOnTheScreen();
  });
});

describe('a paired printer', () => {
  test('prints a test page at the chosen paper width', async () => {
    const { adapters } = await pairPrinter();

    await pressControl('radio', '80 mm');
    await pressButton('Test print');

    expect(adapters.printer.jobs[0].text.split('\n')).toContain('-'.repeat(48));
  });

  test('shows the cause of a failed test print', async () => {
    const { adapters } = await pairPrinter();
    adapters.printer.errorCode = 'not_a_printer';

    await pressButton('Test print');

    expect(screen.getByText('This device cannot print')).toBeOnTheScreen();
  });

  test('can print after each sale', async () => {
    const device = await pairPrinter();

    await act(async () =>
      fireEvent(screen.getByLabelText('Print after each sale'), 'valueChange', true),
    );

    expect(getPreferences(device).printAfterSale).toBe(true);
  });

  test('is forgotten after confirmation', async () => {
    const device = await pairPrinter();

    await pressButton('Forget');
    await pressButton('Forget printer');

    expect(getPreferences(device).printer).toBeNull();
  });
});
