import { formatNumber, formatPercent, formatRupiah } from '../../../../domain/money';

export function formatVoucherValue({ kind, value }, language) {
  if (kind === 'percent') return formatPercent(value, language);
  return kind === 'amount' ? formatRupiah(value) : formatNumber(value);
}
