import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../test/builders';
import { confirmAction, fillFields, pressButton } from '../../../../test/interactions';
import { OPEN_SHIFT } from '../../../../test/sales';
import { buildShiftDetail, renderShiftScreen } from '../../../../test/shifts';
import { ShiftSummaryScreen } from '../ShiftSummary';
import { CloseShiftScreen } from '.';

function renderCloseShift(options) {
  return renderShiftScreen(CloseShiftScreen, {
    screens: { ShiftSummary: ShiftSummaryScreen },
    ...options,
  });
}

test('acceptance check 7: closing shows the totals by method and a difference of 0', async () => {
  await renderCloseShift();

  await fillFields({ 'Counted cash': '150.000' });
  await pressButton('Close shift');

  expect(await screen.findByLabelText('Sales: Rp80.000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cash: Rp50.000')).toBeOnTheScreen();
  expect(screen.getByLabelText('QRIS: Rp30.000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expected cash: Rp150.000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Difference · Balanced: Rp0')).toBeOnTheScreen();
});

test.each([
  ['145.000', 'Difference · Short: −Rp5.000'],
  ['152.000', 'Difference · Over: Rp2.000'],
  ['0', 'Difference · Short: −Rp150.000'],
])('shows the difference as %s is typed', async (countedCash, expectedLabel) => {
  await renderCloseShift();

  await fillFields({ 'Counted cash': countedCash });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('closes with a difference after a confirmation', async () => {
  const { server, sync } = await renderCloseShift();

  await fillFields({ 'Counted cash': '145.000' });
  await confirmAction('Close shift');
  await sync();

  expect(server.getRecords('shifts')).toMatchObject([{ status: 'closed', countedCash: 145_000 }]);
});

test('leaves the shift open when the cashier chooses to count again', async () => {
  const { server, sync } = await renderCloseShift();
  await fillFields({ 'Counted cash': '15.000' });
  await pressButton('Close shift');

  await pressButton('Count again');
  await sync();

  expect(server.getRequests('POST /shifts/close')).toEqual([]);
});

test('closes offline with a provisional summary', async () => {
  const { goOffline } = await renderCloseShift();
  await goOffline();

  await fillFields({ 'Counted cash': '150.000' });
  await pressButton('Close shift');

  expect(await screen.findByText('Provisional')).toBeOnTheScreen();
});

test.each([
  [{}, 'Shift closed'],
  [{ isLosingResponses: true }, 'Count saved on this device, not synced yet'],
  [{ isRejectingWrites: true }, /did not accept your count. Rejected by the network switch/],
])('with network switches %j, reports %s', async (switches, expectedText) => {
  const { network } = await renderCloseShift();
  network.setSwitches(switches);

  await fillFields({ 'Counted cash': '150.000' });
  await pressButton('Close shift');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Back from the summary does not return to the count', async () => {
  const { getCurrentRoute } = await renderCloseShift();
  await fillFields({ 'Counted cash': '150.000' });
  await pressButton('Close shift');
  await screen.findByText('Shift summary');

  await pressButton('Back');

  expect(getCurrentRoute().name).toBe('Home');
});

test('says so when another device has closed the shift', async () => {
  const { server, sync } = await renderCloseShift();

  server.saveRecord('shifts', buildShiftDetail({ countedCash: 150_000 }));
  await sync();

  expect(screen.getByText('This shift is already closed')).toBeOnTheScreen();
});

describe("an Admin closing a cashier's shift", () => {
  function renderAsAdmin(stubs) {
    return renderCloseShift({
      role: 'admin',
      stubs: { 'GET /shifts/:id': buildShiftDetail(), ...stubs },
    });
  }

  async function submitCount(reason) {
    await screen.findByText('This is Sari’s shift');
    await fillFields({ 'Counted cash': '150.000', Reason: reason });
    await pressButton('Close shift');
  }

  test('must give a reason', async () => {
    await renderAsAdmin();

    await submitCount(' ');

    expect(screen.getByText('This field is required.')).toBeOnTheScreen();
  });

  test('sends the reason with the count', async () => {
    const { server } = await renderAsAdmin();

    await submitCount('Sari went home sick');

    await screen.findByText('Shift summary');
    expect(server.getRequests('POST /shifts/close')).toMatchObject([
      { body: { shiftId: OPEN_SHIFT.id, countedCash: 150_000, reason: 'Sari went home sick' } },
    ]);
  });

  test("sees the server's rejection", async () => {
    await renderAsAdmin({
      'POST /shifts/close': createErrorResponse(409, 'shift_closed', 'Too late.'),
    });

    await submitCount('End of day');

    expect(await screen.findByText('Too late.')).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const { goOffline } = await renderAsAdmin();

    await goOffline();

    expect(await screen.findByRole('button', { name: 'Close shift' })).toBeDisabled();
  });
});
