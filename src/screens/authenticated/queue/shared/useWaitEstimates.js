import { estimateWaits, listTicketsToEstimate } from '../../../../domain/queue/waitEstimates';
import { useClockedInBarberIds } from '../../../../hooks/attendance';
import { useBranchBookings } from '../../../../hooks/bookings';
import { useActiveBranch } from '../../../../hooks/branches';
import { useServices } from '../../../../hooks/services';
import { useBarbers } from '../../../../hooks/staff';
import { useColleagueIntervals, useOffDutyBarberIds } from '../../../../hooks/timeOff';
import { useDates } from '../../../../hooks/useDates';
import { useNow } from '../../../../hooks/useNow';
import { useShallowStable } from '../../../../hooks/useShallowStable';
import { useTranslation } from '../../../../i18n/useTranslation';

function useAllBranchBookings() {
  const branch = useActiveBranch();
  const bookings = useBranchBookings();
  const colleagueBookings = useColleagueIntervals('booking')
    .filter(({ branchId }) => branchId === branch.id)
    .map((interval) => ({ ...interval, barberId: interval.staffId, status: 'booked' }));
  return [...bookings, ...colleagueBookings];
}

/** Returns the waits of `tickets` as text, or null where there is no estimate. */
export function useWaitEstimates(tickets) {
  const { t } = useTranslation('queue');
  const { formatDuration, timeZone } = useDates();
  const clockedInBarberIds = useClockedInBarberIds(useActiveBranch().id);
  const barbers = useBarbers();
  const bookings = useAllBranchBookings();
  const services = useServices();
  const now = useNow();
  const offDutyBarberIds = useOffDutyBarberIds(now);

  const { waitMinutesByTicketId, nextWaitMinutes } = estimateWaits({
    tickets: listTicketsToEstimate(tickets, now, timeZone),
    bookings,
    services,
    barberIds: barbers.map((barber) => barber.id),
    clockedInBarberIds,
    offDutyBarberIds,
    now,
  });
  const waitMinutesById = useShallowStable(waitMinutesByTicketId);

  function formatWait(minutes) {
    if (minutes === null) return null;
    return minutes === 0 ? t('noWait') : `~${formatDuration(minutes)}`;
  }

  return {
    nextWait: formatWait(nextWaitMinutes),
    getWait: (ticket) => formatWait(waitMinutesById.get(ticket.id) ?? null),
  };
}
