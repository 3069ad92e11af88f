// The form holds a voucher's `value` as `percent` and `amount`, so that switching the kind never
// reads 10.000 rupiah as a percentage.
import { normalizeVoucherCode } from '../../../../domain/customers/vouchers';
import { addDaysToDate } from '../../../../domain/dates';

const DEFAULT_VALIDITY_DAYS = 30;

export function createFormValues(today) {
  return {
    code: '',
    kind: 'percent',
    percent: null,
    amount: null,
    minSpend: null,
    validFrom: today,
    validTo: addDaysToDate(today, DEFAULT_VALIDITY_DAYS),
    maxUses: null,
    oncePerCustomer: false,
    active: true,
  };
}

export function convertToFormValues({
  code,
  kind,
  value,
  minSpend,
  validFrom,
  validTo,
  maxUses,
  oncePerCustomer,
  active,
}) {
  return {
    code,
    kind,
    percent: kind === 'percent' ? value : null,
    amount: kind === 'amount' ? value : null,
    minSpend: minSpend > 0 ? minSpend : null,
    validFrom,
    validTo,
    maxUses,
    oncePerCustomer,
    active,
  };
}

export function convertToRequestBody({ percent, amount, ...values }) {
  return {
    ...values,
    code: normalizeVoucherCode(values.code),
    value: values.kind === 'percent' ? percent : amount,
    minSpend: values.minSpend ?? 0,
  };
}
