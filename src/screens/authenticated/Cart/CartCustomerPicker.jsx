import { useCartActions } from '../../../stores/cartHooks';
import { CustomerPicker } from '../shared/customers/CustomerPicker';

export function CartCustomerPicker({ onClose }) {
  const { selectCustomer } = useCartActions();

  return (
    <CustomerPicker
      onSelect={(customer) => selectCustomer(customer?.id ?? null)}
      onClose={onClose}
    />
  );
}
