import { sumBy } from '../money';

const isFailed = (record) => record.syncStatus === 'failed';

/** A rejected payload can be malformed. */
const parseAmountField = (value) => (Number.isInteger(value) && value > 0 ? value : 0);

/** Returns the signed cash that an entry added to the drawer. */
export function calculateEntryCash({ entryType, payload }) {
  if (entryType === 'cash_movement') {
    return parseAmountField(payload.amount) * (payload.direction === 'in' ? 1 : -1);
  }
  if (entryType !== 'sale') return 0;
  if (payload.method !== 'cash') return parseAmountField(payload.splitCashAmount);
  return parseAmountField(payload.total) + parseAmountField(payload.tipAmount);
}

/** A failed record that has already been uploaded counts once, through its review. */
export function sumCashAwaitingReview({ shift, sales, cashMovements, reviews }) {
  const shiftReviews = reviews.filter((review) => review.shiftId === shift.id);
  const uploadedIds = new Set(shiftReviews.map((review) => review.clientId));
  const listDeviceOnlyEntries = (entryType, records) =>
    records
      .filter((record) => isFailed(record) && !uploadedIds.has(record.clientId ?? record.id))
      .map((record) => ({ entryType, payload: record, createdAt: record.createdAt }));
  const entries = [
    ...shiftReviews.filter((review) => review.status === 'pending'),
    ...listDeviceOnlyEntries('sale', sales),
    ...listDeviceOnlyEntries('cash_movement', cashMovements),
  ];
  const isBeforeCount = ({ createdAt }) =>
    shift.status !== 'closed' || Date.parse(createdAt) <= Date.parse(shift.closedAt);
  return sumBy(entries.filter(isBeforeCount), calculateEntryCash);
}
