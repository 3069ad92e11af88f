import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BARBER, buildWageBalance, CASHIER } from '../../../../test/builders';
import { startCounter, unlockCounter } from '../../../../test/counter';
import { fillFields, pressButton, pressControl, setSwitch } from '../../../../test/interactions';
import { getEntries } from '../../../../test/sales';
import { renderShiftScreen } from '../../../../test/shifts';
import { CloseShiftScreen } from '../CloseShift';
import { ShiftScreen } from '../Shift';
import { ShiftSummaryScreen } from '../ShiftSummary';
import { PayBarbersScreen } from '.';

const BALANCE = buildWageBalance({ serviceCount: 2, commission: 40_000, unpaidAmount: 40_000 });

function renderPayBarbers(balanceFields) {
  return renderShiftScreen(PayBarbersScreen, {
    screens: { CloseShift: CloseShiftScreen, ShiftSummary: ShiftSummaryScreen },
    records: { wageBalances: [{ ...BALANCE, ...balanceFields }] },
  });
}

async function renderOffline(balanceFields) {
  const device = await renderPayBarbers(balanceFields);
  await device.goOffline();
  return device;
}

const listPayouts = (device) => getEntries(device).map((entry) => entry.payload);

test.each([
  ['CloseShift', []],
  ['PayBarbers', [BALANCE]],
])('Close shift opens %s, depending on daily-paid staff', async (routeName, wageBalances) => {
  const { getCurrentRoute } = await renderShiftScreen(ShiftScreen, {
    screens: { PayBarbers: PayBarbersScreen },
    records: { wageBalances },
  });

  await pressButton('Close shift');

  expect(getCurrentRoute().name).toBe(routeName);
});

test('pays offline with one tap, and the count expects that much less', async () => {
  const device = await renderOffline();

  await pressButton('Pay Rp40.000');

  expect(await screen.findByLabelText('Expected cash: Rp110.000')).toBeOnTheScreen();
  expect(listPayouts(device)).toMatchObject([
    { category: 'wage_payout', staffId: BARBER.id, amount: 40_000, wageDate: BALANCE.businessDate },
  ]);
});

test('pays once when Pay is tapped twice', async () => {
  const device = await renderOffline();
  const button = screen.getByRole('button', { name: 'Pay Rp40.000' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(listPayouts(device)).toHaveLength(1);
});

test('offers nothing after going back from the count', async () => {
  await renderOffline();
  await pressButton('Pay Rp40.000');

  await pressButton('Back');

  expect(await screen.findByText(/nothing left to pay/)).toBeOnTheScreen();
});

test('is skipped when going back from the summary', async () => {
  const { getCurrentRoute } = await renderOffline();
  await pressButton('Pay Rp40.000');
  await fillFields({ 'Counted cash': '110.000' });
  await pressButton('Close shift');
  await waitFor(() => expect(getCurrentRoute().name).toBe('ShiftSummary'));

  await pressButton('Back');

  expect(getCurrentRoute().name).toBe('Home');
});

test('continues without a payout for a barber who is unselected', async () => {
  const device = await renderOffline();

  await pressControl('checkbox', /Agus/);
  await pressButton('Continue to the count');

  expect([device.getCurrentRoute().name, listPayouts(device)]).toEqual(['CloseShift', []]);
});

test('adds the top-up when the cashier ends the day of a barber who is clocked in', async () => {
  const device = await renderOffline({ dailyMinimum: 80_000, paysTopUp: true });

  await setSwitch('Agus is done for today', true);
  await pressButton('Pay Rp80.000');

  expect(listPayouts(device)).toMatchObject([{ amount: 80_000 }]);
});

test('pays a part, and leaves the rest unselected', async () => {
  const device = await renderOffline();
  await pressButton('Edit');
  await fillFields({ Agus: '25000' });
  await pressButton('Use these amounts');

  await pressButton('Pay Rp25.000');
  await pressButton('Back');

  expect(listPayouts(device)).toMatchObject([{ amount: 25_000 }]);
  expect(await screen.findByRole('checkbox', { name: /Rp15.000/ })).not.toBeChecked();
});

test('pays nothing when another phone has just paid', async () => {
  const device = await renderPayBarbers();
  const button = await screen.findByRole('button', { name: 'Pay Rp40.000' });
  device.server.saveRecord('wageBalances', { ...BALANCE, unpaidAmount: 0 });

  await act(async () => fireEvent.press(button));

  expect(await screen.findByText(/amounts have just changed/)).toBeOnTheScreen();
  expect(device.server.getRecords('cashMovements')).toEqual([]);
});

test('a counter keeps the balances that it pulled while locked, across an offline restart', async () => {
  const counter = await startCounter();
  counter.server.saveRecord('wageBalances', BALANCE);
  await counter.sync();
  await counter.goOffline();

  await counter.restart();
  await unlockCounter(counter, CASHIER);

  expect(counter.runtime.localRecordsStore.getState().wageBalances).toEqual([BALANCE]);
});
