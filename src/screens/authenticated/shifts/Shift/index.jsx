import { useLocalShiftDetail, useOpenShift } from '../../../../hooks/shifts';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { OpenShiftForm } from './OpenShiftForm';
import { RunningShift } from './RunningShift';

export function ShiftScreen({ navigation }) {
  const { t } = useTranslation('shifts');
  const shift = useLocalShiftDetail(useOpenShift()?.id);
  const refresh = usePullToRefresh();
  const screenProps = {
    title: t('common:tabs.Shift'),
    refresh,
    action: {
      label: t('history.action'),
      icon: 'time-outline',
      onPress: () => navigation.navigate('ShiftHistory'),
    },
  };

  if (!shift) return <OpenShiftForm {...screenProps} />;
  return <RunningShift shift={shift} {...screenProps} />;
}
