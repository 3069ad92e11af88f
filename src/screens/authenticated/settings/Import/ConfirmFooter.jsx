import { useTranslation } from 'react-i18next';

import { Button, ProgressBar } from '../../../../components';
import { formatNumber } from '../../../../domain/money';
import { useIsOnline } from '../../../../hooks/sync';
import { isMissingColumn } from './ColumnsCard';
import { ImportNotice } from './ImportNotice';

export function ConfirmFooter({ flow }) {
  const { t } = useTranslation('imports');
  const isOnline = useIsOnline();
  const { upload, preview } = flow.draft;
  const count = preview.createdCount + preview.updatedCount;

  function getButtonLabel() {
    if (flow.isPreviewing) return t('readingFile');
    if (flow.isImporting) return t(flow.uploadedFraction < 1 ? 'uploading' : 'saving');
    if (preview.fields.some(isMissingColumn)) return t('chooseColumnsFirst');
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
        disabled={!isOnline || count === 0}
        onPress={flow.confirmImport}
      />
    </>
  );
}
