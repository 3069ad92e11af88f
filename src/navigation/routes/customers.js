export const CUSTOMERS_SCREENS = {
  CustomerDetail: () =>
    require('../../screens/authenticated/customers/CustomerDetail').CustomerDetailScreen,
  CustomerForm: () =>
    require('../../screens/authenticated/customers/CustomerForm').CustomerFormScreen,
  Loyalty: () => require('../../screens/authenticated/customers/Loyalty').LoyaltyScreen,
  VoucherForm: () => require('../../screens/authenticated/customers/VoucherForm').VoucherFormScreen,
  Vouchers: () => require('../../screens/authenticated/customers/Vouchers').VouchersScreen,
};
