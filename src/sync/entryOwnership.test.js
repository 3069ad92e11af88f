import { ADMIN, BARBER, CASHIER, createErrorResponse } from '../test/builders';
import {
  connectAdmin,
  convertToCounter,
  COUNTER_SHOP,
  getSession,
  revokeCounter,
  startCounter,
  unlockCounter,
} from '../test/counter';
import { getEntries, recordSale } from '../test/sales';
import { startDevice } from '../test/startDevice';

const listSellerIds = ({ server }) =>
  server.getRecords('transactions').map((sale) => sale.cashierId);

async function startCounterWithUnsentSale() {
  const device = await startCounter();
  await device.goOffline();
  await unlockCounter(device, CASHIER);
  await recordSale(device);
  return device;
}

async function startRevokedCounter() {
  const device = await startCounterWithUnsentSale();
  await revokeCounter(device);
  await device.goOnline();
  return device;
}

describe('a counter', () => {
  test("sends each entry in its author's name, whoever is at the counter", async () => {
    const device = await startCounterWithUnsentSale();
    await unlockCounter(device, ADMIN);
    await recordSale(device);
    await unlockCounter(device, BARBER);

    await device.goOnline();

    expect(listSellerIds(device)).toEqual([CASHIER.id, ADMIN.id]);
    expect(getEntries(device)).toEqual([]);
  });

  test('sends its entries while nobody has unlocked it', async () => {
    const device = await startCounterWithUnsentSale();
    await device.restart();

    await device.goOnline();

    expect(listSellerIds(device)).toEqual([CASHIER.id]);
  });

  test("uploads a deactivated operator's sale for review, and stays a counter", async () => {
    const device = await startCounterWithUnsentSale();
    device.server.saveRecord('staff', { ...CASHIER, active: false });

    await device.goOnline();

    expect(device.server.getRecords('reviews')).toMatchObject([{ staffId: CASHIER.id }]);
    expect(getSession(device)).toMatchObject({ status: 'signedIn', isLocked: true });
  });

  test('sends the entries that someone left on the device before it became one', async () => {
    const device = await startDevice({ ...COUNTER_SHOP, role: 'cashier' });
    await device.goOffline();
    await recordSale(device);
    await device.runtime.sessionActions.signOut();
    await device.goOnline();
    await device.signIn('admin');

    await convertToCounter(device);

    expect(listSellerIds(device)).toEqual([CASHIER.id]);
  });

  test("resends a sale that a restore lost in its author's name", async () => {
    const device = await startCounterWithUnsentSale();
    const restoreBackup = device.server.createBackup();
    await device.goOnline();
    await device.restart();

    restoreBackup();
    await device.sync();

    expect(listSellerIds(device)).toEqual([CASHIER.id]);
  });

  test('reports the entries that the server did not take', async () => {
    const device = await startCounterWithUnsentSale();
    device.server.stubRoute('POST /transactions', createErrorResponse(503, 'busy', 'Busy.'));

    await device.goOnline();

    const { data } = await (await connectAdmin(device)).get('/devices');
    expect(data.items).toMatchObject([{ unsentCount: 1 }]);
  });
});

describe('a revoked counter', () => {
  test("keeps its entries, also from their author's own sign-in", async () => {
    const device = await startRevokedCounter();

    await device.signIn('cashier');

    expect(getEntries(device)).toMatchObject([{ status: 'pending' }]);
  });

  test("has its entries uploaded by an Admin in their authors' names", async () => {
    const device = await startRevokedCounter();
    await device.signIn('admin');

    await device.runtime.outboxActions.uploadCounterEntries();

    expect(listSellerIds(device)).toEqual([CASHIER.id]);
    expect(getEntries(device)).toEqual([]);
  });
});
