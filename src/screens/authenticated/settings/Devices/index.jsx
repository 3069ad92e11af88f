import { Button, Card, EmptyState, QueryState } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useDevices, usePinHolderIds } from '../../../../hooks/devices';
import { useStaffList } from '../../../../hooks/staff';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PinsCard } from '../shared/PinsCard';
import { DeviceCard } from './DeviceCard';

export function DevicesScreen({ navigation }) {
  const { t } = useTranslation('counter');
  const staffList = useStaffList();
  const devicesQuery = useDevices();
  const pinsQuery = usePinHolderIds();
  const refresh = usePullToRefresh(() =>
    Promise.all([devicesQuery.refetch(), pinsQuery.refetch()]),
  );

  return (
    <AppScreen
      businessWide
      title={t('devices.title')}
      refresh={refresh}
      footer={
        <Button
          icon="calculator-outline"
          label={t('devices.useThisDevice')}
          onPress={() => navigation.navigate('CounterSetup')}
        />
      }
    >
      <QueryState query={devicesQuery}>
        {(devices) => (
          <>
            {devices.map((device) => (
              <DeviceCard
                key={device.id}
                device={device}
                onPress={() => navigation.navigate('DeviceForm', { device })}
              />
            ))}
            {devices.length === 0 && (
              <Card>
                <EmptyState
                  compact
                  icon="calculator-outline"
                  title={t('devices.emptyTitle')}
                  message={t('devices.emptyMessage')}
                />
              </Card>
            )}
            <QueryState query={pinsQuery}>
              {(pinHolderIds) => <PinsCard staffList={staffList} pinHolderIds={pinHolderIds} />}
            </QueryState>
          </>
        )}
      </QueryState>
    </AppScreen>
  );
}
