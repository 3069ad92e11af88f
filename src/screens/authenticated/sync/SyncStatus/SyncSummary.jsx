import { Card, ListRow, Notice, Pill, Row, Text } from '../../../../components';
import { CONNECTION_STYLES } from '../../../../containers/sync/describeSyncState';
import { formatRupiah, sumBy } from '../../../../domain/money';
import { useConnectionStatus, useOutboxEntries, useSyncState } from '../../../../hooks/sync';
import { useDates } from '../../../../hooks/useDates';
import { getErrorMessage } from '../../../../i18n/errorMessages';
import { useTranslation } from '../../../../i18n/useTranslation';

export function SyncSummary() {
  const { t } = useTranslation('sync');
  const dates = useDates();
  const { isOnline, lastSyncedAt, error } = useSyncState();
  const sales = useOutboxEntries().filter(
    ({ type, status }) => type === 'sale' && status === 'pending',
  );
  const connection = useConnectionStatus();
  const lastSyncText =
    lastSyncedAt && t('status.lastSynced', { time: dates.formatDateTime(lastSyncedAt) });

  return (
    <>
      {sales.length > 0 ? (
        <Card>
          <Row>
            <Text flex variant="meta">
              {t('banner.pendingSales', { count: sales.length })}
            </Text>
            <Pill label={t(connection)} {...CONNECTION_STYLES[connection]} />
          </Row>
          <Text variant="amount">{formatRupiah(sumBy(sales, (sale) => sale.payload.total))}</Text>
          {lastSyncText && <Text variant="meta">{lastSyncText}</Text>}
        </Card>
      ) : (
        <Card rows>
          <ListRow
            title={t(connection)}
            subtitle={lastSyncText}
            {...CONNECTION_STYLES[connection]}
          />
        </Card>
      )}
      {!isOnline && <Notice icon="shield-checkmark-outline" message={t('status.offlineMessage')} />}
      {isOnline && error && (
        <Notice tone="warning" title={t('banner.retrying')} message={getErrorMessage(error, t)} />
      )}
    </>
  );
}
