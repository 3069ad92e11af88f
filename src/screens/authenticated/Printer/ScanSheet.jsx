import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  ListRow,
  ListSkeleton,
  Row,
  Sheet,
  Text,
} from '../../../components';
import { useTheme } from '../../../theme';
import { PrinterErrorNotice } from '../shared/PrinterErrorNotice';
import { usePrinterScan } from './usePrinterScan';

function ScanResults({ onSelect, onRetry }) {
  const { t } = useTranslation('printer');
  const { colors } = useTheme();
  const { printers, isScanning, errorCode } = usePrinterScan();

  if (errorCode) return <PrinterErrorNotice errorCode={errorCode} onRetry={onRetry} />;
  if (!isScanning && printers.length === 0) {
    return (
      <EmptyState
        compact
        icon="print-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    );
  }
  return (
    <>
      {printers.length === 0 ? (
        <ListSkeleton rowCount={2} />
      ) : (
        <Card rows>
          {printers.map((printer) => (
            <ListRow
              key={printer.address}
              icon="bluetooth"
              title={printer.name}
              subtitle={printer.address}
              onPress={() => onSelect(printer)}
            />
          ))}
        </Card>
      )}
      <Row aria-live="polite">
        {isScanning && <ActivityIndicator color={colors.primary} />}
        <Text flex variant="meta">
          {t(isScanning ? 'searching' : 'notListed')}
        </Text>
      </Row>
    </>
  );
}

export function ScanSheet({ onSelect, onClose }) {
  const { t } = useTranslation('printer');
  const [scanIndex, setScanIndex] = useState(0);
  const restartScan = () => setScanIndex(scanIndex + 1);

  return (
    <Sheet
      title={t('nearby')}
      subtitle={t('nearbyHint')}
      onClose={onClose}
      footer={
        <Button variant="soft" icon="refresh" label={t('searchAgain')} onPress={restartScan} />
      }
    >
      <ScanResults key={scanIndex} onSelect={onSelect} onRetry={restartScan} />
    </Sheet>
  );
}
