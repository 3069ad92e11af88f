import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, ConfirmDialog } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { useIsOnline } from '../../../../hooks/sync';
import { useDates } from '../../../../hooks/useDates';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useDeleteVoucher, useSaveVoucher, useVouchers } from '../../../../hooks/vouchers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { convertToFormValues, convertToRequestBody, createFormValues } from './formValues';
import { DiscountFields, ValidityFields } from './VoucherFields';

export function VoucherFormScreen({ route }) {
  const { t } = useTranslation('vouchers');
  const closeWithToast = useCloseWithToast();
  const isOnline = useIsOnline();
  const { today } = useDates();
  const voucherId = route.params?.voucherId;
  const voucher = useVouchers().find(({ id }) => id === voucherId);
  const defaultValues = voucher ? convertToFormValues(voucher) : createFormValues(today);
  const saveVoucher = useSaveVoucher(voucherId, convertToRequestBody(defaultValues));
  const deleteVoucher = useDeleteVoucher(voucherId);
  const [codeToDelete, setCodeToDelete] = useState(null);
  const isDeleting = codeToDelete !== null;
  const form = useForm({ defaultValues });

  const submit = useSubmit(form, async (values) => {
    const { code } = await saveVoucher.mutateAsync(convertToRequestBody(values));
    closeWithToast(t('form.saved', { code }));
  });

  async function handleDelete() {
    const { code } = await deleteVoucher.mutateAsync();
    closeWithToast(t('delete.done', { code }));
  }

  return (
    <FormScreen
      businessWide
      title={t(voucherId ? 'form.editTitle' : 'form.newTitle')}
      control={form.control}
      allowDiscard={isDeleting}
      onSubmit={submit}
    >
      <DiscountFields control={form.control} />
      <ValidityFields
        control={form.control}
        usedCount={voucher?.usedCount ?? 0}
        onSubmit={submit}
      />
      {voucher && (
        <Button
          variant="dangerSoft"
          icon="trash-outline"
          label={t('delete.button')}
          disabled={!isOnline}
          onPress={() => setCodeToDelete(voucher.code)}
        />
      )}
      <ConfirmDialog
        visible={isDeleting}
        icon="trash-outline"
        title={t('delete.title', { code: codeToDelete })}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        onConfirm={handleDelete}
        onClose={() => setCodeToDelete(null)}
      />
    </FormScreen>
  );
}
