import { useState } from 'react';

import { useToast } from '../../../../components';
import { LIMITS } from '../../../../domain/limits';
import { useImportFile, usePreviewImport } from '../../../../hooks/imports';
import { useAdapters } from '../../../../hooks/runtime';
import { useTranslation } from '../../../../i18n/useTranslation';

// Android apps report a CSV or vCard file under any of these types.
const MIME_TYPES = [
  'text/*',
  'text/vcard',
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Returns the columns of `fields` after `changedField` has taken `chosenIndex`, which may be null. */
function assignColumn(fields, changedField, chosenIndex) {
  const entries = fields
    .filter(({ field, columnIndex }) => field !== changedField && columnIndex !== chosenIndex)
    .map(({ field, columnIndex }) => [field, columnIndex]);
  entries.push([changedField, chosenIndex]);
  return Object.fromEntries(entries.filter(([, columnIndex]) => columnIndex !== null));
}

export function useImportFlow() {
  const { t } = useTranslation('imports');
  const toast = useToast();
  const { files, haptics } = useAdapters();
  // An upload and its preview change together, so confirming imports exactly what is shown.
  const [draft, setDraft] = useState(null);
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const previewMutation = usePreviewImport();
  const importMutation = useImportFile({
    onUploadProgress: ({ progress }) => setUploadedFraction(progress ?? 0),
  });

  function requestPreview(upload) {
    importMutation.reset();
    previewMutation.mutate(upload, { onSuccess: (preview) => setDraft({ upload, preview }) });
  }

  async function chooseFile(importType) {
    const document = await files.pickDocument({ mimeTypes: MIME_TYPES }).catch(toast.showError);
    if (!document) return;
    if (document.size > LIMITS.maxImportFileBytes) {
      toast.showError(t('fileTooLarge'));
      return;
    }
    requestPreview({ document, importType });
  }

  function changeOptions(options) {
    requestPreview({ ...draft.upload, ...options });
  }

  /** Drops the choices that refer to the previous sheet's or header's columns and rows. */
  function changeLayout(options) {
    const { document, importType, sheetName, branchId, categorySettings } = draft.upload;
    requestPreview({ document, importType, sheetName, branchId, categorySettings, ...options });
  }

  function chooseColumn(field, columnIndex) {
    changeOptions({ columnIndexes: assignColumn(draft.preview.fields, field, columnIndex) });
  }

  function confirmImport() {
    previewMutation.reset();
    setUploadedFraction(0);
    importMutation.mutate(draft.upload, { onSuccess: () => haptics.signalSuccess() });
  }

  function restartFlow() {
    importMutation.reset();
    setDraft(null);
  }

  return {
    draft,
    result: importMutation.data,
    error: previewMutation.error ?? importMutation.error,
    isPreviewing: previewMutation.isPending,
    isImporting: importMutation.isPending,
    uploadedFraction,
    chooseFile,
    chooseColumn,
    changeOptions,
    changeLayout,
    confirmImport,
    retryRequest: importMutation.isError
      ? confirmImport
      : () => requestPreview(previewMutation.variables),
    restartFlow,
  };
}
