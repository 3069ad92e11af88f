import { sortNewestFirst } from '../domain/history';
import { buildLocalShiftDetail } from '../domain/shifts/shiftSummary';
import { findOpenShift, listLocalCashMovements, listLocalShifts } from '../sync/localRecords';
import { useActiveBranch } from './branches';
import { useLocalRecords } from './records';
import { useApiMutation, useApiQuery, usePagedQuery } from './requests';
import { useReviews } from './reviews';
import { useRuntime } from './runtime';
import { useCurrentStaff } from './session';
import { useLocalSales } from './transactions';
import { useStore } from './useStore';

/** @typedef {import('../api/schema').components['schemas']['ShiftClose']} ShiftClose */

export const SHIFTS_KEY = ['shifts'];

/** @param {import('../api/schema').operations['list_shifts']['parameters']['query']} params */
export function useShifts(params, options) {
  return usePagedQuery({ queryKey: [...SHIFTS_KEY, 'list'], path: '/shifts', params, ...options });
}

export function useShift(shiftId, options) {
  return useApiQuery({
    queryKey: [...SHIFTS_KEY, 'detail', shiftId],
    path: `/shifts/${shiftId}`,
    ...options,
  });
}

/** For an Admin. The user's own shift closes through the outbox, behind its queued sales. */
export function useCloseOtherShift() {
  return useApiMutation({
    /** @param {ShiftClose} body */
    request: (apiClient, body) => apiClient.post('/shifts/close', body),
    invalidates: [SHIFTS_KEY],
  });
}

/** Follows a shift that was opened on this device and then merged into the server's open shift. */
function useMergedShiftId(shiftId) {
  return useStore(useRuntime().outboxStore, (state) => state.mergedShiftIds[shiftId] ?? shiftId);
}

function useRecordsOfShift(records, shiftId) {
  const id = useMergedShiftId(shiftId);
  return records.filter((record) => record.shiftId === id);
}

/** Returns the user's open and recently closed shifts, newest first. */
export function useLocalShifts() {
  const shifts = useLocalRecords('shifts');
  return listLocalShifts(shifts);
}

export function useOpenShift() {
  const staffId = useCurrentStaff()?.id;
  const branchId = useActiveBranch()?.id;
  return findOpenShift(useLocalShifts(), { staffId, branchId });
}

/** Returns what the active branch's last closing left in the drawer, or null if that is unknown. */
export function useLeftCash() {
  const branchId = useActiveBranch().id;
  const { data: serverClosing } = useApiQuery({
    queryKey: [...SHIFTS_KEY, 'lastClosing'],
    path: '/shifts/last-closing',
    params: { branch: branchId },
  });
  const localShifts = useLocalShifts().filter((shift) => shift.branchId === branchId);
  const closings = [serverClosing, ...localShifts].filter((each) =>
    Number.isFinite(each?.leftCash),
  );
  return sortNewestFirst(closings, 'closedAt')[0]?.leftCash ?? null;
}

export function useLocalShift(shiftId) {
  const id = useMergedShiftId(shiftId);
  return useLocalShifts().find((shift) => shift.id === id) ?? null;
}

export function useShiftSales(shiftId) {
  return useRecordsOfShift(useLocalSales(), shiftId);
}

export function useHasShiftSale(shiftId, cashierId) {
  const id = useMergedShiftId(shiftId);
  const isMatch = (sale) => sale.shiftId === id && sale.cashierId === cashierId;
  return useStore(
    useRuntime().localRecordsStore,
    ({ receipts, transactions }) => transactions.some(isMatch) || receipts.some(isMatch),
  );
}

export function useShiftCashMovements(shiftId) {
  const records = useLocalRecords('cashMovements');
  const voidedRecords = useLocalRecords('voidedCashMovements');
  const cashMovements = listLocalCashMovements([...records, ...voidedRecords]);
  return useRecordsOfShift(cashMovements, shiftId);
}

/** Returns the shift with its summary, or null if it is not on this device. */
export function useLocalShiftDetail(shiftId) {
  const shift = useLocalShift(shiftId);
  const sales = useShiftSales(shiftId);
  const cashMovements = useShiftCashMovements(shiftId);
  const refunds = useRecordsOfShift(useLocalRecords('refunds'), shiftId);
  const reviews = useReviews();
  return shift && buildLocalShiftDetail({ shift, sales, cashMovements, refunds, reviews });
}

/**
 * Returns a query result for any shift. Until the user's own shift is closed on the server, `data`
 * comes from the device, which also holds the outbox. Afterwards the server adds its adjustments.
 */
export function useShiftDetail(shiftId) {
  const localShift = useLocalShiftDetail(shiftId);
  const isServerComplete =
    !localShift || (localShift.status === 'closed' && localShift.syncStatus === 'synced');
  const { data, error, refetch } = useShift(localShift?.id ?? shiftId, {
    enabled: isServerComplete,
  });

  if (!isServerComplete) return { data: localShift };
  // A cached response may predate the close.
  return { data: data?.status === 'closed' ? data : (localShift ?? data), error, refetch };
}
