import { useTranslation } from 'react-i18next';

import { ListRow, StatTiles } from '../../../../components';
import { ExcerptCard } from '../../../../containers/lists/ExcerptCard';
import { formatNumber } from '../../../../domain/money';

export const getRowKey = (row) => String(row.rowNumber);

function SkippedRow({ item: { rowNumber, message } }) {
  const { t } = useTranslation('imports');

  return (
    <ListRow
      icon="warning-outline"
      tone="warning"
      title={t('rowNumber', { rowNumber })}
      subtitle={message}
    />
  );
}

/** Shows the counts and the skipped rows of a preview or of a finished import. */
export function ImportSummary({
  result: { createdCount, updatedCount, unchangedCount, skippedRows },
}) {
  const { t } = useTranslation('imports');

  const tiles = [
    { label: t('actions.create'), count: createdCount, color: 'success' },
    { label: t('actions.update'), count: updatedCount, color: 'info' },
    { label: t('actions.keep'), count: unchangedCount },
    { label: t('skipped'), count: skippedRows.length, color: 'warning' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, ...tile }) => ({ ...tile, value: formatNumber(count) }));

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
    </>
  );
}
