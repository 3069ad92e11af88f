import { useState } from 'react';

import { Button, ConfirmDialog, ListRow, Pill, Row, SectionCard } from '../../../../components';
import { PrinterErrorNotice } from '../../../../containers/documents/PrinterErrorNotice';
import { useDocumentContext } from '../../../../containers/documents/useDocumentContext';
import { usePrintJob } from '../../../../containers/documents/usePrintJob';
import { buildTestPageDocument } from '../../../../domain/settings/testPageDocument';
import { useTranslation } from '../../../../i18n/useTranslation';

export function PairedPrinterCard({ printer, onForget }) {
  const { t } = useTranslation('printer');
  const documentContext = useDocumentContext();
  const { printDocument, isPrinting, errorCode } = usePrintJob();
  const [isForgetDialogOpen, setIsForgetDialogOpen] = useState(false);

  function printTestPage() {
    printDocument(buildTestPageDocument({ ...documentContext, printer }));
  }

  return (
    <SectionCard title={t('pairedPrinter')} icon="bluetooth">
      <ListRow
        icon="print-outline"
        title={printer.name}
        subtitle={printer.address}
        trailing={<Pill tone="success" icon="checkmark-circle" label={t('paired')} />}
      />
      {errorCode && <PrinterErrorNotice errorCode={errorCode} onRetry={printTestPage} />}
      <Row align="stretch">
        <Button
          flex
          variant="dangerSoft"
          size="small"
          icon="unlink-outline"
          label={t('forget')}
          onPress={() => setIsForgetDialogOpen(true)}
        />
        <Button
          flex
          size="small"
          icon="receipt-outline"
          label={t('testPrint')}
          loading={isPrinting}
          onPress={printTestPage}
        />
      </Row>
      <ConfirmDialog
        visible={isForgetDialogOpen}
        icon="unlink-outline"
        title={t('forgetDialog.title', { name: printer.name })}
        message={t('forgetDialog.message')}
        confirmLabel={t('forgetDialog.action')}
        onConfirm={onForget}
        onClose={() => setIsForgetDialogOpen(false)}
      />
    </SectionCard>
  );
}
