import { REQUEST_TIMEOUT_MS } from '../api/client';
import { StorageError } from '../api/errors';
import { buildVoucher, CASHIER, createErrorResponse } from '../test/builders';
import {
  buildSale,
  getEntries,
  OPEN_SHIFT,
  recordSale,
  startCashierDevice,
  startOfflineDevice,
} from '../test/sales';
import { RECEIPT_NUMBER_TIMEOUT_MS } from './outboxActions';

const VOUCHER = buildVoucher();
const ERROR_RESPONSE = createErrorResponse(422, 'voucher_used_up', 'This voucher is used up.');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('recordSale', () => {
  test('queues one sale for a double tap on Confirm', async () => {
    const device = await startOfflineDevice();
    const { outboxActions } = device.runtime;
    const sale = buildSale();

    await Promise.all([outboxActions.recordSale(sale), outboxActions.recordSale(sale)]);

    expect(getEntries(device)).toHaveLength(1);
  });

  test('does not send a clientId again after it has synced', async () => {
    const device = await startCashierDevice();
    const { clientId } = await recordSale(device);
    await device.sync();

    await recordSale(device, { clientId });
    await device.sync();

    expect(device.server.getRequests('POST /transactions')).toHaveLength(1);
  });

  test('rejects and sends nothing when the storage write fails', async () => {
    const device = await startCashierDevice();
    device.adapters.keyValueStorage.failsWrites = true;

    await expect(recordSale(device)).rejects.toThrow(StorageError);
    await device.sync();

    expect(device.server.getRequests('POST /transactions')).toEqual([]);
  });

  test('does not wait for the server on a plain sale', async () => {
    const device = await startCashierDevice();
    device.network.setSwitches({ delayMs: 2_000 });

    const sale = await recordSale(device);

    expect(sale).toMatchObject({ receiptNo: null, syncStatus: 'pending' });
  });
});

describe('a sale with a voucher or points', () => {
  test('resolves with the receipt number when the server accepts it', async () => {
    const device = await startCashierDevice({ vouchers: [VOUCHER] });

    const sale = await recordSale(device, { voucherId: VOUCHER.id });

    expect(sale.receiptNo).toMatch(/-0001$/);
  });

  test.each([{ voucherId: VOUCHER.id }, { pointsRedeemed: 10 }])(
    'is deleted when the server rejects %j',
    async (fields) => {
      const device = await startCashierDevice();
      device.server.stubRoute('POST /transactions', ERROR_RESPONSE);

      await expect(recordSale(device, fields)).rejects.toMatchObject(ERROR_RESPONSE.body);

      expect(getEntries(device)).toEqual([]);
    },
  );

  test('stays in the outbox after a timeout', async () => {
    const device = await startCashierDevice();
    device.network.setSwitches({ delayMs: REQUEST_TIMEOUT_MS });

    const result = recordSale(device, { voucherId: VOUCHER.id });
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await result).toMatchObject({ syncStatus: 'pending' });
  });

  test('goes to review when it is rejected after its receipt was shown', async () => {
    const device = await startOfflineDevice();
    await recordSale(device, { voucherId: VOUCHER.id });
    device.server.stubRoute('POST /transactions', ERROR_RESPONSE);

    await device.goOnline();

    expect(device.server.getRecords('reviews')).toMatchObject([{ errorCode: 'voucher_used_up' }]);
  });
});

describe('waitForReceiptNumber', () => {
  async function waitWithDelay(delayMs) {
    const device = await startCashierDevice();
    device.network.setSwitches({ delayMs });
    const { clientId } = await recordSale(device);
    const result = device.runtime.outboxActions.waitForReceiptNumber(clientId);
    await jest.advanceTimersByTimeAsync(RECEIPT_NUMBER_TIMEOUT_MS);
    return result;
  }

  test('returns the final number when the server responds in time', async () => {
    expect((await waitWithDelay(1_500)).receiptNo).toMatch(/-0001$/);
  });

  test('returns the provisional sale when the server is slower', async () => {
    expect((await waitWithDelay(5_000)).receiptNo).toBeNull();
  });
});

test('queues one close for a shift that is closed twice', async () => {
  const device = await startOfflineDevice();
  const fields = { shiftId: OPEN_SHIFT.id, countedCash: 100_000 };

  await device.runtime.outboxActions.closeShift(fields);
  await device.runtime.outboxActions.closeShift(fields);

  expect(getEntries(device)).toHaveLength(1);
});

describe('entries of a cashier who signed out', () => {
  async function leaveSaleAndSignIn(role) {
    const device = await startOfflineDevice();
    await recordSale(device);
    await device.runtime.sessionActions.signOut();
    await device.restart();
    await device.goOnline();
    await device.signIn(role);
    return device;
  }

  test('are sent when that cashier signs in again', async () => {
    const device = await leaveSaleAndSignIn('cashier');

    expect(device.server.getRecords('transactions')).toHaveLength(1);
  });

  test("are never sent under another user's name", async () => {
    const device = await leaveSaleAndSignIn('admin');

    expect(device.server.getRequests('POST /transactions')).toEqual([]);
    expect(getEntries(device)).toMatchObject([{ status: 'pending' }]);
  });

  test("can be sent to review by an Admin, in the cashier's name", async () => {
    const device = await leaveSaleAndSignIn('admin');

    await device.runtime.outboxActions.sendEntriesToReview(CASHIER.id);

    expect(device.server.getRecords('reviews')).toMatchObject([
      { staffId: CASHIER.id, errorCode: 'left_on_device' },
    ]);
  });
});
