import { joinDetails } from '../../../../domain/text';
import { useBranches } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useChangeNotice } from './useChangeNotice';

/** Announces a booking that was made on the shop's page, and its cancellation. */
export function useOnlineBookingNotice() {
  const { t } = useTranslation('pages');
  const { formatDateTime } = useDates();
  const branches = useBranches();

  useChangeNotice('bookings', (booking, previousBooking) => {
    const { isOnline, status, name, branchId, startsAt } = booking;
    const isNew = !previousBooking && status === 'booked';
    const isCancelled = previousBooking?.status === 'booked' && status === 'cancelled';
    if (!isOnline || !(isNew || isCancelled)) return null;
    const { timeZone } = branches.find(({ id }) => id === branchId);
    return joinDetails([t(`notices.${status}`), name, formatDateTime(startsAt, timeZone)]);
  });
}
