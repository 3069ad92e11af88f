import { useState } from 'react';

import { useToast } from '../../../../components';
import { calculateDistanceM } from '../../../../domain/team/distance';
import { useClockActions } from '../../../../hooks/attendance';
import { useAdapters } from '../../../../hooks/runtime';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

/** `rejection` is null, `{ distanceM }` for a position outside the radius, or `{ error }`. */
export function useClockIn(branch) {
  const { t } = useTranslation('attendance');
  const toast = useToast();
  const { formatTime } = useDates();
  const { haptics, location } = useAdapters();
  const { recordClockIn } = useClockActions();
  const [rejection, setRejection] = useState(null);

  function showRejection(nextRejection) {
    haptics.signalError();
    setRejection(nextRejection);
  }

  async function submitPosition({ lat, lng }) {
    const distanceM = calculateDistanceM(branch, { lat, lng });
    if (distanceM > branch.attendanceRadiusM) {
      showRejection({ distanceM });
      return;
    }
    const record = await recordClockIn({ lat, lng });
    toast.showSuccess(t('clockedInAt', { time: formatTime(record.clockIn) }));
  }

  async function clockIn() {
    setRejection(null);
    try {
      await submitPosition(await location.getCurrentPosition());
    } catch (error) {
      showRejection({ error });
    }
  }

  return { clockIn, rejection };
}
