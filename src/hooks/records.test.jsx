import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  BARBER,
  buildCustomer,
  buildQueueTicket,
  buildStaff,
  buildStockLevel,
  buildVoucher,
  CASHIER,
} from '../test/builders';
import { recordHookValues } from '../test/recordHookValues';
import {
  HAIRCUT,
  OPEN_SHIFT,
  recordSale,
  startCashierDevice,
  startOfflineDevice,
} from '../test/sales';
import { useCustomers } from './customers';
import { useQueueTickets } from './queue';
import { useOpenShift, useShiftSales } from './shifts';
import { useBarbers } from './staff';
import { useStockLevels } from './stock';
import { useVouchers } from './vouchers';

describe('useCustomers', () => {
  test('includes a customer added offline', async () => {
    const device = await startOfflineDevice();
    const values = await recordHookValues(device, useCustomers);

    await act(() => device.runtime.outboxActions.createCustomer({ name: 'Rudi' }));

    expect(values.at(-1)).toMatchObject([{ name: 'Rudi', pointsBalance: 0 }]);
  });

  test('does not render again for a walk-in sale and its sync', async () => {
    const device = await startCashierDevice({ customers: [buildCustomer()] });
    const values = await recordHookValues(device, useCustomers);

    await act(() => recordSale(device));
    await act(device.sync);

    expect(values).toHaveLength(1);
  });

  test('updates when the app returns to the foreground', async () => {
    const device = await startCashierDevice();
    const values = await recordHookValues(device, useCustomers);
    const customer = device.server.saveRecord('customers', buildCustomer());
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

    await act(async () => handleAppStateChange('active'));

    expect(values.at(-1)).toEqual([customer]);
  });
});

describe('useOpenShift', () => {
  const closeShift = ({ runtime }) =>
    runtime.outboxActions.closeShift({ shiftId: OPEN_SHIFT.id, countedCash: 0 });

  test('returns a shift opened offline', async () => {
    const device = await startOfflineDevice({ shifts: [] });
    const values = await recordHookValues(device, useOpenShift);

    await act(() => device.runtime.outboxActions.openShift({ openingCash: 75_000 }));

    expect(values.at(-1)).toMatchObject({ openingCash: 75_000, syncStatus: 'pending' });
  });

  test('returns null after an offline close', async () => {
    const device = await startOfflineDevice();
    const values = await recordHookValues(device, useOpenShift);

    await act(() => closeShift(device));

    expect(values.at(-1)).toBeNull();
  });

  test('returns the shift again when its close is rejected', async () => {
    const device = await startCashierDevice();
    const values = await recordHookValues(device, useOpenShift);
    device.network.setSwitches({ isRejectingWrites: true });

    await act(() => closeShift(device));
    await act(device.sync);

    expect(values.at(-1).id).toBe(OPEN_SHIFT.id);
  });
});

test('useShiftSales replaces a pending sale with the recorded one', async () => {
  const device = await startOfflineDevice();
  await recordSale(device);
  const values = await recordHookValues(device, function useSales() {
    return useShiftSales(OPEN_SHIFT.id);
  });

  await act(device.goOnline);

  expect(values[0]).toMatchObject([{ receiptNo: null, syncStatus: 'pending' }]);
  expect(values.at(-1)).toMatchObject([{ receiptNo: expect.any(String), syncStatus: 'synced' }]);
});

test('useVouchers counts a use once, both before and after it syncs', async () => {
  const voucher = buildVoucher({ usedCount: 4 });
  const device = await startOfflineDevice({ vouchers: [voucher] });
  await recordSale(device, { voucherId: voucher.id });
  const values = await recordHookValues(device, useVouchers);

  await act(device.goOnline);

  expect(new Set(values.map(([{ usedCount }]) => usedCount))).toEqual(new Set([5]));
});

test('useVouchers leaves out the use by excludedClientId', async () => {
  const voucher = buildVoucher({ usedCount: 4 });
  const device = await startOfflineDevice({ vouchers: [voucher] });
  await recordSale(device, { voucherId: voucher.id });
  const { clientId } = await recordSale(device, { voucherId: voucher.id });

  const values = await recordHookValues(device, function useCartVouchers() {
    return useVouchers({ excludedClientId: clientId });
  });

  expect(values.at(-1)).toMatchObject([{ usedCount: 5 }]);
});

test('useStockLevels subtracts pending sales', async () => {
  const stockLevels = [buildStockLevel({ serviceId: HAIRCUT.id, quantity: 10 })];
  const device = await startOfflineDevice({ stockLevels });
  await recordSale(device);

  const values = await recordHookValues(device, useStockLevels);

  expect(values.at(-1)).toMatchObject([{ quantity: 9 }]);
});

test('useQueueTickets shows the ticket of a pending sale as done', async () => {
  const ticket = buildQueueTicket({ status: 'in_service' });
  const device = await startOfflineDevice({ queue: [ticket] });
  await recordSale(device, { queueTicketIds: [ticket.id] });

  const values = await recordHookValues(device, useQueueTickets);

  expect(values.at(-1)).toMatchObject([{ status: 'done' }]);
});

test('useBarbers leaves out inactive barbers and those of other branches', async () => {
  const staff = [CASHIER, BARBER, buildStaff({ active: false }), buildStaff({ branchIds: [] })];
  const device = await startCashierDevice({ staff });

  const values = await recordHookValues(device, useBarbers);

  expect(values.at(-1)).toEqual([BARBER]);
});
