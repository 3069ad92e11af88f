import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';

import { EmptyState } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useServices } from '../../../../hooks/services';
import { usePermission } from '../../../../hooks/session';
import { useOpenShift } from '../../../../hooks/shifts';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { NoShiftState } from './NoShiftState';
import { PhonePos } from './PhonePos';
import { TabletPos } from './TabletPos';

function KeepAwake() {
  useKeepAwake('pos', { suppressDeactivateWarnings: true });
  return null;
}

/** A component of its own, so that a change of focus does not re-render the screen. */
function KeepAwakeWhileFocused() {
  return useIsFocused() && <KeepAwake />;
}

function NoServicesState({ onAddService }) {
  const { t } = useTranslation('pos');
  const canManageSettings = usePermission('manageSettings');

  return (
    <EmptyState
      icon="cut-outline"
      title={t('noServices.title')}
      message={t(canManageSettings ? 'noServices.message' : 'noServices.cashierMessage')}
      action={
        canManageSettings && { label: t('noServices.action'), icon: 'add', onPress: onAddService }
      }
    />
  );
}

export function PosScreen({ navigation }) {
  const { t } = useTranslation('pos');
  const { isTablet } = useTheme();
  const refresh = usePullToRefresh();
  const hasShift = useOpenShift() !== null;
  const hasServices = useServices().some((service) => !service.archived);

  if (!hasShift || !hasServices) {
    return (
      <AppScreen title={t('title')} refresh={refresh}>
        {hasShift ? (
          <NoServicesState onAddService={() => navigation.navigate('ServiceForm')} />
        ) : (
          <NoShiftState onGoToShift={() => navigation.navigate('Shift')} />
        )}
      </AppScreen>
    );
  }
  return (
    <>
      <KeepAwakeWhileFocused />
      {isTablet ? <TabletPos /> : <PhonePos />}
    </>
  );
}
