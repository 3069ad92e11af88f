export const SETTINGS_SCREENS = {
  Account: () => require('../../screens/authenticated/settings/More').MoreScreen,
  BookingSettings: () =>
    require('../../screens/authenticated/settings/BookingSettings').BookingSettingsScreen,
  Branches: () => require('../../screens/authenticated/settings/Branches').BranchesScreen,
  BranchForm: () => require('../../screens/authenticated/settings/BranchForm').BranchFormScreen,
  BranchPicker: () =>
    require('../../screens/authenticated/settings/BranchPicker').BranchPickerScreen,
  BusinessProfile: () =>
    require('../../screens/authenticated/settings/BusinessProfile').BusinessProfileScreen,
  ChangeEmail: () => require('../../screens/authenticated/settings/ChangeEmail').ChangeEmailScreen,
  ChangePassword: () =>
    require('../../screens/authenticated/settings/ChangePassword').ChangePasswordScreen,
  CounterSetup: () =>
    require('../../screens/authenticated/settings/CounterSetup').CounterSetupScreen,
  CustomerPage: () =>
    require('../../screens/authenticated/settings/CustomerPage').CustomerPageScreen,
  DeleteAccount: () =>
    require('../../screens/authenticated/settings/DeleteAccount').DeleteAccountScreen,
  DeviceForm: () => require('../../screens/authenticated/settings/DeviceForm').DeviceFormScreen,
  Devices: () => require('../../screens/authenticated/settings/Devices').DevicesScreen,
  Import: () => require('../../screens/authenticated/settings/Import').ImportScreen,
  OpeningHours: () =>
    require('../../screens/authenticated/settings/OpeningHours').OpeningHoursScreen,
  PaymentDetails: () =>
    require('../../screens/authenticated/settings/PaymentDetails').PaymentDetailsScreen,
  Printer: () => require('../../screens/authenticated/settings/Printer').PrinterScreen,
  ServiceForm: () => require('../../screens/authenticated/settings/ServiceForm').ServiceFormScreen,
  Services: () => require('../../screens/authenticated/settings/Services').ServicesScreen,
  Stock: () => require('../../screens/authenticated/settings/Stock').StockScreen,
  StockDetail: () => require('../../screens/authenticated/settings/StockDetail').StockDetailScreen,
  VerifyEmail: () => require('../../screens/authenticated/settings/VerifyEmail').VerifyEmailScreen,
};
