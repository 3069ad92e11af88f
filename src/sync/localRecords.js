// Selectors over the state of `localRecordsStore`.
import { sortNewestFirst } from '../domain/history';
import { canUseShift } from '../domain/shifts/sharedDrawer';

const syncedRecords = new WeakMap();

/** Marks a pulled record as synced. Returns the same object each time, so that rows can memoize. */
function addSyncStatus(record) {
  if (record.syncStatus) return record;
  if (!syncedRecords.has(record)) syncedRecords.set(record, { ...record, syncStatus: 'synced' });
  return syncedRecords.get(record);
}

/** A pulled transaction replaces its receipt, because it also reflects a later void. */
export function listLocalSales({ receipts, transactions }) {
  const sales = new Map([...receipts, ...transactions].map((sale) => [sale.clientId, sale]));
  return sortNewestFirst([...sales.values()].map(addSyncStatus));
}

export function findLocalSale({ receipts, transactions }, clientId) {
  const sale = [...transactions, ...receipts].find((record) => record.clientId === clientId);
  return sale ? addSyncStatus(sale) : null;
}

export function listLocalCashMovements(cashMovements) {
  return sortNewestFirst(cashMovements.map(addSyncStatus));
}

export function listLocalShifts(shifts) {
  return sortNewestFirst(shifts.map(addSyncStatus), 'openedAt');
}

/** A personal shift from before the drawer was shared comes first, until it is closed. */
export function findOpenShift(localShifts, { staffId, branchId }) {
  const openShifts = localShifts.filter(
    (shift) =>
      shift.status === 'open' && shift.branchId === branchId && canUseShift(shift, staffId),
  );
  return openShifts.find((shift) => !shift.isShared) ?? openShifts[0] ?? null;
}

/** Whether the outbox entry exists only on this device: the server has no record or review of it. */
export function isUnsentEntry(entry, reviews) {
  if (entry.status === 'failed') return !reviews.some(({ clientId }) => clientId === entry.id);
  return entry.status === 'pending';
}
