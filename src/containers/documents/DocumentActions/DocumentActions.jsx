import { useEffect, useEffectEvent } from 'react';

import { Button, Column, Row, useToast } from '../../../components';
import { markAsCopy } from '../../../domain/receiptBlocks';
import { useBusiness } from '../../../hooks/business';
import { usePictureUri } from '../../../hooks/pictures';
import { useAdapters } from '../../../hooks/runtime';
import { usePermission } from '../../../hooks/session';
import { useTranslation } from '../../../i18n/useTranslation';
import { formatMessageText } from '../../../printing/messageText';
import { buildPdfPage } from '../../../printing/pdfPage';
import { PrinterErrorNotice } from '../PrinterErrorNotice';
import { usePrintJob } from '../usePrintJob';
import { PrinterHint } from './PrinterHint';
import { useStyles } from './styles';
import { usePrinterStatus } from './usePrinterStatus';

/**
 * Print, Share PDF and WhatsApp for `document`. If `loadAutoPrintDocument` is given on mount, the
 * document that it resolves with prints without a tap. Sharing leaves the app, so it waits for a
 * print job to end.
 */
export function DocumentActions({ document, whatsAppPhone, loadAutoPrintDocument }) {
  const { t } = useTranslation('receipt');
  const styles = useStyles();
  const toast = useToast();
  const { crashReporter, pdf, pictureFiles, sharing } = useAdapters();
  const logoUri = usePictureUri(useBusiness().logoId);
  const printerStatus = usePrinterStatus();
  const { printDocument, isPrinting, hasPrinted, errorCode, clearError, waitForJob } =
    usePrintJob();
  const canPairPrinter = usePermission('sell');
  const isPrinterReady = printerStatus === 'ready';

  const startAutoPrint = useEffectEvent(() => {
    if (loadAutoPrintDocument && isPrinterReady) printDocument(loadAutoPrintDocument());
  });
  useEffect(() => startAutoPrint(), []);

  function printOriginalOrCopy() {
    printDocument(hasPrinted ? markAsCopy(document, t) : document);
  }

  async function sharePdf() {
    const logoDataUri = logoUri && (await pictureFiles.readDataUri(logoUri));
    const uri = await pdf.createFile(buildPdfPage(document, logoDataUri));
    await waitForJob();
    await sharing.shareFile({ uri, mimeType: 'application/pdf', title: document.title });
  }

  async function openWhatsAppDraft() {
    await waitForJob();
    await sharing.openWhatsAppDraft({ phone: whatsAppPhone, text: formatMessageText(document) });
  }

  function reportShareFailure(error) {
    crashReporter.captureError(error);
    toast.showError(t('actions.shareFailed'));
  }

  const buttonProps = { variant: 'soft', size: 'small', style: styles.button };
  return (
    <Column gap="sm">
      {errorCode && printerStatus !== 'unpaired' && (
        <PrinterErrorNotice
          errorCode={errorCode}
          onRetry={printOriginalOrCopy}
          onOpenSettings={clearError}
        />
      )}
      {!isPrinterReady && canPairPrinter && errorCode !== printerStatus && (
        <PrinterHint status={printerStatus} />
      )}
      <Row wrap>
        {(isPrinterReady || canPairPrinter) && (
          <Button
            {...buttonProps}
            icon="print-outline"
            label={t('actions.print')}
            disabled={!isPrinterReady}
            loading={isPrinting}
            onPress={printOriginalOrCopy}
          />
        )}
        <Button
          {...buttonProps}
          icon="share-outline"
          label={t('common:sharePdf')}
          onPress={() => sharePdf().catch(reportShareFailure)}
        />
        <Button
          {...buttonProps}
          icon="logo-whatsapp"
          label={t('actions.whatsApp')}
          onPress={() => openWhatsAppDraft().catch(reportShareFailure)}
        />
      </Row>
    </Column>
  );
}
