import { formatNumber } from '../../../../domain/money';

export function formatReceiptCount(count, t) {
  return t('reports:receiptCount', { count, formattedCount: formatNumber(count) });
}
