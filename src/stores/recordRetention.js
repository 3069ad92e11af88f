import { sortNewestFirst } from '../domain/history';
import { isTicketFinished } from '../domain/queue/queue';

export const MAX_RECEIPT_COUNT = 500;
export const MAX_CLOSED_SHIFT_COUNT = 3;

/** Two days cover "today" in every time zone. */
const QUEUE_RETENTION_MS = 2 * 24 * 60 * 60 * 1000;

/** Returns, by collection, the records that the server no longer updates and no screen needs. */
export function findExpiredRecords(
  {
    shifts,
    transactions,
    cashMovements,
    voidedCashMovements,
    refunds,
    queue,
    bookings,
    timeOff,
    receipts,
  },
  now,
) {
  const closedShifts = shifts.filter((shift) => shift.status === 'closed');
  const expiredShifts = sortNewestFirst(closedShifts, 'closedAt').slice(MAX_CLOSED_SHIFT_COUNT);
  const keptShiftIds = new Set(
    shifts.filter((shift) => !expiredShifts.includes(shift)).map((shift) => shift.id),
  );
  const hasNoShift = (record) => !keptShiftIds.has(record.shiftId);
  const hasExpired = ({ endsAt }) => now - Date.parse(endsAt) > QUEUE_RETENTION_MS;
  return {
    shifts: expiredShifts,
    transactions: transactions.filter(hasNoShift),
    cashMovements: cashMovements.filter(hasNoShift),
    voidedCashMovements: voidedCashMovements.filter(hasNoShift),
    refunds: refunds.filter(hasNoShift),
    queue: queue.filter(
      (ticket) =>
        isTicketFinished(ticket) && now - Date.parse(ticket.finishedAt) > QUEUE_RETENTION_MS,
    ),
    bookings: bookings.filter(hasExpired),
    timeOff: timeOff.filter(hasExpired),
    receipts:
      receipts.length > MAX_RECEIPT_COUNT ? sortNewestFirst(receipts).slice(MAX_RECEIPT_COUNT) : [],
  };
}
