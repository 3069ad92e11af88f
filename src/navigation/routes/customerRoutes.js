import { CustomerDetailScreen } from '../../screens/authenticated/CustomerDetail';
import { CustomerFormScreen } from '../../screens/authenticated/CustomerForm';
import { CustomersScreen } from '../../screens/authenticated/Customers';
import { ImportScreen } from '../../screens/authenticated/Import';
import { LoyaltyScreen } from '../../screens/authenticated/Loyalty';
import { VoucherFormScreen } from '../../screens/authenticated/VoucherForm';
import { VouchersScreen } from '../../screens/authenticated/Vouchers';

export const tabScreens = { Customers: CustomersScreen };

export const stackScreens = {
  CustomerDetail: CustomerDetailScreen,
  CustomerForm: CustomerFormScreen,
  Import: ImportScreen,
  Loyalty: LoyaltyScreen,
  VoucherForm: VoucherFormScreen,
  Vouchers: VouchersScreen,
};
