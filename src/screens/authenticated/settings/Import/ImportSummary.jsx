import { ListRow, StatTiles } from '../../../../components';
import { ExcerptCard } from '../../../../containers/lists/ExcerptCard';
import { formatNumber } from '../../../../domain/money';
import { useTranslation } from '../../../../i18n/useTranslation';

export const getRowKey = (row) => String(row.rowNumber);

function SkippedRow({ item: { rowNumber, message }, icon = 'warning-outline', tone = 'warning' }) {
  const { t } = useTranslation('imports');

  return (
    <ListRow icon={icon} tone={tone} title={t('rowNumber', { rowNumber })} subtitle={message} />
  );
}

function WarningRow({ item }) {
  return <SkippedRow item={item} icon="information-circle-outline" tone="info" />;
}

/** Shows the counts, skipped rows and omitted values of a preview or of a finished import. */
export function ImportSummary({
  result: { createdCount, updatedCount, unchangedCount, skippedRows, warnings, warningCount },
}) {
  const { t } = useTranslation('imports');

  const tiles = [
    { label: t('actions.create'), count: createdCount, color: 'success' },
    { label: t('actions.update'), count: updatedCount, color: 'info' },
    ...(unchangedCount > 0 ? [{ label: t('actions.keep'), count: unchangedCount }] : []),
    { label: t('skipped'), count: skippedRows.length, color: 'warning' },
  ].map(({ label, count, color }) => ({
    label,
    value: formatNumber(count),
    color: count > 0 ? color : 'textSecondary',
  }));

  return (
    <>
      <StatTiles items={tiles} columnCount={tiles.length === 4 ? 2 : tiles.length} />
      {skippedRows.length > 0 && (
        <ExcerptCard
          title={t('skippedRows')}
          icon="warning-outline"
          items={skippedRows}
          keyExtractor={getRowKey}
          RowComponent={SkippedRow}
        />
      )}
      {warnings.length > 0 && (
        <ExcerptCard
          title={t('warnings', { count: warningCount, formattedCount: formatNumber(warningCount) })}
          icon="information-circle-outline"
          items={warnings.map((warning, index) => ({ ...warning, id: String(index) }))}
          RowComponent={WarningRow}
        />
      )}
    </>
  );
}
