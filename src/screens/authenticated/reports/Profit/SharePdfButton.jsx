import { Button, useToast } from '../../../../components';
import { useDocumentContext } from '../../../../containers/documents/useDocumentContext';
import { buildProfitDocument } from '../../../../domain/reports/profitDocument';
import { useAdapters } from '../../../../hooks/runtime';
import { buildReportPage } from '../../../../printing/reportPage';

export function SharePdfButton({ report, branchId, disabled }) {
  const context = useDocumentContext();
  const { t } = context;
  const toast = useToast();
  const { crashReporter, pdf, sharing } = useAdapters();
  const branchName = report.branches.find((branch) => branch.branchId === branchId)?.name;

  async function sharePdf() {
    const document = buildProfitDocument({ ...context, report, branchName });
    try {
      const uri = await pdf.createFile(buildReportPage(document));
      await sharing.shareFile({ uri, mimeType: 'application/pdf', title: document.title });
    } catch (error) {
      crashReporter.captureError(error);
      toast.showError(t('receipt:actions.shareFailed'));
    }
  }

  return (
    <Button
      variant="soft"
      icon="share-outline"
      label={t('common:sharePdf')}
      disabled={disabled}
      onPress={sharePdf}
    />
  );
}
