import { screen } from '@testing-library/react-native';

import { ENUMS } from '../../../../domain/enums';
import { BRANCH, CASHIER } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { buildActivityEvent } from '../../../../test/reports';
import { ActivityScreen } from '.';
import { FLAG_TYPES, LOG_TYPES } from './describeEvent';

async function renderActivity(items = [buildActivityEvent()]) {
  const device = await renderScreen(ActivityScreen, {
    params: { flaggedOnly: true },
    stubs: { 'GET /activity': { items, nextCursor: null }, 'POST /activity/dismissals': {} },
  });
  const listDismissals = () =>
    device.server.getRequests('POST /activity/dismissals').map(({ body }) => body);
  return { ...device, listDismissals };
}

test('the filter offers every type of the API', () => {
  expect([...LOG_TYPES, ...FLAG_TYPES]).toEqual(ENUMS.ActivityType);
});

test('a flag opens its record', async () => {
  const { navigationRef } = await renderActivity();

  await pressButton(/Discount of Rp40.000/);
  await pressButton('Open sale');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TransactionDetail',
    params: { transactionId: 'sale-1' },
  });
});

test('a dismissal can be undone', async () => {
  const { listDismissals } = await renderActivity();

  await pressButton(/Discount of Rp40.000/);
  await pressButton('Dismiss');
  await pressButton('Undo');

  expect(listDismissals()).toEqual([
    { ids: ['event-1'], isDismissed: true },
    { ids: ['event-1'], isDismissed: false },
  ]);
});

test('Dismiss all dismisses the listed flags', async () => {
  const events = [buildActivityEvent(), buildActivityEvent({ id: 'event-2' })];
  const { listDismissals } = await renderActivity(events);

  await pressButton('Dismiss all');
  await pressButton('Dismiss');

  expect(listDismissals()).toEqual([{ ids: ['event-1', 'event-2'], isDismissed: true }]);
});

test('a flag cannot be dismissed offline', async () => {
  const { goOffline } = await renderActivity();
  await pressButton(/Discount of Rp40.000/);

  await goOffline();

  expect(screen.getByRole('button', { name: 'Dismiss' })).toBeDisabled();
});

test('filters by person', async () => {
  const { server } = await renderActivity([]);

  await pressButton('Everyone');
  await pressControl('radio', CASHIER.name);

  expect(await screen.findByText('No matching activity')).toBeOnTheScreen();
  expect(server.getRequests('GET /activity').at(-1).query).toMatchObject({ staff: CASHIER.id });
});

test('words a negative difference as a shortage', async () => {
  await renderActivity([buildActivityEvent({ type: 'drawer_difference', amount: -50_000 })]);

  expect(await screen.findByText('Drawer short Rp50.000')).toBeOnTheScreen();
});

function buildNamingEvent(oldValue) {
  const changes = [
    { field: 'archived', oldValue: null, newValue: false },
    { field: 'name', oldValue, newValue: 'Haircut' },
  ];
  const record = { recordType: 'service', recordName: 'Haircut' };
  return buildActivityEvent({ type: 'settings_change', flag: null, ...record, changes });
}

test('titles the first event of a record as its creation', async () => {
  await renderActivity([buildNamingEvent(null)]);

  expect(await screen.findByText('New item')).toBeOnTheScreen();
});

test("a creation's row does not list the record's fields", async () => {
  await renderActivity([buildNamingEvent(null)]);

  expect(await screen.findByText(/^Haircut/)).not.toHaveTextContent(/Archived/);
});

test('a renaming is not titled as a creation', async () => {
  await renderActivity([buildNamingEvent('Cut')]);

  expect(await screen.findByText('Settings change')).toBeOnTheScreen();
});

test('a row names the field of a single change', async () => {
  const changes = [{ field: 'isPaidDaily', oldValue: null, newValue: true }];

  await renderActivity([buildActivityEvent({ type: 'rate_change', flag: null, changes })]);

  expect(await screen.findByText(/Paid daily: Yes/)).toBeOnTheScreen();
});

test.each([
  [{ field: 'price', oldValue: 50_000, newValue: 60_000 }, 'Price: Rp50.000 → Rp60.000'],
  [{ field: 'commissionPct', oldValue: 40, newValue: null }, 'Commission: 40% → None'],
  [{ field: 'role', oldValue: 'cashier', newValue: 'admin' }, 'Role: Cashier → Admin'],
  [{ field: 'branchIds', oldValue: [], newValue: [BRANCH.id] }, `Branches: None → ${BRANCH.name}`],
  [{ field: 'pinHash', isSecret: true }, 'PIN: Changed'],
  [{ field: 'qrisPictureId', oldValue: null, newValue: 'new-id' }, 'QRIS picture: Added'],
  [{ field: 'qrisPictureId', oldValue: 'old-id', newValue: 'new-id' }, 'QRIS picture: Replaced'],
  [{ field: 'logoId', oldValue: 'old-id', newValue: null }, 'Logo: Deleted'],
  [
    { field: 'bankAccountNumber', oldValue: '0123456', newValue: '7654321' },
    'Bank account number: 0123456 → 7654321',
  ],
  [{ field: 'newerField', oldValue: false, newValue: true }, 'Other setting: No → Yes'],
])('shows the change %j', async (change, expected) => {
  await renderActivity([buildActivityEvent({ type: 'settings_change', changes: [change] })]);

  await pressButton(/Settings change/);

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});
