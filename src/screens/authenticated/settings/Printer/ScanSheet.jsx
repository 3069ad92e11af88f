import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  EmptyState,
  List,
  ListRow,
  ListSkeleton,
  Notice,
  Row,
  Sheet,
  Text,
} from '../../../../components';
import { useAdapters } from '../../../../hooks/runtime';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { usePrinterScan } from './usePrinterScan';

function ScanError({ errorCode }) {
  const { t } = useTranslation('printer');
  const { systemSettings } = useAdapters();
  const openSettings = { label: t('common:openSettings'), onPress: systemSettings.openAppSettings };

  return (
    <EmptyState
      tone="warning"
      icon="bluetooth"
      title={t(`errors.${errorCode}.title`)}
      message={t(`errors.${errorCode}.message`)}
      action={errorCode === 'permission_denied' && openSettings}
    />
  );
}

function ScanResults({ onSelect }) {
  const { t } = useTranslation('printer');
  const { colors } = useTheme();
  const { printers, isScanning, errorCode } = usePrinterScan();

  function renderEmptyState() {
    if (errorCode) return <ScanError errorCode={errorCode} />;
    if (isScanning) return <ListSkeleton rowCount={2} />;
    return (
      <EmptyState
        icon="print-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    );
  }

  return (
    <List
      grouped
      data={printers}
      keyExtractor={({ address }) => address}
      empty={renderEmptyState()}
      header={
        (isScanning || printers.length > 0) && (
          <Row aria-live="polite">
            {isScanning && <ActivityIndicator color={colors.primary} />}
            <Text flex variant="meta">
              {t(isScanning ? 'searching' : 'nearbyHint')}
            </Text>
          </Row>
        )
      }
      footer={!isScanning && printers.length > 0 && <Notice message={t('notListed')} />}
      renderItem={({ item }) => (
        <ListRow
          icon="bluetooth"
          title={item.name}
          subtitle={item.address}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
}

/** Has a fixed height, so that a newly found device never moves a row beneath the user's finger. */
export function ScanSheet({ onSelect, onClose }) {
  const { t } = useTranslation('printer');
  const [scanIndex, setScanIndex] = useState(0);
  const restartScan = () => setScanIndex(scanIndex + 1);

  return (
    <Sheet
      scroll={false}
      title={t('nearby')}
      onClose={onClose}
      footer={
        <Button variant="soft" icon="refresh" label={t('searchAgain')} onPress={restartScan} />
      }
    >
      <ScanResults key={scanIndex} onSelect={onSelect} />
    </Sheet>
  );
}
