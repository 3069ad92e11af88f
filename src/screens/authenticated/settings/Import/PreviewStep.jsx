import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, Notice } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { ExcerptCard } from '../../../../containers/lists/ExcerptCard';
import { formatNumber } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useIsOnline } from '../../../../hooks/sync';
import { ColumnsCard, isMissingColumn } from './ColumnsCard';
import { ConfirmFooter } from './ConfirmFooter';
import { getRowKey, ImportSummary } from './ImportSummary';
import { PREVIEW_ROW_COMPONENTS } from './previewRows';

export function PreviewStep({ flow }) {
  const { t } = useTranslation('imports');
  const isOnline = useIsOnline();
  const { upload, preview } = flow.draft;
  const { rowCount, sheetName, rows } = preview;
  const isLocked = !isOnline || flow.isPreviewing || flow.isImporting;

  return (
    <AppScreen
      businessWide
      title={t(`${upload.importType}.previewTitle`)}
      footer={<ConfirmFooter flow={flow} />}
    >
      <Card rows>
        <ListRow
          icon="document-text-outline"
          title={upload.document.name}
          subtitle={joinDetails([
            t('rowCount', { count: rowCount, formattedCount: formatNumber(rowCount) }),
            sheetName && t('sheet', { sheetName }),
          ])}
          action={
            <Button
              variant="soft"
              size="small"
              label={t('changeFile')}
              disabled={isLocked}
              onPress={() => flow.chooseFile(upload.importType)}
            />
          }
        />
      </Card>
      {preview.fields.some(isMissingColumn) && (
        <Notice tone="warning" message={t('columns.missingNotice')} />
      )}
      {rowCount === 0 && <Notice tone="warning" message={t('noRows')} />}
      <ColumnsCard
        preview={preview}
        hasHeader={upload.hasHeader}
        disabled={isLocked}
        onChooseColumn={flow.chooseColumn}
        onChangeHasHeader={flow.setHasHeader}
      />
      <ImportSummary result={preview} />
      {rows.length > 0 && (
        <ExcerptCard
          title={t('previewRows')}
          icon="eye-outline"
          items={rows}
          keyExtractor={getRowKey}
          RowComponent={PREVIEW_ROW_COMPONENTS[upload.importType]}
        />
      )}
    </AppScreen>
  );
}
