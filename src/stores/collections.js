/**
 * The collections of records on the device. All but `receipts` come from `GET /sync`.
 *
 * - `chunkSize`: records per storage value, under 1 MB even if each is as large as the API allows.
 * - `isSentWhole`: a pull replaces all of its records, or sends null to keep them.
 * - `getKey`: identifies a record whose `id` the device cannot know before a pull.
 */
export const COLLECTIONS = {
  branches: { chunkSize: 200 },
  staff: { chunkSize: 100 },
  services: { chunkSize: 100 },
  customers: { chunkSize: 200 },
  vouchers: { chunkSize: 200 },
  queue: { chunkSize: 100 },
  bookings: { chunkSize: 100 },
  timeOff: { chunkSize: 200 },
  colleagueIntervals: { chunkSize: 200, isSentWhole: true },
  openAttendance: { chunkSize: 200, isSentWhole: true },
  shifts: { chunkSize: 1 },
  transactions: { chunkSize: 8, getKey: (sale) => sale.clientId },
  cashMovements: { chunkSize: 200 },
  voidedCashMovements: { chunkSize: 100 },
  refunds: { chunkSize: 8 },
  wageBalances: { chunkSize: 10, isSentWhole: true },
  stockLevels: { chunkSize: 200, getKey: (level) => `${level.branchId}/${level.serviceId}` },
  reviews: { chunkSize: 10 },
  /** The recorded sales of this device. */
  receipts: { chunkSize: 8, getKey: (sale) => sale.clientId },
};

export function getRecordKey(collection, record) {
  return COLLECTIONS[collection].getKey?.(record) ?? record.id;
}
