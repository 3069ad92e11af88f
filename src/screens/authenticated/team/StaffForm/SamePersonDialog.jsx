import { Button, Card, ConfirmDialog } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';
import { StaffRow } from '../Staff/StaffRow';

function getMessageKey({ active, userId }) {
  if (!active) return 'duplicate.restoreHint';
  return userId ? 'samePerson.joinedMessage' : 'samePerson.message';
}

/** Asks whether an invitation is for `staff`, who has the invitee's name. */
export function SamePersonDialog({ staff, onSamePerson, onOtherPerson, onClose }) {
  const { t } = useTranslation('staff');

  return (
    <ConfirmDialog
      tone="primary"
      icon="people-outline"
      title={t('samePerson.title', { name: staff.name })}
      message={t(getMessageKey(staff))}
      confirmLabel={t('samePerson.confirm')}
      onConfirm={onSamePerson}
      onClose={onClose}
    >
      <Card rows>
        <StaffRow staff={staff} />
      </Card>
      <Button
        variant="outline"
        icon="person-add-outline"
        label={t('samePerson.other')}
        onPress={() => onOtherPerson().then(onClose)}
      />
    </ConfirmDialog>
  );
}
