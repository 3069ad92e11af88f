import { useIsOnline } from '../../../../hooks/sync';
import { TRANSACTIONS_KEY, useLocalSales, useTransaction } from '../../../../hooks/transactions';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';

/** Returns a query result for the sale with either id, which falls back to the device's copy. */
export function useSaleDetail({ transactionId, clientId }) {
  const isOnline = useIsOnline();
  const localSale = useLocalSales().find((sale) =>
    clientId ? sale.clientId === clientId : sale.id === transactionId,
  );
  const serverId = transactionId ?? localSale?.id;
  const { data, error, refetch } = useTransaction(serverId, {
    enabled: Boolean(serverId) && (isOnline || !localSale),
  });
  useRefetchAfterSync(TRANSACTIONS_KEY);

  if (!serverId) return { data: localSale, isMissing: !localSale };
  const isLocalNewer = !data || localSale?.revision > data.revision;
  return { data: isLocalNewer ? localSale : data, error, refetch };
}
