import { translateEnum } from '../enums';
import { formatRupiah, formatSignedRupiah } from '../money';

/** Returns the `title` and the formatted `value` of an adjustment, for the screen and for print. */
export function describeAdjustment({ kind, category, salesAmount, cashAmount, countedCash }, t) {
  if (kind === 'cash_movement') {
    return {
      title: translateEnum(t, 'shifts:categories', category),
      value: formatSignedRupiah(cashAmount),
    };
  }
  return {
    title: translateEnum(t, 'shifts:adjustments.kinds', kind),
    value: kind === 'recount' ? formatRupiah(countedCash) : formatSignedRupiah(salesAmount),
  };
}
