import { useWatch } from 'react-hook-form';

import { Button, FormError } from '../../../../components';
import { findFreeBarber } from '../../../../domain/queue/freeBarber';
import { useClockedInBarberIds } from '../../../../hooks/attendance';
import { useBranchBookings } from '../../../../hooks/bookings';
import { useActiveBranch } from '../../../../hooks/branches';
import { useQueueTickets } from '../../../../hooks/queue';
import { useCurrentStaff } from '../../../../hooks/session';
import { useBarbers } from '../../../../hooks/staff';
import { useOffDutyBarberIds } from '../../../../hooks/timeOff';
import { useNow } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Returns the chosen barber, or for "Any barber" one who is free, or null. */
function useStartingBarber(control) {
  const barberId = useWatch({ control, name: 'barberId' });
  const barbers = useBarbers();
  const now = useNow();
  const freeBarber = findFreeBarber({
    barbers,
    tickets: useQueueTickets(),
    bookings: useBranchBookings(),
    now,
    clockedInBarberIds: useClockedInBarberIds(useActiveBranch().id),
    offDutyBarberIds: useOffDutyBarberIds(now),
    userId: useCurrentStaff().id,
  });
  return barbers.find(({ id }) => id === barberId) ?? freeBarber;
}

/** Start now names its barber, who earns the commission. */
export function TicketFooter({ control, onAdd, onStart }) {
  const { t } = useTranslation('queue');
  const barber = useStartingBarber(control);

  return (
    <>
      <FormError control={control} />
      {barber && (
        <Button
          variant="soft"
          icon="play"
          label={t('form.startNow', { name: barber.name })}
          onPress={() => onStart(barber.id)}
        />
      )}
      <Button label={t('form.submit')} onPress={onAdd} />
    </>
  );
}
