import { useCartActions } from '../../../../hooks/cart';
import { CustomerPicker } from '../../customers/shared/CustomerPicker';

export function CartCustomerPicker({ onClose }) {
  const { selectCustomer } = useCartActions();

  return (
    <CustomerPicker
      onSelect={(customer) => selectCustomer(customer?.id ?? null)}
      onClose={onClose}
    />
  );
}
