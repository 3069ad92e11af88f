import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { useActiveBranch } from '../../../../hooks/branches';
import { useInviteStaff, useSaveStaff, useStaffList } from '../../../../hooks/staff';
import { useSubmit } from '../../../../hooks/useSubmit';
import { AccountCard } from './AccountCard';
import { ActivationAction } from './ActivationAction';
import { CommissionCard } from './CommissionCard';
import {
  convertToFormValues,
  convertToRequestBody,
  createFormValues,
  isNewEmail,
} from './formValues';
import { RoleCard } from './RoleCard';

export function StaffFormScreen({ route }) {
  const { t } = useTranslation('staff');
  const closeWithToast = useCloseWithToast();
  const staffId = route.params?.staffId;
  const staff = useStaffList().find(({ id }) => id === staffId);
  const activeBranch = useActiveBranch();
  const saveStaff = useSaveStaff(staffId);
  const inviteStaff = useInviteStaff(staffId);

  const form = useForm({
    defaultValues: staff
      ? convertToFormValues(staff)
      : createFormValues({ role: route.params?.role, branchId: activeBranch.id }),
  });
  const { control } = form;
  const [role, email] = useWatch({ control, name: ['role', 'email'] });
  const sendsInvitation = isNewEmail(email, staff);

  const submit = useSubmit(form, async (values) => {
    const body = convertToRequestBody(values);
    if (sendsInvitation) {
      const invitee = await inviteStaff.mutateAsync({ ...body, email });
      closeWithToast(t('invitation.queued', { email: invitee.email }));
    } else {
      const { name } = await saveStaff.mutateAsync(body);
      closeWithToast(t('form.saved', { name }));
    }
  });

  return (
    <FormScreen
      businessWide
      title={t(staff ? 'form.editTitle' : 'form.newTitle')}
      control={control}
      submitLabel={t(sendsInvitation ? 'form.sendInvitation' : 'common:save')}
      onSubmit={submit}
    >
      <RoleCard control={control} role={role} />
      {staff && !staff.active ? (
        <Notice tone="warning" icon="person-remove-outline" message={t('form.inactiveNotice')} />
      ) : (
        <AccountCard
          control={control}
          staff={staff}
          role={role}
          sendsInvitation={sendsInvitation}
        />
      )}
      <CommissionCard control={control} role={role} onSubmit={submit} />
      {staff && <ActivationAction staff={staff} />}
    </FormScreen>
  );
}
