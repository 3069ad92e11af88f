import { Badge, SectionCard, TwoColumns } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { hasPermission } from '../../../../domain/permissions';
import { useAccount } from '../../../../hooks/account';
import { useActiveBranch } from '../../../../hooks/branches';
import { useCounter } from '../../../../hooks/devices';
import { usePendingReviewCount } from '../../../../hooks/reviews';
import { useCurrentStaff } from '../../../../hooks/session';
import { useTranslation } from '../../../../i18n/useTranslation';
import { MenuRow } from '../shared/MenuRow';
import { SignOutButton } from '../shared/SignOutButton';
import { CounterMenu } from './CounterMenu';
import { DeviceSection } from './DeviceSection';
import { PrivacySection } from './PrivacySection';
import { ProfileCard } from './ProfileCard';
import { VerificationNotice } from './VerificationNotice';

function PersonalMenu() {
  const { t } = useTranslation('account');
  const staff = useCurrentStaff();
  const account = useAccount().data;
  const branch = useActiveBranch();
  const reviewCount = usePendingReviewCount();
  const canSell = hasPermission(staff, 'sell');
  const canManageTeam = hasPermission(staff, 'manageTeam');
  // It goes to the shorter column, which is the left one without an Admin's rows.
  const deviceSection = <DeviceSection canSell={canSell} />;

  return (
    <AppScreen fullWidth title={canSell ? t('common:tabs.More') : t('account')}>
      <TwoColumns
        left={
          <>
            <ProfileCard staff={staff} email={account?.email} />
            {account && !account.emailVerified && <VerificationNotice email={account.email} />}
            {canSell && (
              <SectionCard rows icon="receipt-outline" title={t('sections.sales')}>
                <MenuRow routeName="Transactions" />
                {hasPermission(staff, 'resolveReviews') && (
                  <MenuRow
                    routeName="Reviews"
                    trailing={reviewCount > 0 && <Badge count={reviewCount} />}
                  />
                )}
                {hasPermission(staff, 'viewAllSales') && <MenuRow routeName="ShiftHistory" />}
                {hasPermission(staff, 'viewReports') && <MenuRow routeName="Export" />}
              </SectionCard>
            )}
            <SectionCard rows icon="people-outline" title={t('sections.work')}>
              {canSell && <MenuRow routeName="MyAttendance" />}
              {canManageTeam && <MenuRow routeName="AttendanceLog" />}
              {canManageTeam && <MenuRow routeName="Payslips" />}
              {canSell && staff.performsServices && <MenuRow routeName="Commission" />}
              <MenuRow routeName="MyPay" />
            </SectionCard>
            {!canManageTeam && deviceSection}
          </>
        }
        right={
          <>
            {canManageTeam && deviceSection}
            <SectionCard rows icon="person-outline" title={t('sections.access')}>
              <MenuRow routeName="BranchPicker" subtitle={branch.name} />
              <MenuRow routeName="ChangePassword" />
            </SectionCard>
            <PrivacySection />
            <SignOutButton />
          </>
        }
      />
    </AppScreen>
  );
}

/** The More tab. Barbers have no such tab, and open it from the header as the Account route. */
export function MoreScreen() {
  const counter = useCounter();
  return counter ? <CounterMenu device={counter.device} /> : <PersonalMenu />;
}
