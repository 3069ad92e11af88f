import { screen } from '@testing-library/react-native';

import { BRANCH, buildBranch } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { OPEN_SHIFT } from '../../../../test/sales';
import { buildShiftDetail, renderShiftScreen } from '../../../../test/shifts';
import { ShiftHistoryScreen } from '.';

function renderHistory(items, options) {
  return renderShiftScreen(ShiftHistoryScreen, {
    role: 'admin',
    stubs: { 'GET /shifts': { items, nextCursor: null } },
    ...options,
  });
}

const getLastQuery = (server) => server.getRequests('GET /shifts').at(-1).query;

test.each([
  [150_000, 'Balanced'],
  [140_000, 'Short Rp10.000'],
  [151_000, 'Over Rp1.000'],
])('marks a shift with %d counted as "%s"', async (countedCash, expectedLabel) => {
  await renderHistory([buildShiftDetail({ countedCash })]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('leads with the adjusted figures, above those at closing', async () => {
  const adjustedSummary = { salesTotal: 180_000, cashDifference: 0 };

  await renderHistory([buildShiftDetail({ countedCash: 195_000, adjustedSummary })]);

  expect(await screen.findByText('Balanced')).toBeOnTheScreen();
  expect(screen.getByText('Rp180.000')).toBeOnTheScreen();
  expect(screen.getByText(/Sales were Rp80.000\sWas over Rp45.000 at closing/)).toBeOnTheScreen();
});

test('marks a shift without a count as "Not counted"', async () => {
  await renderHistory([{ ...OPEN_SHIFT, status: 'uncounted' }]);

  expect(await screen.findByText('Not counted')).toBeOnTheScreen();
});

test('shows the closing date of a shift of several days', async () => {
  const times = { openedAt: '2027-01-04T02:00:00Z', closedAt: '2027-01-06T14:00:00Z' };

  await renderHistory([{ ...buildShiftDetail({ countedCash: 150_000 }), ...times }]);

  expect(await screen.findByText('09:00 – 6 Jan, 21:00')).toBeOnTheScreen();
});

test.each([
  ['an open', { closedAt: null }, /since 4 Jan, 22:00 WITA/],
  ['an overnight', { closedAt: '2027-01-04T16:30:00Z' }, '22:00 – 5 Jan, 00:30 WITA'],
])('names the zone of %s shift of another branch', async (_, fields, expectedText) => {
  const denpasar = buildBranch({ name: 'Denpasar', code: 'B2', timeZone: 'Asia/Makassar' });
  const opening = { businessDate: '2027-01-04', openedAt: '2027-01-04T14:00:00Z' };

  await renderHistory([{ ...OPEN_SHIFT, branchId: denpasar.id, ...opening, ...fields }], {
    records: { branches: [BRANCH, denpasar] },
    prepare: ({ runtime }) => runtime.sessionActions.selectBranch(BRANCH.id),
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('opens the summary of a shift', async () => {
  const { getCurrentRoute } = await renderHistory([OPEN_SHIFT]);

  await pressButton(/Sari/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'ShiftSummary',
    params: { shiftId: OPEN_SHIFT.id },
  });
});

test('filters by date', async () => {
  const { server } = await renderHistory([]);

  await pressControl('radio', 'Today');

  await screen.findByText('No shifts in this period');
  expect(getLastQuery(server)).toMatchObject({
    from: OPEN_SHIFT.businessDate,
    to: OPEN_SHIFT.businessDate,
  });
});

test('filters by branch', async () => {
  const denpasar = buildBranch({ name: 'Denpasar', code: 'B2' });
  const { server } = await renderHistory([], {
    records: { branches: [BRANCH, denpasar] },
    prepare: ({ runtime }) => runtime.sessionActions.selectBranch(BRANCH.id),
  });

  await pressButton(/All branches/);
  await pressControl('radio', /Denpasar/);

  await screen.findByText('No shifts in this period');
  expect(getLastQuery(server)).toMatchObject({ branch: denpasar.id });
});

test('shows an empty state', async () => {
  await renderHistory([]);

  expect(await screen.findByText('No shifts in this period')).toBeOnTheScreen();
});

test("lists the device's shifts offline", async () => {
  await renderHistory([], { role: 'cashier', prepare: ({ goOffline }) => goOffline() });

  expect(screen.getByRole('button', { name: /Sari/ })).toBeOnTheScreen();
});
