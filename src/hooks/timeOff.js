import { listOffDutyBarberIds } from '../domain/queue/workingBarbers';
import { useActiveBranch } from './branches';
import { useLocalRecords } from './records';
import { useApiMutation } from './requests';
import { useBarbers } from './staff';
import { useCreateRecord } from './useCreateRecord';

export const useTimeOff = () => useLocalRecords('timeOff');

export function useOffDutyBarberIds(now) {
  return listOffDutyBarberIds({
    barbers: useBarbers(),
    timeOff: useTimeOff(),
    branch: useActiveBranch(),
    now,
  });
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
