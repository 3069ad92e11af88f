import { BRANCH_ID, createSequentialId, defineBuilder, getTimestamp } from './defaults';
import { CASHIER } from './team';

export const buildReview = defineBuilder(({ errorMessage = 'This shift is already closed.' }) => ({
  clientId: createSequentialId(),
  entryType: 'sale',
  staffId: CASHIER.id,
  staffName: CASHIER.name,
  branchId: BRANCH_ID,
  shiftId: null,
  payload: { lines: [], total: 50_000, method: 'cash', amountPaid: 50_000 },
  amount: 50_000,
  errorCode: 'shift_closed',
  errorMessage,
  cause: { en: errorMessage, id: errorMessage },
  status: 'pending',
  resolutionReason: null,
  transactionId: null,
  createdAt: getTimestamp(),
  resolvedAt: null,
}));
