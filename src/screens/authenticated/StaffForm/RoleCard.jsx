import { useTranslation } from 'react-i18next';

import { ChoiceField, FormCard, MultiChoiceField, TextField } from '../../../components';
import { RULES } from '../../../domain/limits';
import { useAvailableBranches } from '../../../stores/sessionHooks';

const ROLE_ICONS = {
  barber: 'cut-outline',
  cashier: 'wallet-outline',
  admin: 'shield-checkmark-outline',
};

export function RoleCard({ control, role }) {
  const { t } = useTranslation('staff');
  const branches = useAvailableBranches();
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
      <TextField
        control={control}
        name="name"
        label={t('common:name')}
        placeholder={t('form.namePlaceholder')}
        icon="person-outline"
        autoCapitalize="words"
        rules={RULES.name}
      />
      <ChoiceField
        control={control}
        name="role"
        variant="tiles"
        label={t('form.role')}
        hint={t(`form.roleHints.${role}`)}
        options={roleOptions}
      />
      {role !== 'admin' && (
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
