import { useState } from 'react';

import { Button, EmptyState, useToast } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { usePreferences } from '../../../../hooks/preferences';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PairedPrinterCard } from './PairedPrinterCard';
import { PrintOptionsCard } from './PrintOptionsCard';
import { ScanSheet } from './ScanSheet';

/** The narrower layout is readable on either paper. */
const DEFAULT_PAPER_WIDTH_MM = 58;

export function PrinterScreen() {
  const { t } = useTranslation('printer');
  const toast = useToast();
  const { printer, setPrinter } = usePreferences();
  const [isScanSheetOpen, setIsScanSheetOpen] = useState(false);
  const openScanSheet = () => setIsScanSheetOpen(true);

  function pairPrinter({ address, name }) {
    const paperWidthMm =
      address === printer?.address ? printer.paperWidthMm : DEFAULT_PAPER_WIDTH_MM;
    setPrinter({ address, name, paperWidthMm });
    setIsScanSheetOpen(false);
    toast.showSuccess(t('pairedToast', { name }));
  }

  return (
    <AppScreen
      title={t('title')}
      footer={
        printer && (
          <Button
            variant="outline"
            icon="search"
            label={t('searchOther')}
            onPress={openScanSheet}
          />
        )
      }
    >
      {printer ? (
        <>
          <PairedPrinterCard
            key={printer.address}
            printer={printer}
            onForget={() => setPrinter(null)}
          />
          <PrintOptionsCard printer={printer} />
        </>
      ) : (
        <EmptyState
          icon="print-outline"
          title={t('intro.title')}
          message={t('intro.message')}
          action={{ icon: 'search', label: t('search'), onPress: openScanSheet }}
        />
      )}
      {isScanSheetOpen && (
        <ScanSheet onSelect={pairPrinter} onClose={() => setIsScanSheetOpen(false)} />
      )}
    </AppScreen>
  );
}
