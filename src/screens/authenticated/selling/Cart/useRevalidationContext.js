import { useCartCustomer, useCatalog } from '../../../../hooks/cart';
import { useLocalRecords } from '../../../../hooks/records';
import { useIsOnline } from '../../../../hooks/sync';
import { useDates } from '../../../../hooks/useDates';

/** Returns the `context` argument of the functions in `domain/selling/cartRevalidation`. */
export function useRevalidationContext() {
  return {
    ...useCatalog(),
    customer: useCartCustomer(),
    tickets: useLocalRecords('queue'),
    businessDate: useDates().today,
    isOnline: useIsOnline(),
  };
}
