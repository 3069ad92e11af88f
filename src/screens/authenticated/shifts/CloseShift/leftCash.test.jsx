import { screen } from '@testing-library/react-native';

import { confirmAction, fillFields, pressButton } from '../../../../test/interactions';
import { renderShiftScreen } from '../../../../test/shifts';
import { ShiftScreen } from '../Shift';
import { CloseShiftScreen } from '.';

function renderCloseShift() {
  return renderShiftScreen(CloseShiftScreen, { screens: { Shift: ShiftScreen } });
}

async function getSentLeftCash({ server, sync }) {
  await sync();
  return server.getRequests('POST /shifts/close')[0].body.leftCash;
}

test('leaves the opening cash in the drawer by default', async () => {
  const device = await renderCloseShift();

  await fillFields({ 'Counted cash': '150.000' });
  await pressButton('Close shift');

  expect(await getSentLeftCash(device)).toBe(100_000);
});

test('leaves the whole count if it is below the opening cash', async () => {
  const device = await renderCloseShift();

  await fillFields({ 'Counted cash': '60.000' });
  await confirmAction('Close shift');

  expect(await getSentLeftCash(device)).toBe(60_000);
});

test('rejects leaving more than was counted', async () => {
  await renderCloseShift();

  await fillFields({ 'Stays in the drawer': '200.000', 'Counted cash': '150.000' });
  await pressButton('Close shift');

  expect(screen.getByText('This is more than you counted.')).toBeOnTheScreen();
});

test('keeps an edited amount while the count is typed', async () => {
  await renderCloseShift();

  await fillFields({ 'Stays in the drawer': '70.000', 'Counted cash': '1' });

  expect(screen.getByLabelText('Stays in the drawer')).toHaveDisplayValue('70.000');
});

test('the next opening starts from an offline closing', async () => {
  const { goOffline, navigate } = await renderCloseShift();
  await goOffline();
  await fillFields({ 'Counted cash': '150.000', 'Stays in the drawer': '70.000' });
  await pressButton('Close shift');

  await navigate('Shift');

  expect(screen.getByLabelText('Opening cash')).toHaveDisplayValue('70.000');
});

test("the next opening starts from a colleague's closing", async () => {
  const closing = { leftCash: 80_000, closedAt: '2025-03-08T14:00:00Z', cashierName: 'Ayu' };

  await renderShiftScreen(ShiftScreen, {
    records: { shifts: [], transactions: [] },
    stubs: { 'GET /shifts/last-closing': closing },
  });

  expect(await screen.findByDisplayValue('80.000')).toBeOnTheScreen();
});
