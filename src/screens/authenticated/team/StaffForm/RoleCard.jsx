import { ChoiceField, FormCard, MultiChoiceField, NameField } from '../../../../components';
import { DuplicateNameNotice } from '../../../../containers/forms/DuplicateNameNotice';
import { hasPermission } from '../../../../domain/permissions';
import { useAvailableBranches } from '../../../../hooks/branches';
import { useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';

const ROLE_ICONS = {
  barber: 'cut-outline',
  cashier: 'wallet-outline',
  admin: 'shield-checkmark-outline',
};

export function RoleCard({ control, role, staffId }) {
  const { t } = useTranslation('staff');
  const branches = useAvailableBranches();
  const staffList = useStaffList();
  const roleOptions = Object.entries(ROLE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`common:roles.${value}`),
  }));

  function validateBranchIds(branchIds) {
    return branches.some(({ id }) => branchIds.includes(id)) || t('form.branchRequired');
  }

  return (
    <FormCard>
      <NameField control={control} name="name" placeholder={t('form.namePlaceholder')} />
      <DuplicateNameNotice
        control={control}
        records={staffList}
        recordId={staffId}
        namespace="staff"
      />
      <ChoiceField
        control={control}
        name="role"
        variant="tiles"
        label={t('form.role')}
        hint={t([`form.roleHints.${role}`, 'common:updateApp'])}
        options={roleOptions}
      />
      {!hasPermission({ role }, 'accessAllBranches') && (
        <MultiChoiceField
          control={control}
          name="branchIds"
          label={t('form.branches')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          rules={{ validate: validateBranchIds }}
        />
      )}
    </FormCard>
  );
}
