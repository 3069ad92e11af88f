import { BRANCH_ID, createSequentialId, defineBuilder, getTimestamp, getToday } from './defaults';
import { CASHIER } from './team';

export const buildShift = defineBuilder(() => ({
  branchId: BRANCH_ID,
  cashierId: CASHIER.id,
  cashierName: CASHIER.name,
  isShared: false,
  businessDate: getToday(),
  openedAt: getTimestamp(),
  openingCash: 100_000,
  status: 'open',
  closedAt: null,
  closedById: null,
  countedCash: null,
  closeReason: null,
  summary: null,
  adjustedSummary: null,
}));

export const buildShiftAdjustment = defineBuilder(() => ({
  kind: 'sale',
  createdAt: getTimestamp(),
  salesAmount: 0,
  cashAmount: 0,
  cashAfterCount: 0,
  itemNames: ['Haircut'],
  method: 'cash',
  tipAmount: 0,
}));

export const buildCashMovement = defineBuilder(() => ({
  shiftId: createSequentialId(),
  branchId: BRANCH_ID,
  direction: 'out',
  amount: 20_000,
  category: 'expense',
  note: '',
  staffId: null,
  cashierId: CASHIER.id,
  createdAt: getTimestamp(),
}));
