import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';

const DESTINATIONS = {
  AttendanceLog: { icon: 'calendar-outline', tone: 'info' },
  BookingSettings: { icon: 'calendar-outline', tone: 'warning' },
  Branches: { icon: 'storefront-outline', tone: 'info' },
  BranchPicker: { icon: 'storefront-outline', tone: 'info' },
  BusinessProfile: { icon: 'business-outline', tone: 'primary' },
  ChangePassword: { icon: 'key-outline', tone: 'warning' },
  Commission: { icon: 'cut-outline', tone: 'success' },
  CustomerPage: { icon: 'globe-outline', tone: 'primary' },
  DeleteAccount: { icon: 'trash-outline', tone: 'danger' },
  Devices: { icon: 'calculator-outline', tone: 'warning' },
  Export: { icon: 'download-outline', tone: 'success' },
  FlagLimits: { icon: 'alert-circle-outline', tone: 'warning' },
  Import: { icon: 'document-attach-outline', tone: 'success' },
  Loyalty: { icon: 'star-outline', tone: 'warning' },
  MyAttendance: { icon: 'time-outline', tone: 'primary' },
  MyPay: { icon: 'cash-outline', tone: 'success' },
  PaymentDetails: { icon: 'qr-code-outline', tone: 'info' },
  Payslips: { icon: 'document-text-outline', tone: 'warning' },
  Printer: { icon: 'print-outline', tone: 'primary' },
  Reviews: { icon: 'alert-circle-outline', tone: 'warning' },
  Services: { icon: 'cut-outline', tone: 'primary' },
  ShiftHistory: { icon: 'wallet-outline', tone: 'info' },
  Staff: { icon: 'people-outline', tone: 'success' },
  Stock: { icon: 'cube-outline', tone: 'info' },
  SyncStatus: { icon: 'cloud-upload-outline', tone: 'info' },
  Transactions: { icon: 'receipt-outline', tone: 'primary' },
  Vouchers: { icon: 'ticket-outline', tone: 'success' },
};

/** A row of Settings or More that opens the screen `routeName`. */
export function MenuRow({ routeName, subtitle, trailing }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <ListRow
      {...DESTINATIONS[routeName]}
      title={t(`menu.${routeName}.title`)}
      subtitle={subtitle || t(`menu.${routeName}.subtitle`)}
      trailing={trailing}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
