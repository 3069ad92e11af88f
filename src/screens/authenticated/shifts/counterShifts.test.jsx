import { screen } from '@testing-library/react-native';

import { ADMIN, CASHIER } from '../../../test/builders';
import { convertToCounter, COUNTER_SHOP, unlockCounter } from '../../../test/counter';
import { renderScreen } from '../../../test/renderScreen';
import { OPEN_SHIFT } from '../../../test/sales';
import { ShiftScreen } from './Shift';

const CLOSED_SHIFT = { ...OPEN_SHIFT, status: 'closed', closedAt: OPEN_SHIFT.openedAt };

/** The counter holds the cashier's `shift`, and its drawer is not shared. */
function renderShiftTab(operator, shift) {
  return renderScreen(ShiftScreen, {
    ...COUNTER_SHOP,
    records: { shifts: [shift] },
    async prepare(device) {
      await convertToCounter(device);
      await device.goOffline();
      await unlockCounter(device, operator);
    },
  });
}

test('an operator continues their own shift', async () => {
  await renderShiftTab(CASHIER, OPEN_SHIFT);

  expect(screen.getByRole('button', { name: 'Close shift' })).toBeVisible();
});

test("another operator's open shift is not offered", async () => {
  await renderShiftTab(ADMIN, OPEN_SHIFT);

  expect(screen.getByRole('button', { name: 'Open shift' })).toBeVisible();
});

test.each([
  ['is shown to its cashier', CASHIER, 1],
  ['is hidden from another operator', ADMIN, 0],
])('the last closed shift %s', async (_name, operator, expectedCount) => {
  await renderShiftTab(operator, CLOSED_SHIFT);

  expect(screen.queryAllByText('Last closed shift')).toHaveLength(expectedCount);
});
