import { BookingSettingsScreen } from '../../screens/authenticated/settings/BookingSettings';
import { BranchesScreen } from '../../screens/authenticated/settings/Branches';
import { BranchFormScreen } from '../../screens/authenticated/settings/BranchForm';
import { BranchPickerScreen } from '../../screens/authenticated/settings/BranchPicker';
import { BusinessProfileScreen } from '../../screens/authenticated/settings/BusinessProfile';
import { ChangeEmailScreen } from '../../screens/authenticated/settings/ChangeEmail';
import { ChangePasswordScreen } from '../../screens/authenticated/settings/ChangePassword';
import { CounterSetupScreen } from '../../screens/authenticated/settings/CounterSetup';
import { CustomerPageScreen } from '../../screens/authenticated/settings/CustomerPage';
import { DeleteAccountScreen } from '../../screens/authenticated/settings/DeleteAccount';
import { DeviceFormScreen } from '../../screens/authenticated/settings/DeviceForm';
import { DevicesScreen } from '../../screens/authenticated/settings/Devices';
import { ImportScreen } from '../../screens/authenticated/settings/Import';
import { MoreScreen } from '../../screens/authenticated/settings/More';
import { OpeningHoursScreen } from '../../screens/authenticated/settings/OpeningHours';
import { PaymentDetailsScreen } from '../../screens/authenticated/settings/PaymentDetails';
import { PrinterScreen } from '../../screens/authenticated/settings/Printer';
import { ServiceFormScreen } from '../../screens/authenticated/settings/ServiceForm';
import { ServicesScreen } from '../../screens/authenticated/settings/Services';
import { StockScreen } from '../../screens/authenticated/settings/Stock';
import { StockDetailScreen } from '../../screens/authenticated/settings/StockDetail';
import { VerifyEmailScreen } from '../../screens/authenticated/settings/VerifyEmail';

export const SETTINGS_SCREENS = {
  Account: MoreScreen,
  BookingSettings: BookingSettingsScreen,
  Branches: BranchesScreen,
  BranchForm: BranchFormScreen,
  BranchPicker: BranchPickerScreen,
  BusinessProfile: BusinessProfileScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangePassword: ChangePasswordScreen,
  CounterSetup: CounterSetupScreen,
  CustomerPage: CustomerPageScreen,
  DeleteAccount: DeleteAccountScreen,
  DeviceForm: DeviceFormScreen,
  Devices: DevicesScreen,
  Import: ImportScreen,
  OpeningHours: OpeningHoursScreen,
  PaymentDetails: PaymentDetailsScreen,
  Printer: PrinterScreen,
  ServiceForm: ServiceFormScreen,
  Services: ServicesScreen,
  Stock: StockScreen,
  StockDetail: StockDetailScreen,
  VerifyEmail: VerifyEmailScreen,
};
