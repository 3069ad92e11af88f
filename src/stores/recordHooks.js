import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { compareNames } from '../domain/text';
import { useRuntime } from '../runtime/RuntimeContext';
import {
  applySalesToStockLevel,
  applySalesToTicket,
  applySalesToVoucher,
  findLocalSale,
  findOpenShift,
  listLocalCashMovements,
  listLocalCustomers,
  listLocalSales,
  listLocalShifts,
  listUncountedSales,
  sortNewestFirst,
} from '../sync/localRecords';
import { useFilteredEntries } from '../sync/syncHooks';
import { useActiveBranch, useCurrentStaff } from './sessionHooks';

function useSnapshotField(name) {
  return useStore(useRuntime().recordsStore, (state) => state[name]);
}

function useOwnEntries(...types) {
  return useFilteredEntries(
    (entry, staff) => entry.staffId === staff.id && types.includes(entry.type),
  );
}

/**
 * Returns the unsynced sales whose payload `isRelevant`, so that no other sale re-renders the
 * caller. Includes the pending sales that other users left on this device.
 */
function useUncountedSales(isRelevant) {
  const entries = useFilteredEntries(
    (entry, staff) =>
      entry.type === 'sale' &&
      (entry.staffId === staff.id || entry.status === 'pending') &&
      isRelevant(entry.payload),
  );
  return useStore(
    useRuntime().recordsStore,
    useShallow(({ transactions }) => listUncountedSales(entries, transactions)),
  );
}

function applySales(records, sales, applySalesToRecord) {
  return sales.length > 0 ? records.map((record) => applySalesToRecord(record, sales)) : records;
}

/** Follows a shift that was opened on this device and then merged into the server's open shift. */
function useMergedShiftId(shiftId) {
  return useStore(useRuntime().outboxStore, (state) => state.mergedShiftIds[shiftId] ?? shiftId);
}

function useRecordsOfShift(records, shiftId) {
  const id = useMergedShiftId(shiftId);
  return useMemo(() => records.filter((record) => record.shiftId === id), [records, id]);
}

/** Returns false until the first pull after sign-in has finished. */
export const useHasRecords = () => useSnapshotField('hasRecords');
export const useBusiness = () => useSnapshotField('business');
export const useBranches = () => useSnapshotField('branches');
export const useStaffList = () => useSnapshotField('staff');
export const useServices = () => useSnapshotField('services');

/** Returns the active staff who perform services in the active branch, by name. */
export function useBarbers() {
  const staffList = useStaffList();
  const branchId = useActiveBranch()?.id;
  return useMemo(
    () =>
      staffList
        .filter((staff) => staff.active && staff.performsServices)
        .filter((staff) => staff.role === 'admin' || staff.branchIds.includes(branchId))
        .sort(compareNames),
    [staffList, branchId],
  );
}

export function useCustomers() {
  const customers = useSnapshotField('customers');
  const entries = useOwnEntries('create_customer');
  return useMemo(() => listLocalCustomers(customers, entries), [customers, entries]);
}

export function useCustomer(customerId) {
  const customers = useCustomers();
  return useMemo(() => {
    if (!customerId) return null;
    return customers.find((customer) => customer.id === customerId) ?? null;
  }, [customers, customerId]);
}

/** `usedCount` includes this device's unsynced sales, except `excludedClientId`. */
export function useVouchers({ excludedClientId } = {}) {
  const vouchers = useSnapshotField('vouchers');
  const uncountedSales = useUncountedSales(({ voucherId }) => Boolean(voucherId));
  return useMemo(() => {
    const sales = uncountedSales.filter((sale) => sale.id !== excludedClientId);
    return applySales(vouchers, sales, applySalesToVoucher);
  }, [vouchers, uncountedSales, excludedClientId]);
}

/** `quantity` is net of this device's unsynced sales. */
export function useStockLevels() {
  const stockLevels = useSnapshotField('stockLevels');
  const stockedIds = new Set(stockLevels.map((level) => level.serviceId));
  const sales = useUncountedSales(({ lines }) =>
    lines.some((line) => stockedIds.has(line.serviceId)),
  );
  return useMemo(
    () => applySales(stockLevels, sales, applySalesToStockLevel),
    [stockLevels, sales],
  );
}

/** Returns today's tickets of the active branch, by number. */
export function useQueueTickets() {
  const { clock, syncStore } = useRuntime();
  const queue = useSnapshotField('queue');
  const branch = useActiveBranch();
  const sales = useUncountedSales(({ queueTicketIds }) => queueTicketIds?.length > 0);
  // Every sync attempt updates `syncStore`, so the date also rolls over on an idle screen.
  const today = useStore(syncStore, () => branch && clock.getToday(branch.timeZone));
  return useMemo(
    () =>
      applySales(queue, sales, applySalesToTicket)
        .filter((ticket) => ticket.branchId === branch?.id && ticket.date === today)
        .sort((first, second) => first.number - second.number),
    [queue, sales, branch, today],
  );
}

/** Returns the user's open and recently closed shifts, newest first. */
export function useLocalShifts() {
  const shifts = useSnapshotField('shifts');
  const entries = useOwnEntries('open_shift', 'close_shift');
  return useMemo(() => listLocalShifts(shifts, entries), [shifts, entries]);
}

export function useOpenShift() {
  const staffId = useCurrentStaff()?.id;
  const branchId = useActiveBranch()?.id;
  return findOpenShift(useLocalShifts(), { staffId, branchId });
}

export function useLocalShift(shiftId) {
  const id = useMergedShiftId(shiftId);
  return useLocalShifts().find((shift) => shift.id === id) ?? null;
}

/** Returns every sale that is readable offline, newest first. */
export function useLocalSales() {
  const receipts = useSnapshotField('receipts');
  const transactions = useSnapshotField('transactions');
  const entries = useOwnEntries('sale');
  return useMemo(
    () => listLocalSales({ receipts, transactions }, entries),
    [receipts, transactions, entries],
  );
}

export function useLocalSale(clientId) {
  const receipts = useSnapshotField('receipts');
  const transactions = useSnapshotField('transactions');
  return findLocalSale({ receipts, transactions }, useOwnEntries('sale'), clientId);
}

export function useShiftSales(shiftId) {
  return useRecordsOfShift(useLocalSales(), shiftId);
}

export function useShiftCashMovements(shiftId) {
  const pulled = useSnapshotField('cashMovements');
  const entries = useOwnEntries('cash_movement');
  const cashMovements = useMemo(() => listLocalCashMovements(pulled, entries), [pulled, entries]);
  return useRecordsOfShift(cashMovements, shiftId);
}

/** Returns the user's own reviews, or all of them for an Admin, newest first. */
export function useReviews() {
  const reviews = useSnapshotField('reviews');
  return useMemo(() => sortNewestFirst(reviews), [reviews]);
}

export function usePendingReviewCount() {
  return useSnapshotField('reviews').filter((review) => review.status === 'pending').length;
}
