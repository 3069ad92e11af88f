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

/** A business that release 1.0 stored has the server's defaults until the next pull. */
export function useFlagLimits() {
  const { discountLimitPct = 50, cashOutLimit = 200_000 } = useBusiness();
  return { discountLimitPct, cashOutLimit };
}
