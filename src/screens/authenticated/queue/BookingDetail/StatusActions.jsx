import { useToast } from '../../../../components';
import { ConfirmedAction } from '../../../../containers/forms/ConfirmedAction';
import { isHoldingSlot } from '../../../../domain/queue/bookings';
import { useSaveBooking } from '../../../../hooks/bookings';
import { useNow } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';

const ACTION_STYLES = {
  booked: { icon: 'arrow-undo-outline', tone: 'primary' },
  no_show: { icon: 'person-remove-outline', tone: 'warning' },
  cancelled: { icon: 'close-circle-outline', tone: 'danger' },
};

function listNextStatuses(booking, now) {
  if (!isHoldingSlot(booking)) return ['booked'];
  if (booking.status !== 'booked') return [];
  return Date.parse(booking.startsAt) <= now ? ['no_show', 'cancelled'] : ['cancelled'];
}

export function StatusActions({ booking }) {
  const { t } = useTranslation('bookings');
  const toast = useToast();
  const saveBooking = useSaveBooking(booking.id);

  async function saveStatus(status) {
    await saveBooking.mutateAsync({ status });
    toast.showSuccess(t(`statusChanges.${status}.done`));
  }

  return listNextStatuses(booking, useNow()).map((status) => (
    <ConfirmedAction
      key={status}
      {...ACTION_STYLES[status]}
      label={t(`statusChanges.${status}.action`)}
      title={t(`statusChanges.${status}.title`, { name: booking.name })}
      message={t(`statusChanges.${status}.message`)}
      cancelLabel={t('common:back')}
      onConfirm={() => saveStatus(status)}
    />
  ));
}
