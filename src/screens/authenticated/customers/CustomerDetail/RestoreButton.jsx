import { Button, OfflineNotice, useToast } from '../../../../components';
import { useUpdateCustomer } from '../../../../hooks/customers';
import { useIsOnline } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';

export function RestoreButton({ customer }) {
  const { t } = useTranslation('customers');
  const toast = useToast();
  const isOnline = useIsOnline();
  const updateCustomer = useUpdateCustomer(customer.id);

  async function restoreCustomer() {
    try {
      await updateCustomer.mutateAsync({ archived: false });
      toast.showSuccess(t('detail.restored', { name: customer.name }));
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <>
      {!isOnline && <OfflineNotice />}
      <Button
        icon="arrow-undo-outline"
        label={t('detail.restore')}
        disabled={!isOnline}
        onPress={restoreCustomer}
      />
    </>
  );
}
