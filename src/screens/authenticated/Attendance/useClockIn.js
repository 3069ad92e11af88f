import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockAttendance } from '../../../api/attendance';
import { useToast } from '../../../components';
import { calculateDistanceM } from '../../../domain/distance';
import { useDates } from '../../../hooks/useDates';
import { useAdapters } from '../../../runtime/RuntimeContext';

/** `refusal` is null, `{ distanceM }` for a position outside the radius, or `{ error }`. */
export function useClockIn(branch) {
  const { t } = useTranslation('attendance');
  const toast = useToast();
  const { formatTime } = useDates();
  const { haptics, location } = useAdapters();
  const clockAttendance = useClockAttendance();
  const [refusal, setRefusal] = useState(null);

  function showRefusal(nextRefusal) {
    haptics.signalError();
    setRefusal(nextRefusal);
  }

  async function submitPosition({ lat, lng }) {
    const distanceM = calculateDistanceM(branch, { lat, lng });
    if (distanceM > branch.attendanceRadiusM) {
      showRefusal({ distanceM });
      return;
    }
    const record = await clockAttendance.mutateAsync({
      action: 'in',
      branchId: branch.id,
      lat,
      lng,
    });
    toast.showSuccess(t('clockedInAt', { time: formatTime(record.clockIn) }));
  }

  async function clockIn() {
    setRefusal(null);
    try {
      await submitPosition(await location.getCurrentPosition());
    } catch (error) {
      showRefusal({ error });
    }
  }

  return { clockIn, refusal };
}
