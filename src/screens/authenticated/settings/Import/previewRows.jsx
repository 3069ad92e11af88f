import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '../../../../components';
import { formatDuration } from '../../../../domain/dates';
import { translateEnum } from '../../../../domain/enums';
import { formatNumber, formatPercent, formatRupiah } from '../../../../domain/money';
import { formatPhone } from '../../../../domain/phone';
import { joinDetails } from '../../../../domain/text';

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

function CustomerPreviewRow({ item: row }) {
  const { t } = useTranslation('imports');
  const count = row.pointsBalance;
  const details = [
    row.phone && formatPhone(row.phone),
    count !== 0 && t('pointCount', { count, formattedCount: formatNumber(count) }),
    row.notes,
  ];

  return <RecordRow row={row} details={details} />;
}

function ServicePreviewRow({ item: row }) {
  const { t, i18n } = useTranslation('imports');
  const details = [
    row.type === 'product' && t('product'),
    row.category,
    row.durationMin > 0 && formatDuration(row.durationMin, i18n.language),
    t('commission', { percent: formatPercent(row.commissionPct, i18n.language) }),
  ];

  return <RecordRow row={row} details={details} value={formatRupiah(row.price)} />;
}

export const PREVIEW_ROW_COMPONENTS = {
  customers: CustomerPreviewRow,
  services: ServicePreviewRow,
};
