import { useLocalRecords } from './records';
import { usePagedQuery } from './requests';
import { useRuntime } from './runtime';
import { useCreateRecord } from './useCreateRecord';
import { useStore } from './useStore';

export const STOCK_MOVEMENTS_KEY = ['stockMovements'];

/** @param {import('../api/schema').operations['list_stock_movements']['parameters']['query']} params */
export function useStockMovements(params) {
  return usePagedQuery({ queryKey: STOCK_MOVEMENTS_KEY, path: '/stock-movements', params });
}

export function useCreateStockMovement() {
  const pulledLevels = useStore(useRuntime().recordsStore, (state) => state.stockLevels);

  // `delta` is added to the level from before the request, since a pull may already include it.
  function applyResponse(records, { branchId, serviceId, delta, countedQuantity, createdAt }) {
    const level = pulledLevels.find(
      (other) => other.branchId === branchId && other.serviceId === serviceId,
    );
    const quantity = countedQuantity ?? (level?.quantity ?? 0) + delta;
    const countedAt = countedQuantity === null ? level?.countedAt : createdAt;
    records.putRecord('stockLevels', { ...level, branchId, serviceId, quantity, countedAt });
  }

  return useCreateRecord('/stock-movements', { invalidates: [STOCK_MOVEMENTS_KEY], applyResponse });
}

/** `quantity` is net of this device's unsynced sales. */
export const useStockLevels = () => useLocalRecords('stockLevels');
