import { useLocalRecords } from './records';
import { useApiMutation } from './requests';
import { useCreateRecord } from './useCreateRecord';

export const useTimeOff = () => useLocalRecords('timeOff');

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
