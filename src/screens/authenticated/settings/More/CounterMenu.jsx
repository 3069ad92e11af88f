import { Button, Notice, SectionCard, TwoColumns } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useCounterActions } from '../../../../hooks/devices';
import { useCurrentStaff } from '../../../../hooks/session';
import { useTranslation } from '../../../../i18n/useTranslation';
import { MenuRow } from '../shared/MenuRow';
import { DeviceSection } from './DeviceSection';
import { ProfileCard } from './ProfileCard';

/** The More tab of a counter device, which has nobody's pay or account. */
export function CounterMenu({ device }) {
  const { t } = useTranslation('counter');
  const staff = useCurrentStaff();
  const { lockCounter } = useCounterActions();

  return (
    <AppScreen fullWidth title={t('common:tabs.More')}>
      <TwoColumns
        left={
          <>
            <ProfileCard staff={staff} />
            <Button icon="lock-closed-outline" label={t('lock.action')} onPress={lockCounter} />
            <SectionCard rows icon="receipt-outline" title={t('menu.title')}>
              <MenuRow routeName="Transactions" />
              <MenuRow routeName="MyAttendance" />
            </SectionCard>
          </>
        }
        right={
          <>
            <DeviceSection canSell />
            <Notice icon="calculator-outline" title={device.name} message={t('menu.message')} />
          </>
        }
      />
    </AppScreen>
  );
}
