import { formatPercent, formatRupiah } from '../../../../domain/money';

export function formatVoucherValue({ kind, value }, language) {
  return kind === 'percent' ? formatPercent(value, language) : formatRupiah(value);
}
