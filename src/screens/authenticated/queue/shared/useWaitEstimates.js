import { useTranslation } from 'react-i18next';

import { estimateWaits, listTicketsToEstimate } from '../../../../domain/queue/waitEstimates';
import { CLOCKED_IN_BARBERS_KEY, useClockedInBarbers } from '../../../../hooks/attendance';
import { useActiveBranch } from '../../../../hooks/branches';
import { useServices } from '../../../../hooks/services';
import { useBarbers } from '../../../../hooks/staff';
import { useDates } from '../../../../hooks/useDates';
import { useNow } from '../../../../hooks/useNow';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';

/** Returns the waits of `tickets` as text, or null where there is no estimate. */
export function useWaitEstimates(tickets) {
  const { t } = useTranslation('queue');
  const { formatDuration, timeZone } = useDates();
  const clockedInBarbers = useClockedInBarbers(useActiveBranch().id);
  const barbers = useBarbers();
  const services = useServices();
  const now = useNow();
  useRefetchAfterSync(CLOCKED_IN_BARBERS_KEY);

  const { waitMinutesByTicketId, nextWaitMinutes } = estimateWaits({
    tickets: listTicketsToEstimate(tickets, now, timeZone),
    services,
    barberIds: barbers.map((barber) => barber.id),
    clockedInBarberIds: clockedInBarbers.data?.barberIds ?? [],
    now,
  });

  function formatWait(minutes) {
    if (minutes === null) return null;
    return minutes === 0 ? t('noWait') : `~${formatDuration(minutes)}`;
  }

  return {
    nextWait: formatWait(nextWaitMinutes),
    getWait: (ticket) => formatWait(waitMinutesByTicketId.get(ticket.id) ?? null),
  };
}
