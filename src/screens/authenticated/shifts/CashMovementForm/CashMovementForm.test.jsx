import { screen } from '@testing-library/react-native';

import { BARBER } from '../../../../test/builders';
import { fillFields, pressButton, pressControl } from '../../../../test/interactions';
import { OPEN_SHIFT } from '../../../../test/sales';
import { renderShiftScreen } from '../../../../test/shifts';
import { CashMovementFormScreen } from '.';

function renderForm(direction, options) {
  return renderShiftScreen(CashMovementFormScreen, { params: { direction }, ...options });
}

/** Saves a movement of 20,000, and returns the server's movements after a sync. */
async function saveMovement({ server, goOnline }) {
  await fillFields({ Amount: '20.000' });
  await pressButton('Save');
  await goOnline();
  return server.getRecords('cashMovements');
}

test('records cash in as a top-up of the open shift', async () => {
  const device = await renderForm('in');

  expect(await saveMovement(device)).toMatchObject([
    { shiftId: OPEN_SHIFT.id, direction: 'in', category: 'cash_replenishment', amount: 20_000 },
  ]);
});

test('saves an expense offline and sends it after reconnecting', async () => {
  const device = await renderForm('out');
  await device.goOffline();

  await fillFields({ Note: 'Drinking water' });

  expect(await saveMovement(device)).toMatchObject([
    { direction: 'out', category: 'expense', note: 'Drinking water' },
  ]);
});

test('an expense needs a reason', async () => {
  const device = await renderForm('out');

  expect(await saveMovement(device)).toEqual([]);
  expect(screen.getByText('Say what the money was for.')).toBeOnTheScreen();
});

test("a chip fills in an expense's reason", async () => {
  const device = await renderForm('out');

  await pressControl('radio', 'Laundry');

  expect(await saveMovement(device)).toMatchObject([{ note: 'Laundry' }]);
});

test.each(['Tip payout', 'Salary advance'])('requires a recipient for %s', async (category) => {
  const device = await renderForm('out');

  await pressControl('radio', category);
  await saveMovement(device);

  expect(screen.getByText('Choose who receives this cash.')).toBeOnTheScreen();
});

test('records the recipient of an advance', async () => {
  const device = await renderForm('out');

  await pressControl('radio', 'Salary advance');
  await pressControl('radio', BARBER.name);

  expect(await saveMovement(device)).toMatchObject([{ staffId: BARBER.id }]);
});

test('drops the recipient when the category no longer takes one', async () => {
  const device = await renderForm('out');
  await pressControl('radio', 'Salary advance');
  await pressControl('radio', BARBER.name);

  await pressControl('radio', 'Bank deposit');

  expect(await saveMovement(device)).toMatchObject([{ staffId: null }]);
});

test('stops requiring a recipient when the category no longer takes one', async () => {
  const device = await renderForm('out');
  await pressControl('radio', 'Salary advance');
  await pressButton('Save');

  await pressControl('radio', 'Bank deposit');

  expect(await saveMovement(device)).toHaveLength(1);
});

test('rejects an amount of zero', async () => {
  await renderForm('out');

  await fillFields({ Amount: '0' });
  await pressButton('Save');

  expect(screen.getByText('Enter at least Rp1.')).toBeOnTheScreen();
});

test('warns when cash out exceeds expected cash', async () => {
  await renderForm('out');

  await fillFields({ Amount: '150.001' });

  expect(screen.getByText(/more than the drawer should hold/)).toBeOnTheScreen();
});

test('is blocked without an open shift', async () => {
  await renderForm('out', { records: { shifts: [] } });

  expect(screen.getByText('No shift is open')).toBeOnTheScreen();
});
