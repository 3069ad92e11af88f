import { useTranslation } from 'react-i18next';

import { Badge, SectionCard } from '../../../components';
import { usePendingReviewCount } from '../../../stores/recordHooks';
import { useActiveBranch, useCurrentStaff } from '../../../stores/sessionHooks';
import { AppScreen } from '../shared/layout/AppScreen';
import { MenuRow } from '../shared/layout/MenuRow';
import { SignOutButton } from '../shared/layout/SignOutButton';
import { DeviceSection } from './DeviceSection';
import { ProfileCard } from './ProfileCard';

/** The More tab. Barbers have no such tab, and open it from the header as the Account route. */
export function MoreScreen() {
  const { t } = useTranslation('account');
  const staff = useCurrentStaff();
  const branch = useActiveBranch();
  const reviewCount = usePendingReviewCount();
  const isAdmin = staff.role === 'admin';
  const isBarber = staff.role === 'barber';

  return (
    <AppScreen title={isBarber ? t('account') : t('common:tabs.More')}>
      <ProfileCard staff={staff} />
      {!isBarber && (
        <SectionCard rows icon="receipt-outline" title={t('sections.sales')}>
          <MenuRow routeName="Transactions" />
          {isAdmin && (
            <MenuRow
              routeName="Reviews"
              trailing={reviewCount > 0 && <Badge count={reviewCount} />}
            />
          )}
          {isAdmin && <MenuRow routeName="ShiftHistory" />}
          {isAdmin && <MenuRow routeName="Export" />}
        </SectionCard>
      )}
      <SectionCard rows icon="people-outline" title={t('sections.work')}>
        {!isBarber && <MenuRow routeName="MyAttendance" />}
        {isAdmin && <MenuRow routeName="AttendanceLog" />}
        {isAdmin && <MenuRow routeName="Payslips" />}
        {!isBarber && staff.performsServices && <MenuRow routeName="Commission" />}
        <MenuRow routeName="MyPay" />
      </SectionCard>
      <DeviceSection canSell={!isBarber} />
      <SectionCard rows icon="person-outline" title={t('sections.access')}>
        <MenuRow routeName="BranchPicker" subtitle={branch.name} />
        <MenuRow routeName="ChangePassword" />
      </SectionCard>
      <SignOutButton />
    </AppScreen>
  );
}
