import { LIMITS } from '../limits';

const BANKNOTE_STEPS = [5_000, 10_000, 50_000, 100_000];

/** A null `cashReceived` means the exact amount. */
export const DEFAULT_PAYMENT_INPUT = {
  method: 'cash',
  cashReceived: null,
  isSplit: false,
  splitCashAmount: null,
};

/** Returns the round amounts above `amountDue` that a customer is likely to hand over, ascending. */
export function suggestCashAmounts(amountDue) {
  const amounts = BANKNOTE_STEPS.map((step) => Math.ceil(amountDue / step) * step);
  return [...new Set(amounts)].filter((amount) => amount > amountDue);
}

/** The sale's method pays the whole tip, and must have something to pay. */
export function getMaxSplitCash({ total, amountDue }) {
  return Math.min(total, amountDue - 1);
}

function findPaymentError({ total, amountPaid, amountDue, isSplit, splitCashAmount }) {
  if (Number.isNaN(amountPaid)) return 'cash_unreadable';
  if (Math.max(amountDue, amountPaid) > LIMITS.maxAmount) return 'amount_limit';
  if (amountPaid < amountDue) return 'cash_insufficient';
  const isSplitInRange =
    splitCashAmount > 0 && splitCashAmount <= getMaxSplitCash({ total, amountDue });
  return isSplit && !isSplitInRange ? 'split_out_of_range' : null;
}

/**
 * Returns the amounts of a payment, which may be recorded only when `error` is null. `input` has
 * the fields of `DEFAULT_PAYMENT_INPUT` and the cart's `tip`.
 */
export function calculatePayment(total, input) {
  const isCash = input.method === 'cash';
  const isSplit = !isCash && input.isSplit;
  const amountDue = total + (input.tip?.amount ?? 0);
  const amountPaid = isCash ? (input.cashReceived ?? amountDue) : amountDue;
  const error = findPaymentError({ ...input, total, amountPaid, amountDue, isSplit });
  const splitCashAmount = isSplit && !error ? input.splitCashAmount : 0;
  return {
    method: input.method,
    tip: input.tip,
    amountDue,
    amountPaid,
    change: amountPaid - amountDue,
    surplusCash: isCash && input.cashReceived > total ? input.cashReceived - total : 0,
    splitCashAmount,
    nonCashAmount: isCash ? 0 : amountDue - splitCashAmount,
    error,
  };
}
