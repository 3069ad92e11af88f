import { isKnownValue } from '../enums';

export function normalizeVoucherCode(code) {
  return code.trim().toUpperCase();
}

export function findVoucherByCode(vouchers, code) {
  const normalizedCode = normalizeVoucherCode(code);
  return vouchers.find((voucher) => normalizeVoucherCode(voucher.code) === normalizedCode);
}

/** Returns active, inactive, not_started, expired or used_up. Both validity dates are inclusive. */
export function getVoucherStatus(voucher, businessDate) {
  if (!voucher.active) return 'inactive';
  if (businessDate < voucher.validFrom) return 'not_started';
  if (businessDate > voucher.validTo) return 'expired';
  if (voucher.maxUses !== null && voucher.usedCount >= voucher.maxUses) return 'used_up';
  return 'active';
}

function findCustomerLimitError(voucher, customer) {
  if (!voucher.oncePerCustomer) return null;
  if (!customer) return 'voucher_requires_customer';
  // A customer who is still in the outbox has no `usedVoucherIds`.
  return customer.usedVoucherIds?.includes(voucher.id) ? 'voucher_already_used' : null;
}

/** Returns the code of the rule that forbids `voucher` on this sale, or null. */
export function findVoucherError(voucher, { subtotal, businessDate, customer }) {
  if (!voucher) return 'voucher_not_found';
  if (!isKnownValue('VoucherKind', voucher.kind)) return 'voucher_unsupported';
  const status = getVoucherStatus(voucher, businessDate);
  if (status !== 'active') return `voucher_${status}`;
  if (subtotal < voucher.minSpend) return 'subtotal_below_min_spend';
  return findCustomerLimitError(voucher, customer);
}
