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

/** Returns the code of the rule that forbids `voucher` on this sale, or null. */
export function findVoucherError(voucher, { subtotal, businessDate }) {
  if (!voucher) return 'voucher_not_found';
  if (!isKnownValue('VoucherKind', voucher.kind)) return 'voucher_unsupported';
  const status = getVoucherStatus(voucher, businessDate);
  if (status !== 'active') return `voucher_${status}`;
  return subtotal < voucher.minSpend ? 'subtotal_below_min_spend' : null;
}
