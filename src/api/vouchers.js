import { useApiMutation } from './queryHooks';

/** @typedef {import('./schema').components['schemas']['VoucherCreate']} VoucherValues */

/** Updates the voucher with `voucherId`, or creates one when `voucherId` is undefined. */
export function useSaveVoucher(voucherId) {
  return useApiMutation({
    /** @param {VoucherValues} values */
    request: (apiClient, values) =>
      voucherId
        ? apiClient.patch(`/vouchers/${voucherId}`, values)
        : apiClient.post('/vouchers', values),
  });
}

export function useDeleteVoucher(voucherId) {
  return useApiMutation({ request: (apiClient) => apiClient.delete(`/vouchers/${voucherId}`) });
}
