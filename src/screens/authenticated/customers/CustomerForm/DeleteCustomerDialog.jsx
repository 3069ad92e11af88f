import { useNavigation } from '@react-navigation/native';

import { ConfirmDialog, useToast } from '../../../../components';
import { useDeleteCustomer } from '../../../../hooks/customers';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Predicts the server's choice. It also archives a customer whose only sales were voided. */
export function getRemoval(customer) {
  return customer.visitCount > 0 || customer.pointsBalance !== 0
    ? { kind: 'archive', icon: 'archive-outline' }
    : { kind: 'delete', icon: 'trash-outline' };
}

export function DeleteCustomerDialog({ customer, onClose }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const toast = useToast();
  const deleteCustomer = useDeleteCustomer(customer.id);
  const { kind, icon } = getRemoval(customer);

  async function handleConfirm() {
    const { archived, name } = await deleteCustomer.mutateAsync();
    toast.showSuccess(t(archived ? 'archive.done' : 'delete.done', { name }));
    navigation.popTo('Home', { screen: 'Customers' });
  }

  return (
    <ConfirmDialog
      icon={icon}
      title={t(`${kind}.title`, { name: customer.name })}
      message={t(`${kind}.message`)}
      confirmLabel={t(`common:${kind}`)}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
