import { Notice } from '../../../../components';
import { listAssignedStaff, listAvailableBranches } from '../../../../domain/team/staffBranches';
import { useAvailableBranches } from '../../../../hooks/branches';
import { useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Names the staff who would have no branch left after `branch` is archived. */
export function UnassignedStaffNotice({ branch }) {
  const { t } = useTranslation('branches');
  const otherBranches = useAvailableBranches().filter(({ id }) => id !== branch.id);
  const names = listAssignedStaff(useStaffList(), branch.id)
    .filter((staff) => listAvailableBranches(staff, otherBranches).length === 0)
    .map(({ name }) => name)
    .sort();

  if (names.length === 0) return null;
  return <Notice tone="warning" message={t('archive.unassigned', { names: names.join(', ') })} />;
}
