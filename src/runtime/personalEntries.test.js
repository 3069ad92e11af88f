import { getEntries, recordSale, startCashierDevice } from '../test/sales';
import { BARBER, CASHIER, createErrorResponse } from '../test/builders';

const UNAVAILABLE = createErrorResponse(503, 'database_unavailable', 'Try again.');

async function deleteAccount({ runtime, server }) {
  server.stubRoute('POST /auth/delete-account', {});
  await runtime.sessionActions.deleteAccount({ password: 'my-password' });
}

test("removes the user's acknowledged entries in every business, and nobody else's", async () => {
  const device = await startCashierDevice();
  const { acknowledgedEntries } = device.runtime;
  const ownIds = [CASHIER.id, 'staff-id-in-another-business'];
  device.server.stubRoute('GET /auth/memberships', {
    items: ownIds.map((staffId) => ({ staffId })),
  });
  for (const staffId of [...ownIds, BARBER.id]) {
    await acknowledgedEntries.addEntry({ id: staffId, staffId, acknowledgedAt: Date.now() });
  }

  await deleteAccount(device);

  expect(await acknowledgedEntries.listEntries()).toMatchObject([{ staffId: BARBER.id }]);
});

test('keeps an unsent sale, but not an unsent position', async () => {
  const device = await startCashierDevice();
  device.server.stubRoute('POST /transactions', UNAVAILABLE);
  device.server.stubRoute('POST /attendance/clock', UNAVAILABLE);
  await recordSale(device);
  const clockIn = { action: 'in', lat: -6.2, lng: 106.8, formatDateTime: String };
  await device.runtime.outboxActions.enqueueEntry('attendance', clockIn);
  expect(getEntries(device)).toHaveLength(2);

  await deleteAccount(device);

  expect(getEntries(device)).toMatchObject([{ type: 'sale' }]);
});
