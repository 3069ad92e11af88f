import { TRANSACTIONS_KEY, useTransactions } from '../../../api/transactions';
import { addDeviceSales, matchesSaleFilter, mergeSales } from '../../../domain/transactions';
import { useRefetchAfterSync } from '../../../hooks/useRefetchAfterSync';
import { useLocalSales, useOpenShift } from '../../../stores/recordHooks';
import { useIsOnline } from '../../../sync/syncHooks';

/** Returns the data props of a HistoryList for the sales that match `params`. */
export function useSaleList(params) {
  const isOnline = useIsOnline();
  const openShift = useOpenShift();
  const query = useTransactions(params, { enabled: isOnline });
  useRefetchAfterSync(TRANSACTIONS_KEY);
  const deviceSales = useLocalSales().filter((sale) => matchesSaleFilter(sale, params));

  const records = addDeviceSales({
    serverSales: query.items,
    hasNextPage: query.hasNextPage,
    deviceSales,
    openShiftId: openShift?.id,
  });
  return { query, records, deviceRecords: mergeSales(deviceSales) };
}
