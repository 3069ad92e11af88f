import { CustomerDetailScreen } from '../../screens/authenticated/customers/CustomerDetail';
import { CustomerFormScreen } from '../../screens/authenticated/customers/CustomerForm';
import { LoyaltyScreen } from '../../screens/authenticated/customers/Loyalty';
import { VoucherFormScreen } from '../../screens/authenticated/customers/VoucherForm';
import { VouchersScreen } from '../../screens/authenticated/customers/Vouchers';

export const CUSTOMERS_SCREENS = {
  CustomerDetail: CustomerDetailScreen,
  CustomerForm: CustomerFormScreen,
  Loyalty: LoyaltyScreen,
  VoucherForm: VoucherFormScreen,
  Vouchers: VouchersScreen,
};
