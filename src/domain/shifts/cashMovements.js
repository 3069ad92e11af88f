export const CASH_CATEGORIES = {
  in: ['cash_replenishment'],
  out: ['expense', 'stock_purchase', 'bank_deposit', 'refund', 'tip_payout', 'salary_advance'],
};

export function requiresRecipient(category) {
  return category === 'tip_payout' || category === 'salary_advance';
}

/** Returns the change that `movement` makes to expected cash. */
export function getSignedAmount(movement) {
  return movement.direction === 'in' ? movement.amount : -movement.amount;
}
