import { ListRow, Pill } from '../../../../components';
import { formatDuration } from '../../../../domain/dates';
import { translateEnum } from '../../../../domain/enums';
import { formatNumber, formatPercent, formatRupiah } from '../../../../domain/money';
import { formatPhone } from '../../../../domain/phone';
import { joinDetails } from '../../../../domain/text';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

const ACTION_TONES = { create: 'success', update: 'info', keep: 'neutral' };

function RecordRow({ row, details, value }) {
  const { t } = useTranslation('imports');

  return (
    <ListRow
      title={row.name}
      subtitle={joinDetails([...details, row.archived && t('common:archived')])}
      value={value}
      trailing={
        <Pill label={translateEnum(t, 'actions', row.action)} tone={ACTION_TONES[row.action]} />
      }
    />
  );
}

function describeCount(t, key, count) {
  return Boolean(count) && t(key, { count, formattedCount: formatNumber(count) });
}

export function listCustomerDetails({ phone, pointsBalance, visitCount }, t) {
  return [
    phone && formatPhone(phone),
    describeCount(t, 'pointCount', pointsBalance),
    describeCount(t, 'visitCount', visitCount),
  ];
}

function CustomerPreviewRow({ item: row }) {
  const { t } = useTranslation('imports');
  const { formatDate, getBusinessDate } = useDates();
  const date = row.lastVisitAt && formatDate(getBusinessDate(row.lastVisitAt), 'medium');
  const details = [...listCustomerDetails(row, t), date && t('lastVisit', { date }), row.notes];

  return <RecordRow row={row} details={details} />;
}

function ServicePreviewRow({ item: row }) {
  const { t, i18n } = useTranslation('imports');
  const rate = Number.isInteger(row.commissionAmount)
    ? formatRupiah(row.commissionAmount)
    : formatPercent(row.commissionPct, i18n.language);
  const details = [
    row.type === 'product' && t('product'),
    row.isOpenPrice && t('fields.is_open_price'),
    Number.isInteger(row.stock) && t('stock', { quantity: formatNumber(row.stock) }),
    Number.isInteger(row.cost) && t('cost', { amount: formatRupiah(row.cost) }),
    row.category,
    row.durationMin > 0 && formatDuration(row.durationMin, i18n.language),
    t('commission', { rate }),
  ];
  const hasPrice = !row.isOpenPrice || row.price > 0;

  return (
    <RecordRow row={row} details={details} value={hasPrice ? formatRupiah(row.price) : undefined} />
  );
}

export const PREVIEW_ROW_COMPONENTS = {
  customers: CustomerPreviewRow,
  services: ServicePreviewRow,
};
