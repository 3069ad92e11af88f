import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useLocalShiftDetail } from '../../../../hooks/shifts';
import { useTranslation } from '../../../../i18n/useTranslation';
import { WageList } from './WageList';

function removeRoute(state, routeKey) {
  const routes = state.routes.filter(({ key }) => key !== routeKey);
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

export function PayBarbersScreen({ navigation, route }) {
  const { t } = useTranslation('payroll');
  const shift = useLocalShiftDetail(route.params.shiftId);
  const isOpen = shift?.status === 'open';

  // Back returns here from the count, but must not from the summary that replaces the count.
  useEffect(() => {
    if (!isOpen) navigation.dispatch((state) => removeRoute(state, route.key));
  }, [isOpen, navigation, route.key]);

  if (!isOpen) return <AppScreen title={t('wages.title')} />;
  return (
    <WageList
      shift={shift}
      onContinue={() => navigation.navigate('CloseShift', { shiftId: shift.id })}
    />
  );
}
