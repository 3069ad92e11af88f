import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useLocalRecords } from './records';
import { useApiMutation } from './requests';
import { useRuntime } from './runtime';
import { useDeleteRecord } from './useDeleteRecord';

/** @typedef {import('../api/schema').components['schemas']['VoucherCreate']} VoucherValues */

/** Updates the voucher with `voucherId`, or creates one when `voucherId` is undefined. */
export function useSaveVoucher(voucherId) {
  return useApiMutation({
    /** @param {VoucherValues} values */
    request: (apiClient, values) =>
      voucherId
        ? apiClient.patch(`/vouchers/${voucherId}`, values)
        : apiClient.post('/vouchers', values),
    applyResponse: (records, voucher) => records.putRecord('vouchers', voucher),
  });
}

export function useDeleteVoucher(voucherId) {
  return useDeleteRecord('vouchers', voucherId);
}

/** `usedCount` includes this device's unsynced sales, except `excludedClientId`. */
export function useVouchers({ excludedClientId } = {}) {
  const vouchers = useLocalRecords('vouchers');
  const excludedVoucherId = useStore(useRuntime().localRecordsStore, ({ transactions }) => {
    const sale = transactions.find(({ clientId }) => clientId === excludedClientId);
    // Only a sale from the outbox has a `syncStatus` here.
    return ['pending', 'synced'].includes(sale?.syncStatus) && sale.voucherId
      ? sale.voucherId
      : null;
  });
  return useMemo(() => {
    if (!excludedVoucherId) return vouchers;
    return vouchers.map((voucher) =>
      voucher.id === excludedVoucherId ? { ...voucher, usedCount: voucher.usedCount - 1 } : voucher,
    );
  }, [vouchers, excludedVoucherId]);
}
