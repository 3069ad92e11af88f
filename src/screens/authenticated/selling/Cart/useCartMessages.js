import { LIMITS } from '../../../../domain/limits';
import { formatNumber, formatRupiah } from '../../../../domain/money';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

const LIMIT_VALUES = { ...LIMITS, maxAmount: formatRupiah(LIMITS.maxAmount) };

/** Turns the codes of the voucher, points and cart rules into localized messages. */
export function useCartMessages() {
  const { t } = useTranslation('pos');
  const dates = useDates();

  function formatPoints(count) {
    return t('points.count', { count, points: formatNumber(count) });
  }

  function describeReason(reason, { voucher, customer }) {
    return t(`reasons.${reason}`, {
      validFrom: voucher && dates.formatDate(voucher.validFrom),
      validTo: voucher && dates.formatDate(voucher.validTo),
      minSpend: voucher && formatRupiah(voucher.minSpend),
      name: customer?.name,
      points: customer && formatPoints(customer.pointsBalance),
    });
  }

  function describeNotice({ code, name, number, barberName, amount = 0, reason, ...records }) {
    return t(`notices.${code}`, {
      ...LIMIT_VALUES,
      name,
      number,
      barberName,
      amount: formatRupiah(amount),
      reason: reason && describeReason(reason, records),
    });
  }

  return {
    formatPoints,
    describeReason,
    describeNotices: (notices) => notices.map(describeNotice).join('\n'),
  };
}
