import {
  addDeviceSales,
  matchesSaleFilter,
  mergeSales,
} from '../../../../domain/selling/transactions';
import { useOpenShift } from '../../../../hooks/shifts';
import { useIsOnline } from '../../../../hooks/sync';
import { TRANSACTIONS_KEY, useLocalSales, useTransactions } from '../../../../hooks/transactions';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';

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
