import { Notice, useToast } from '../../../../components';
import { getEnumStyle } from '../../../../domain/enums';
import { getInvitationStatus } from '../../../../domain/team/invitations';
import { useInviteStaff } from '../../../../hooks/staff';
import { useIsOnline } from '../../../../hooks/sync';
import { useNow } from '../../../../hooks/useNow';
import { usePendingAction } from '../../../../hooks/usePendingAction';
import { useTranslation } from '../../../../i18n/useTranslation';

const STATUS_STYLES = {
  none: { tone: 'warning', icon: 'mail-outline' },
  sending: { tone: 'info', icon: 'time-outline' },
  sent: { tone: 'info', icon: 'mail-unread-outline' },
  expired: { tone: 'warning', icon: 'hourglass-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

/** The delivery status of an invitation that `staff` has not accepted, with Resend. */
export function InvitationNotice({ staff }) {
  const { t } = useTranslation('staff');
  const toast = useToast();
  const isOnline = useIsOnline();
  const inviteStaff = useInviteStaff();
  const { email, name } = staff;
  const invitationStatus = getInvitationStatus(staff, useNow());

  const [resendInvitation, isResending] = usePendingAction(async () => {
    try {
      await inviteStaff.mutateAsync({ staffId: staff.id, email, name });
      toast.showSuccess(t('invitation.queued', { email }));
    } catch (error) {
      toast.showError(error);
    }
  });

  return (
    <Notice
      {...getEnumStyle(STATUS_STYLES, invitationStatus)}
      title={t([`invitation.${invitationStatus}.title`, 'invitation.unknown'], { name })}
      message={t([`invitation.${invitationStatus}.message`, 'common:updateApp'], { email })}
      action={{
        label: t('invitation.resend'),
        disabled: !isOnline || isResending,
        onPress: resendInvitation,
      }}
    />
  );
}
