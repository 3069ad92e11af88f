// Local state is the union, by id, of the pulled snapshot and the outbox entries of one user.
import { sumBy } from '../domain/money';

const markedRecords = new WeakMap();

/** Returns `record` with `syncStatus`: the same object each time, so that list rows can memoize. */
function addSyncStatus(record, syncStatus) {
  if (markedRecords.get(record)?.syncStatus !== syncStatus) {
    markedRecords.set(record, { ...record, syncStatus });
  }
  return markedRecords.get(record);
}

/** A pulled record replaces the entry's, because it also reflects later changes such as a void. */
function mergeRecords({ records, entries, type, key = 'id' }) {
  const merged = new Map();
  for (const entry of entries) {
    if (entry.type === type)
      merged.set(entry.record[key], addSyncStatus(entry.record, entry.status));
  }
  for (const record of records) merged.set(record[key], addSyncStatus(record, 'synced'));
  return [...merged.values()];
}

export function sortNewestFirst(records, field = 'createdAt') {
  return [...records].sort((first, second) => Date.parse(second[field]) - Date.parse(first[field]));
}

export function listLocalSales({ receipts, transactions }, entries) {
  const records = [...receipts, ...transactions];
  return sortNewestFirst(mergeRecords({ records, entries, type: 'sale', key: 'clientId' }));
}

export function findLocalSale({ receipts, transactions }, entries, clientId) {
  const [sale] = mergeRecords({
    records: [...receipts, ...transactions].filter((record) => record.clientId === clientId),
    entries: entries.filter((entry) => entry.id === clientId),
    type: 'sale',
    key: 'clientId',
  });
  return sale ?? null;
}

export function listLocalCashMovements(cashMovements, entries) {
  return sortNewestFirst(mergeRecords({ records: cashMovements, entries, type: 'cash_movement' }));
}

/** A failed close is ignored, because the shift is still open on the server. */
export function findCloseEntry(entries, shiftId) {
  return entries.find(
    (entry) =>
      entry.type === 'close_shift' && entry.shiftId === shiftId && entry.status !== 'failed',
  );
}

export function listLocalShifts(shifts, entries) {
  const localShifts = mergeRecords({ records: shifts, entries, type: 'open_shift' }).map(
    (shift) => {
      const closeEntry = findCloseEntry(entries, shift.id);
      if (!closeEntry || shift.status === 'closed') return shift;
      return { ...shift, ...closeEntry.record, syncStatus: closeEntry.status };
    },
  );
  return sortNewestFirst(localShifts, 'openedAt');
}

export function findOpenShift(localShifts, { staffId, branchId }) {
  const isMatch = (shift) =>
    shift.status === 'open' && shift.cashierId === staffId && shift.branchId === branchId;
  return localShifts.find(isMatch) ?? null;
}

/** Returns `customers` itself when the outbox adds none, so that derived data stays memoized. */
export function listLocalCustomers(customers, entries) {
  const addedCustomers = entries
    .filter((entry) => entry.type === 'create_customer')
    .filter((entry) => !customers.some((customer) => customer.id === entry.id))
    .map((entry) => addSyncStatus(entry.record, entry.status));
  return addedCustomers.length > 0 ? [...customers, ...addedCustomers] : customers;
}

/** Returns the sale entries whose effects the snapshot does not include yet. */
export function listUncountedSales(entries, transactions) {
  const pulledIds = new Set(transactions.map((transaction) => transaction.clientId));
  return entries.filter((entry) => entry.status !== 'failed' && !pulledIds.has(entry.id));
}

export function applySalesToVoucher(voucher, sales) {
  const useCount = sales.filter((sale) => sale.payload.voucherId === voucher.id).length;
  return useCount > 0 ? { ...voucher, usedCount: voucher.usedCount + useCount } : voucher;
}

export function applySalesToStockLevel(stockLevel, sales) {
  const lines = sales
    .filter((sale) => sale.branchId === stockLevel.branchId)
    .flatMap((sale) => sale.payload.lines)
    .filter((line) => line.serviceId === stockLevel.serviceId);
  const soldCount = sumBy(lines, (line) => line.qty);
  return soldCount > 0 ? { ...stockLevel, quantity: stockLevel.quantity - soldCount } : stockLevel;
}

export function applySalesToTicket(ticket, sales) {
  const isPaid = sales.some((sale) => sale.payload.queueTicketIds?.includes(ticket.id));
  return isPaid && ticket.status !== 'cancelled' ? { ...ticket, status: 'done' } : ticket;
}
