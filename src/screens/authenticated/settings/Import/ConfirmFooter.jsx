import { Button, ProgressBar } from '../../../../components';
import { formatNumber } from '../../../../domain/money';
import { useIsOnline } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { isMissingColumn } from './ColumnsCard';
import { ImportNotice } from './ImportNotice';

export function ConfirmFooter({ flow }) {
  const { t } = useTranslation('imports');
  const isOnline = useIsOnline();
  const { upload, preview } = flow.draft;
  const count = preview.createdCount + preview.updatedCount;
  // Visits apply only on creation, so a second import could not add the dates.
  const needsDateOrder = Boolean(preview.ambiguousDate) && !upload.dateOrder;

  function getButtonLabel() {
    if (flow.isPreviewing) return t('readingFile');
    if (flow.isImporting) return t(flow.uploadedFraction < 1 ? 'uploading' : 'saving');
    if (preview.fields.some(isMissingColumn)) return t('chooseColumnsFirst');
    if (needsDateOrder) return t('dateOrder.required');
    if (count === 0) return t('nothingToImport');
    return t(`${upload.importType}.confirm`, { count, formattedCount: formatNumber(count) });
  }

  return (
    <>
      <ImportNotice error={flow.error} onRetry={flow.retryRequest} />
      {flow.isImporting && <ProgressBar fraction={flow.uploadedFraction} label={t('uploading')} />}
      <Button
        label={getButtonLabel()}
        loading={flow.isPreviewing || flow.isImporting}
        disabled={!isOnline || count === 0 || needsDateOrder}
        onPress={flow.confirmImport}
      />
    </>
  );
}
