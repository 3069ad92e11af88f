import { SHIFTS_KEY, useShifts } from '../../../../hooks/shifts';
import { TRANSACTIONS_KEY, useTransaction } from '../../../../hooks/transactions';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';

/** Returns a query result for the server's sale, which follows other Admins' changes. */
export function useLatestSale(transactionId) {
  useRefetchAfterSync(TRANSACTIONS_KEY);
  return useTransaction(transactionId);
}

/** Like `useLatestSale`. Its `data` is `{sale, openShifts}`, with the shifts of the sale's branch. */
export function useSaleWithOpenShifts(transactionId) {
  const saleQuery = useLatestSale(transactionId);
  const sale = saleQuery.data;
  // A cached list could offer a shift that has closed since.
  const shiftsQuery = useShifts(
    { status: 'open', branch: sale?.branchId },
    { enabled: Boolean(sale), refetchOnMount: 'always' },
  );
  useRefetchAfterSync(SHIFTS_KEY);

  if (!sale) return saleQuery;
  const hasShifts = shiftsQuery.data && shiftsQuery.isFetchedAfterMount;
  return { ...shiftsQuery, data: hasShifts ? { sale, openShifts: shiftsQuery.items } : undefined };
}
