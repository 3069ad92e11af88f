import { Notice } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { ExcerptCard } from '../../../../containers/lists/ExcerptCard';
import { useIsOnline } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CategoriesCard } from './CategoriesCard';
import { ColumnsCard, isMissingColumn } from './ColumnsCard';
import { ConfirmFooter } from './ConfirmFooter';
import { FileCard } from './FileCard';
import { getRowKey, ImportSummary } from './ImportSummary';
import { PREVIEW_ROW_COMPONENTS } from './previewRows';
import { QuestionsCard } from './QuestionsCard';
import { UpdatedRow } from './UpdatedRow';

export function PreviewStep({ flow }) {
  const { t } = useTranslation('imports');
  const isOnline = useIsOnline();
  const { upload, preview } = flow.draft;
  const { rowCount, rows, updatedRows, categories } = preview;
  const isLocked = !isOnline || flow.isPreviewing || flow.isImporting;

  return (
    <AppScreen
      businessWide
      title={t(`${upload.importType}.previewTitle`)}
      footer={<ConfirmFooter flow={flow} />}
    >
      <FileCard flow={flow} disabled={isLocked} />
      {preview.fields.some(isMissingColumn) && (
        <Notice tone="warning" message={t('columns.missingNotice')} />
      )}
      {rowCount === 0 && <Notice tone="warning" message={t('noRows')} />}
      <QuestionsCard flow={flow} disabled={isLocked} />
      {categories.length > 0 && (
        <CategoriesCard
          categories={categories}
          settings={upload.categorySettings}
          disabled={isLocked}
          onChange={(categorySettings) => flow.changeOptions({ categorySettings })}
        />
      )}
      <ImportSummary result={preview} />
      {updatedRows.length > 0 && (
        <ExcerptCard
          title={t('updatedRows')}
          icon="swap-horizontal-outline"
          items={updatedRows}
          keyExtractor={getRowKey}
          RowComponent={UpdatedRow}
        />
      )}
      <ColumnsCard
        preview={preview}
        disabled={isLocked}
        onChooseColumn={flow.chooseColumn}
        onChooseHeaderRow={(headerRowNumber) =>
          flow.changeLayout({ headerRowNumber, hasHeader: headerRowNumber !== null })
        }
      />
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
