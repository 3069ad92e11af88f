import { useLocalRecords } from './records';
import { useApiMutation } from './requests';

/** The mutation takes the changed fields of the business. */
export function useUpdateBusiness() {
  return useApiMutation({
    request: (apiClient, changes) => apiClient.patch('/business', changes),
    applyResponse: (records, business) => records.setBusiness(business),
  });
}

export const useBusiness = () => useLocalRecords('business');
