import { pickLinkedChanges } from '../domain/changes';
import { useLocalRecords } from './records';
import { useRuntime } from './runtime';
import { useDeleteRecord } from './useDeleteRecord';
import { useSaveRecord } from './useSaveRecord';
import { useStore } from './useStore';

/** @typedef {import('../api/schema').components['schemas']['VoucherRead']} Voucher */
/** @typedef {import('../api/schema').components['schemas']['VoucherCreate']} VoucherValues */

/** @returns {import('@tanstack/react-query').UseMutationResult<Voucher, Error, VoucherValues>} */
export function useSaveVoucher(voucherId, initialValues) {
  return useSaveRecord('vouchers', voucherId, {
    initialValues,
    pickChanges: (values, earlierValues) =>
      pickLinkedChanges(values, earlierValues, ['kind', 'value']),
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
  if (!excludedVoucherId) return vouchers;
  return vouchers.map((voucher) =>
    voucher.id === excludedVoucherId ? { ...voucher, usedCount: voucher.usedCount - 1 } : voucher,
  );
}
