import { ListRow, Pill } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { translateEnum } from '../../../../domain/enums';
import { formatPercent } from '../../../../domain/money';
import { alwaysPerformsServices, hasPermission } from '../../../../domain/permissions';
import { getInvitationStatus } from '../../../../domain/team/invitations';
import { listAvailableBranches } from '../../../../domain/team/staffBranches';
import { joinDetails } from '../../../../domain/text';
import { useAvailableBranches } from '../../../../hooks/branches';
import { useCurrentStaff } from '../../../../hooks/session';
import { useNow } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';

const STATUS_TONES = {
  current: 'primary',
  noBranch: 'warning',
  none: 'neutral',
  sending: 'info',
  sent: 'info',
  expired: 'warning',
  failed: 'danger',
};

/** Returns a key of `STATUS_TONES`, or null when there is nothing to point out. */
function getStatus(staff, { currentStaffId, branchCount, now }) {
  if (!staff.active) return null;
  if (staff.id === currentStaffId) return 'current';
  if (branchCount === 0) return 'noBranch';
  return staff.invitationStatus === 'accepted' ? null : getInvitationStatus(staff, now);
}

export function StaffRow({ staff, onPress }) {
  const { t, i18n } = useTranslation('staff');
  const currentStaffId = useCurrentStaff().id;
  const now = useNow();
  const branches = listAvailableBranches(staff, useAvailableBranches());
  const branchLabel =
    branches.length > 1 ? t('row.branches', { branchCount: branches.length }) : branches[0]?.name;
  const status = getStatus(staff, { currentStaffId, branchCount: branches.length, now });
  const hasOverride = staff.performsServices && staff.commissionPct !== null;

  return (
    <ListRow
      leading={<StaffAvatar staffId={staff.id} name={staff.name} isMuted={!staff.active} />}
      title={staff.name}
      subtitle={joinDetails([
        !staff.active && translateEnum(t, 'common:roles', staff.role),
        hasPermission(staff, 'accessAllBranches') ? t('common:allBranches') : branchLabel,
        !alwaysPerformsServices(staff) && staff.performsServices && t('row.alsoCuts'),
        hasOverride &&
          t('row.commission', { percent: formatPercent(staff.commissionPct, i18n.language) }),
      ])}
      trailing={
        status && <Pill tone={STATUS_TONES[status]} label={translateEnum(t, 'status', status)} />
      }
      onPress={onPress}
    />
  );
}
