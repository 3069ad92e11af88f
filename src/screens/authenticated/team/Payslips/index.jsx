import { useState } from 'react';

import { Button, OptionSheet, SegmentedControl } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { translateEnum } from '../../../../domain/enums';
import { compareNames, joinDetails } from '../../../../domain/text';
import { useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PayslipList } from './PayslipList';
import { TeamList } from './TeamList';

const VIEWS = ['payslips', 'team'];

function listPayeeOptions(staffList, t) {
  return [...staffList]
    .sort((first, second) => second.active - first.active || compareNames(first, second))
    .map(({ id, name, role, active }) => ({
      value: id,
      label: name,
      leading: <StaffAvatar staffId={id} name={name} />,
      subtitle: joinDetails([
        translateEnum(t, 'common:roles', role),
        !active && t('common:inactive'),
      ]),
    }));
}

export function PayslipsScreen({ navigation }) {
  const { t } = useTranslation('payroll');
  const staffList = useStaffList();
  const [view, setView] = useState('payslips');
  const [isChoosingPayee, setIsChoosingPayee] = useState(false);
  const choosePayee = () => setIsChoosingPayee(true);

  return (
    <AppScreen
      businessWide
      title={t('list.title')}
      scroll={false}
      action={{ label: t('common:add'), icon: 'add', onPress: choosePayee }}
      footer={
        <Button
          icon="people-outline"
          label={t('team.button')}
          onPress={() => navigation.navigate('TeamPayslipsForm')}
        />
      }
      toolbar={
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`list.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'payslips' ? <PayslipList onCreate={choosePayee} /> : <TeamList />}
      <OptionSheet
        visible={isChoosingPayee}
        title={t('list.choosePayee')}
        options={listPayeeOptions(staffList, t)}
        onSelect={(staffId) => navigation.navigate('PayslipForm', { staffId })}
        onClose={() => setIsChoosingPayee(false)}
      />
    </AppScreen>
  );
}
