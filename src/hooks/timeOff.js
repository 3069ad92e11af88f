import { listOffDutyBarberIds } from '../domain/queue/workingBarbers';
import { useActiveBranch } from './branches';
import { useLocalRecords } from './records';
import { useApiMutation } from './requests';
import { useBarbers } from './staff';
import { useCreateRecord } from './useCreateRecord';

export const useTimeOff = () => useLocalRecords('timeOff');

/** Only a barber's phone has these, since it gets no colleague's booking or time off. */
export function useColleagueIntervals(kind) {
  return useLocalRecords('colleagueIntervals').filter((interval) => interval.kind === kind);
}

export function useOffDutyBarberIds(now) {
  const barbers = useBarbers();
  const branch = useActiveBranch();
  const timeOff = useTimeOff();
  const colleagueTimeOff = useColleagueIntervals('time_off');
  return listOffDutyBarberIds({ barbers, timeOff: [...timeOff, ...colleagueTimeOff], branch, now });
}

export function useCreateTimeOff() {
  return useCreateRecord('/time-off', {
    applyResponse: (records, timeOff) => records.putRecord('timeOff', timeOff),
  });
}

export function useDeleteTimeOff(timeOffId) {
  return useApiMutation({
    request: (apiClient) => apiClient.delete(`/time-off/${timeOffId}`),
    applyResponse: (records) => records.deleteRecord('timeOff', timeOffId),
  });
}
