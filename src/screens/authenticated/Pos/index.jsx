import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '../../../components';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useHasRecords, useOpenShift, useServices } from '../../../stores/recordHooks';
import { useCurrentStaff } from '../../../stores/sessionHooks';
import { usePullToRefresh, useSyncState } from '../../../sync/syncHooks';
import { useTheme } from '../../../theme';
import { AppScreen } from '../shared/AppScreen';
import { NoShiftState } from './NoShiftState';
import { PhonePos } from './PhonePos';
import { PosSkeleton } from './PosSkeleton';
import { TabletPos } from './TabletPos';

function KeepAwake() {
  useKeepAwake('pos', { suppressDeactivateWarnings: true });
  return null;
}

function FirstSyncState() {
  const { syncEngine } = useRuntime();
  const { error } = useSyncState();
  return error ? <ErrorState error={error} onRetry={syncEngine.syncNow} /> : <PosSkeleton />;
}

function NoServicesState({ onAddService }) {
  const { t } = useTranslation('pos');
  const isAdmin = useCurrentStaff().role === 'admin';

  return (
    <EmptyState
      icon="cut-outline"
      title={t('noServices.title')}
      message={t(isAdmin ? 'noServices.message' : 'noServices.cashierMessage')}
      action={isAdmin && { label: t('noServices.action'), icon: 'add', onPress: onAddService }}
    />
  );
}

export function PosScreen({ navigation }) {
  const { t } = useTranslation('pos');
  const { isTablet } = useTheme();
  const isFocused = useIsFocused();
  const refresh = usePullToRefresh();
  const hasRecords = useHasRecords();
  const hasShift = useOpenShift() !== null;
  const hasServices = useServices().some((service) => !service.archived);

  function renderBlockedState() {
    if (!hasRecords) return <FirstSyncState />;
    if (!hasShift) return <NoShiftState onGoToShift={() => navigation.navigate('Shift')} />;
    return <NoServicesState onAddService={() => navigation.navigate('ServiceForm')} />;
  }

  if (!hasRecords || !hasShift || !hasServices) {
    return (
      <AppScreen title={t('title')} refresh={refresh}>
        {renderBlockedState()}
      </AppScreen>
    );
  }
  return (
    <>
      {isFocused && <KeepAwake />}
      {isTablet ? <TabletPos /> : <PhonePos />}
    </>
  );
}
