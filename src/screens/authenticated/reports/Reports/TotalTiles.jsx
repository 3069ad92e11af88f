import { StatTiles } from '../../../../components';
import { formatNumber, formatRupiah } from '../../../../domain/money';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { ChangePill } from './ChangePill';

const TILES = [
  { field: 'transactionCount', formatValue: formatNumber },
  { field: 'averageSale', formatValue: formatRupiah },
  { field: 'discountTotal', formatValue: formatRupiah, neutral: true },
  { field: 'commissionTotal', formatValue: formatRupiah, neutral: true },
];

export function TotalTiles({ report }) {
  const { t } = useTranslation('reports');
  const { isTablet } = useTheme();
  const items = TILES.map(({ field, formatValue, neutral }) => ({
    label: t(`totals.${field}`),
    value: formatValue(report[field]),
    detail: (
      <ChangePill
        value={report[field]}
        previousValue={report.previousPeriod[field]}
        neutral={neutral}
      />
    ),
  }));

  return <StatTiles items={items} columnCount={isTablet ? 4 : 2} />;
}
