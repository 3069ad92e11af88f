import { Card, Column, Divider, Icon, IconTile, Pill, Row, Text } from '../../../../components';
import { SYNC_STATUS_STYLES } from '../../../../containers/sync/SyncPill';
import { useRecordBranch } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

function SyncPills({ device: { lastSyncedAt, unsentCount } }) {
  const { t } = useTranslation('counter');
  const dates = useDates();

  if (!lastSyncedAt)
    return <Pill tone="warning" icon="time-outline" label={t('devices.neverSynced')} />;
  const day = dates.formatDay(dates.getBusinessDate(lastSyncedAt));
  const time = dates.formatTime(lastSyncedAt);
  return (
    <>
      <Pill tone="neutral" icon="time-outline" label={t('devices.lastSync', { day, time })} />
      <Pill
        {...SYNC_STATUS_STYLES[unsentCount > 0 ? 'pending' : 'synced']}
        label={t(unsentCount > 0 ? 'devices.unsent' : 'devices.allSent', { unsentCount })}
      />
    </>
  );
}

export function DeviceCard({ device, onPress }) {
  const branch = useRecordBranch(device.branchId);

  return (
    <Card onPress={onPress}>
      <Column>
        <Row gap="md">
          <IconTile icon="calculator-outline" size={46} />
          <Column flex gap="xs">
            <Text variant="label">{device.name}</Text>
            <Text variant="meta">{branch.name}</Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Row>
        <Divider />
        <Row wrap>
          <SyncPills device={device} />
        </Row>
      </Column>
    </Card>
  );
}
