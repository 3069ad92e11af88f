import { ConfirmDialog } from '../../../../../components';
import { useUpdateCustomer } from '../../../../../hooks/customers';
import { useIsOnline } from '../../../../../hooks/sync';
import { useTranslation } from '../../../../../i18n/useTranslation';

/** Offline, the customer is chosen but stays archived. The server credits their sale either way. */
export function RestoreDialog({ customer, onSelect, onClose }) {
  const { t } = useTranslation('customers');
  const isOnline = useIsOnline();
  const updateCustomer = useUpdateCustomer(customer.id);
  const textKey = isOnline ? 'picker.restore' : 'picker.keepArchived';

  async function chooseCustomer() {
    onSelect(isOnline ? await updateCustomer.mutateAsync({ archived: false }) : customer);
  }

  return (
    <ConfirmDialog
      tone="primary"
      icon="archive-outline"
      title={t('picker.archivedTitle', { name: customer.name })}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.confirm`)}
      onConfirm={chooseCustomer}
      onClose={onClose}
    />
  );
}
