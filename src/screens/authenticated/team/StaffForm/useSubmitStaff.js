import { useFormState } from 'react-hook-form';
import { useState } from 'react';

import { useCloseWithConflicts } from '../../../../containers/bookings/useCloseWithConflicts';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { pickChangedFields } from '../../../../domain/changes';
import { findPossibleInvitee, isNewEmail } from '../../../../domain/team/invitations';
import { useInviteStaff, useSaveStaff, useStaffList } from '../../../../hooks/staff';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { convertToRequestBody } from './formValues';
import { useAccessCheck } from './useAccessCheck';

/**
 * Saves the form of `staff`, who is undefined when new. Where the user must decide first, `submit`
 * sets `question` instead: `{ accessLoss }` for an edit, or `{ possibleInvitee }` for an invitation.
 */
export function useSubmitStaff(form, staff, photoDraft) {
  const { t } = useTranslation('staff');
  const closeWithToast = useCloseWithToast();
  const closeWithConflicts = useCloseWithConflicts({ barberId: staff?.id });
  const { defaultValues } = useFormState({ control: form.control });
  const saveStaff = useSaveStaff(staff?.id, convertToRequestBody(defaultValues));
  const inviteStaff = useInviteStaff();
  const findAccessLoss = useAccessCheck();
  const otherStaff = useStaffList().filter(({ id }) => id !== saveStaff.recordId);
  const [question, setQuestion] = useState({});

  const pickEditedFields = (values) => pickChangedFields(values, [defaultValues]);

  async function sendInvitation({ id, name }, fields) {
    const { email } = await inviteStaff.mutateAsync({ ...fields, staffId: id, name });
    closeWithToast(t('invitation.queued', { email }));
  }

  async function inviteWithEdits(invitee, values) {
    await photoDraft.uploadPicture(values.pictureId);
    await sendInvitation(invitee, pickEditedFields(values));
  }

  async function saveValues(values) {
    await photoDraft.uploadPicture(values.pictureId);
    const email = isNewEmail(values.email, defaultValues) ? values.email : undefined;
    const saved = await saveStaff.mutateAsync({ ...convertToRequestBody(values), email });
    if (!email) {
      const closeForm = staff ? closeWithConflicts : closeWithToast;
      await closeForm(t('form.saved', { name: saved.name }));
    } else if (isNewEmail(email, saved)) {
      await sendInvitation(saved, { email });
    } else {
      closeWithToast(t('invitation.queued', { email: saved.email }));
    }
  }

  async function submitEdit(values) {
    const accessLoss = await findAccessLoss(staff, pickEditedFields(values));
    return accessLoss ? setQuestion({ accessLoss }) : saveValues(values);
  }

  function submitCreation(values) {
    const possibleInvitee = values.email.trim() !== '' && findPossibleInvitee(otherStaff, values);
    if (!possibleInvitee) return saveValues(values);
    return isNewEmail(values.email, possibleInvitee)
      ? setQuestion({ possibleInvitee })
      : inviteWithEdits(possibleInvitee, values);
  }

  return {
    staffId: saveStaff.recordId,
    question,
    closeQuestion: () => setQuestion({}),
    submit: useSubmit(form, staff ? submitEdit : submitCreation),
    submitConfirmed: useSubmit(form, saveValues),
    submitAsSamePerson: useSubmit(form, (values) =>
      inviteWithEdits(question.possibleInvitee, values),
    ),
  };
}
