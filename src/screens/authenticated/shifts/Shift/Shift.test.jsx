import { screen } from '@testing-library/react-native';

import { BARBER, buildCashMovement, buildTransactionLine } from '../../../../test/builders';
import { fillFields, pressButton, pressControl } from '../../../../test/interactions';
import { OPEN_SHIFT } from '../../../../test/sales';
import {
  buildShiftDetail,
  CASH_SALE,
  recordFailedSale,
  recordPendingSale,
  renderShiftScreen,
} from '../../../../test/shifts';
import { ShiftScreen } from '.';

describe('without an open shift', () => {
  function renderOpenForm(closedShifts = []) {
    return renderShiftScreen(ShiftScreen, {
      records: { shifts: [], transactions: [] },
      stubs: { 'GET /shifts': { items: closedShifts, nextCursor: null } },
    });
  }

  test('opens a shift with the typed opening cash', async () => {
    const { server, sync } = await renderOpenForm();

    await fillFields({ 'Opening cash': '150.000' });
    await pressButton('Open shift');
    await sync();

    expect(server.getRecords('shifts')).toMatchObject([{ openingCash: 150_000, status: 'open' }]);
  });

  test('accepts an opening cash of zero', async () => {
    await renderOpenForm();

    await fillFields({ 'Opening cash': '0' });
    await pressButton('Open shift');

    expect(await screen.findByLabelText('Expected cash: Rp0')).toBeOnTheScreen();
  });

  test('requires the opening cash', async () => {
    await renderOpenForm();

    await pressButton('Open shift');

    expect(screen.getByText('This field is required.')).toBeOnTheScreen();
  });

  test('opens a shift offline', async () => {
    const { goOffline } = await renderOpenForm();
    await goOffline();

    await pressControl('radio', '200.000');
    await pressButton('Open shift');

    expect(await screen.findByLabelText('Expected cash: Rp200.000')).toBeOnTheScreen();
  });

  test('shows a failed storage write', async () => {
    const { adapters } = await renderOpenForm();
    adapters.keyValueStorage.failsWrites = true;

    await fillFields({ 'Opening cash': '150.000' });
    await pressButton('Open shift');

    expect(await screen.findByText(/could not be saved on the device/)).toBeOnTheScreen();
  });

  test('shows the last closed shift', async () => {
    await renderOpenForm([buildShiftDetail({ countedCash: 145_000 })]);

    expect(await screen.findByText('Short Rp5.000')).toBeOnTheScreen();
  });
});

test("shows an Admin a cashier's shift that was left open, with its date", async () => {
  const shift = { ...OPEN_SHIFT, businessDate: '2025-03-01', openedAt: '2025-03-01T02:00:00Z' };
  const listShifts = ({ query }) => ({
    items: query.status === 'open' ? [shift] : [],
    nextCursor: null,
  });

  await renderShiftScreen(ShiftScreen, { role: 'admin', stubs: { 'GET /shifts': listShifts } });

  expect(await screen.findByText('since 1 Mar, 09:00')).toBeOnTheScreen();
});

describe('with an open shift', () => {
  test('adds an offline sale to the running totals', async () => {
    await renderShiftScreen(ShiftScreen, { prepare: recordPendingSale });

    expect(screen.getByLabelText('Sales: Rp130.000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expected cash: Rp200.000')).toBeOnTheScreen();
  });

  test('counts an offline sale once after it syncs', async () => {
    const { goOnline } = await renderShiftScreen(ShiftScreen, { prepare: recordPendingSale });

    await goOnline();

    expect(screen.getByLabelText('Sales: Rp130.000')).toBeOnTheScreen();
  });

  test('shows a rejected sale as awaiting review instead of in the totals', async () => {
    await renderShiftScreen(ShiftScreen, { prepare: recordFailedSale });

    expect(screen.getByText('Rp50.000 awaiting review')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sales: Rp80.000')).toBeOnTheScreen();
  });

  test('shows a tip apart from sales', async () => {
    const sale = { ...CASH_SALE, tipAmount: 10_000, amountPaid: 60_000 };

    await renderShiftScreen(ShiftScreen, { records: { transactions: [sale] } });

    expect(screen.getByLabelText('Sales: Rp50.000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tips, on top of sales: Rp10.000')).toBeOnTheScreen();
  });

  test("opens each barber's commission", async () => {
    const sale = { ...CASH_SALE, lines: [buildTransactionLine({ commissionAmount: 20_000 })] };
    await renderShiftScreen(ShiftScreen, { records: { transactions: [sale] } });

    await pressButton(/1 barber · Rp20.000/);

    expect(screen.getByText(BARBER.name)).toBeOnTheScreen();
  });

  test('lists a cash movement with its recipient', async () => {
    const advance = buildCashMovement({
      shiftId: OPEN_SHIFT.id,
      category: 'salary_advance',
      staffId: BARBER.id,
    });

    await renderShiftScreen(ShiftScreen, { records: { cashMovements: [advance] } });

    expect(screen.getByText('Salary advance')).toBeOnTheScreen();
    expect(screen.getByText(/ · Agus$/)).toBeOnTheScreen();
  });
});
