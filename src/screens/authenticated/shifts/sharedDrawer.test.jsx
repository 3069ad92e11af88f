import { act, screen } from '@testing-library/react-native';

import { ADMIN, BRANCH, buildShift } from '../../../test/builders';
import { fillFields, pressButton } from '../../../test/interactions';
import { getEntries, OPEN_SHIFT } from '../../../test/sales';
import { CASH_SALE, recordPendingSale, renderShiftScreen } from '../../../test/shifts';
import { CloseShiftScreen } from './CloseShift';
import { ShiftScreen } from './Shift';
import { ShiftSummaryScreen } from './ShiftSummary';

const BY_ADMIN = { cashierId: ADMIN.id, cashierName: ADMIN.name };
const SHARED_SHIFT = { ...OPEN_SHIFT, ...BY_ADMIN, isShared: true };

/** Renders for the cashier. The Admin has opened the shared shift and sold for 70,000. */
function renderSharedShift(component, records) {
  return renderShiftScreen(component, {
    records: {
      branches: [{ ...BRANCH, sharedDrawer: true }],
      shifts: [SHARED_SHIFT],
      transactions: [{ ...CASH_SALE, ...BY_ADMIN, total: 70_000 }],
      ...records,
    },
  });
}

test("a colleague's shared shift shows each person's sales, also offline", async () => {
  const device = await renderSharedShift(ShiftScreen);

  await act(() => recordPendingSale(device));

  expect(screen.getByLabelText(`${ADMIN.name}: Rp70.000 · 1 sale`)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sari: Rp50.000 · 1 sale')).toBeOnTheScreen();
});

test('a cashier stays in their personal shift until it is closed', async () => {
  await renderSharedShift(ShiftScreen, {
    shifts: [buildShift({ openingCash: 35_000, openedAt: '2025-03-03T02:00:00Z' }), SHARED_SHIFT],
  });

  expect(screen.getAllByText('Rp35.000')).not.toHaveLength(0);
  expect(screen.queryByText('Sales per person')).toBeNull();
});

test('an opening says that the drawer is shared', async () => {
  const { server } = await renderSharedShift(ShiftScreen, { shifts: [] });

  await fillFields({ 'Opening cash': '100000' });
  await pressButton('Open shift');

  expect(server.getRequests('POST /shifts/open')).toMatchObject([{ body: { isShared: true } }]);
});

test("a cashier closes a colleague's shared shift offline, without a reason", async () => {
  const device = await renderSharedShift(CloseShiftScreen);
  await device.goOffline();

  await fillFields({ 'Counted cash': '170000' });
  await pressButton('Close shift');

  expect(getEntries(device)).toMatchObject([{ type: 'close_shift', shiftId: SHARED_SHIFT.id }]);
});

test('the shared PDF of the summary lists the sales per person', async () => {
  const { adapters } = await renderSharedShift(ShiftSummaryScreen);

  await pressButton(/PDF/);

  expect(adapters.pdf.documents[0].html).toContain(`${ADMIN.name} (1)`);
});
