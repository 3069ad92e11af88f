import { useForm, useFormState, useWatch } from 'react-hook-form';

import { ConfirmDialog, Notice } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { isNewEmail } from '../../../../domain/team/invitations';
import { suggestStaffColor } from '../../../../domain/team/staffTones';
import { useActiveBranch } from '../../../../hooks/branches';
import { usePictureDraft } from '../../../../hooks/pictures';
import { useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AccessLossNotices } from './AccessLossNotices';
import { AccountCard } from './AccountCard';
import { ActivationAction } from './ActivationAction';
import { CommissionCard } from './CommissionCard';
import { convertToFormValues, createFormValues } from './formValues';
import { PhotoCard } from './PhotoCard';
import { RoleCard } from './RoleCard';
import { SamePersonDialog } from './SamePersonDialog';
import { useSubmitStaff } from './useSubmitStaff';

export function StaffFormScreen({ route }) {
  const { t } = useTranslation('staff');
  const staffList = useStaffList();
  const staff = staffList.find(({ id }) => id === route.params?.staffId);
  const activeBranch = useActiveBranch();
  const photoDraft = usePictureDraft('staff');

  const form = useForm({
    defaultValues: staff
      ? convertToFormValues(staff)
      : createFormValues({
          role: route.params?.role,
          branchId: activeBranch.id,
          color: suggestStaffColor(staffList),
        }),
  });
  const { control } = form;
  const [role, email] = useWatch({ control, name: ['role', 'email'] });
  const { defaultValues } = useFormState({ control });
  const sendsInvitation = isNewEmail(email, defaultValues);
  const { staffId, question, closeQuestion, submit, submitConfirmed, submitAsSamePerson } =
    useSubmitStaff(form, staff, photoDraft);

  return (
    <FormScreen
      businessWide
      title={t(staff ? 'form.editTitle' : 'form.newTitle')}
      control={control}
      submitLabel={t(sendsInvitation ? 'form.sendInvitation' : 'common:save')}
      onSubmit={submit}
    >
      <RoleCard control={control} role={role} staffId={staffId} />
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
      <PhotoCard control={control} photoDraft={photoDraft} />
      {staff && <ActivationAction staff={staff} />}
      {question.accessLoss && (
        <ConfirmDialog
          tone="warning"
          title={t(
            question.accessLoss.isSelfDemotion ? 'accessLoss.ownTitle' : 'accessLoss.title',
            { name: staff.name },
          )}
          confirmLabel={t('accessLoss.confirm')}
          onConfirm={submitConfirmed}
          onClose={closeQuestion}
        >
          <AccessLossNotices {...question.accessLoss} />
        </ConfirmDialog>
      )}
      {question.possibleInvitee && (
        <SamePersonDialog
          staff={question.possibleInvitee}
          onSamePerson={submitAsSamePerson}
          onOtherPerson={submitConfirmed}
          onClose={closeQuestion}
        />
      )}
    </FormScreen>
  );
}
