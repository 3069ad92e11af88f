import { useWatch } from 'react-hook-form';

import { ChoiceField } from '../../../../components';
import { CASH_CATEGORIES, requiresRecipient } from '../../../../domain/shifts/cashMovements';
import { listAssignedStaff } from '../../../../domain/team/staffBranches';
import { useActiveBranch } from '../../../../hooks/branches';
import { useBarbers, useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Returns everyone who performs services in the branch, followed by its other staff. */
function useRecipients() {
  const barbers = useBarbers();
  const assignedStaff = listAssignedStaff(useStaffList(), useActiveBranch().id);
  return [...barbers, ...assignedStaff.filter((staff) => !staff.performsServices)];
}

export function CategoryFields({ control, direction }) {
  const { t } = useTranslation('shifts');
  const recipients = useRecipients();
  const category = useWatch({ control, name: 'category' });

  return (
    <>
      <ChoiceField
        control={control}
        name="category"
        label={t('movement.category')}
        hint={t(`categoryHints.${category}`)}
        options={CASH_CATEGORIES[direction].map((value) => ({
          value,
          label: t(`categories.${value}`),
        }))}
      />
      {requiresRecipient(category) && (
        <ChoiceField
          control={control}
          name="staffId"
          label={t('movement.recipient')}
          rules={{ required: t('movement.recipientRequired') }}
          options={recipients.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </>
  );
}
