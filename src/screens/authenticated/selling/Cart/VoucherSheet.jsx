import { useForm } from 'react-hook-form';

import { OfflineNotice, TextField } from '../../../../components';
import { findVoucherByCode } from '../../../../domain/customers/vouchers';
import { findCartVoucherError } from '../../../../domain/selling/cartRevalidation';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AdjustmentSheet } from './AdjustmentSheet';
import { useCartMessages } from './useCartMessages';
import { useRevalidationContext } from './useRevalidationContext';

export function VoucherSheet({ onClose }) {
  const { t } = useTranslation('pos');
  const cart = useCart();
  const { vouchers, businessDate, customer, isOnline } = useRevalidationContext();
  const { setVoucher } = useCartActions();
  const { describeReason } = useCartMessages();
  const { control, handleSubmit } = useForm({ defaultValues: { code: cart.voucher?.code ?? '' } });

  function validateCode(code) {
    const voucher = findVoucherByCode(vouchers, code);
    const reason = findCartVoucherError(cart, voucher, { businessDate, customer });
    return reason === null || describeReason(reason, { voucher });
  }

  function applyVoucher(voucher) {
    setVoucher(voucher);
    onClose();
  }

  const submit = handleSubmit(({ code }) => applyVoucher(findVoucherByCode(vouchers, code)));

  return (
    <AdjustmentSheet
      title={t('voucher.title')}
      isApplied={cart.voucher !== null}
      onApply={submit}
      onRemove={() => applyVoucher(null)}
      onClose={onClose}
    >
      {!isOnline && <OfflineNotice message={t('voucher.offlineHint')} />}
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        control={control}
        name="code"
        label={t('voucher.label')}
        icon="ticket-outline"
        rules={{ required: true, validate: validateCode }}
        onSubmit={submit}
      />
    </AdjustmentSheet>
  );
}
