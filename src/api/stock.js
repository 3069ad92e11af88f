import { usePagedQuery } from './queryHooks';
import { useCreateRecord } from './useCreateRecord';

export const STOCK_MOVEMENTS_KEY = ['stockMovements'];

/** @param {import('./schema').operations['list_stock_movements']['parameters']['query']} params */
export function useStockMovements(params) {
  return usePagedQuery({ queryKey: STOCK_MOVEMENTS_KEY, path: '/stock-movements', params });
}

export function useCreateStockMovement() {
  return useCreateRecord('/stock-movements', [STOCK_MOVEMENTS_KEY]);
}
