import { AttendanceScreen } from '../screens/authenticated/Attendance';
import { AttendanceCorrectionScreen } from '../screens/authenticated/AttendanceCorrection';
import { AttendanceLogScreen } from '../screens/authenticated/AttendanceLog';
import { BranchesScreen } from '../screens/authenticated/Branches';
import { BranchFormScreen } from '../screens/authenticated/BranchForm';
import { BranchPickerScreen } from '../screens/authenticated/BranchPicker';
import { BusinessProfileScreen } from '../screens/authenticated/BusinessProfile';
import { CartScreen } from '../screens/authenticated/Cart';
import { CashMovementFormScreen } from '../screens/authenticated/CashMovementForm';
import { ChangePasswordScreen } from '../screens/authenticated/ChangePassword';
import { CloseShiftScreen } from '../screens/authenticated/CloseShift';
import { CommissionScreen } from '../screens/authenticated/Commission';
import { CustomerDetailScreen } from '../screens/authenticated/CustomerDetail';
import { CustomerFormScreen } from '../screens/authenticated/CustomerForm';
import { CustomersScreen } from '../screens/authenticated/Customers';
import { ExportScreen } from '../screens/authenticated/Export';
import { ImportScreen } from '../screens/authenticated/Import';
import { LoyaltyScreen } from '../screens/authenticated/Loyalty';
import { MoreScreen } from '../screens/authenticated/More';
import { MyPayScreen } from '../screens/authenticated/MyPay';
import { PaymentScreen } from '../screens/authenticated/Payment';
import { PayslipDetailScreen } from '../screens/authenticated/PayslipDetail';
import { PayslipFormScreen } from '../screens/authenticated/PayslipForm';
import { PayslipsScreen } from '../screens/authenticated/Payslips';
import { PosScreen } from '../screens/authenticated/Pos';
import { PrinterScreen } from '../screens/authenticated/Printer';
import { QueueScreen } from '../screens/authenticated/Queue';
import { QueueTicketFormScreen } from '../screens/authenticated/QueueTicketForm';
import { ReceiptScreen } from '../screens/authenticated/Receipt';
import { ReportsScreen } from '../screens/authenticated/Reports';
import { ReviewDetailScreen } from '../screens/authenticated/ReviewDetail';
import { ReviewsScreen } from '../screens/authenticated/Reviews';
import { ServiceFormScreen } from '../screens/authenticated/ServiceForm';
import { ServicesScreen } from '../screens/authenticated/Services';
import { SettingsScreen } from '../screens/authenticated/Settings';
import { ShiftScreen } from '../screens/authenticated/Shift';
import { ShiftHistoryScreen } from '../screens/authenticated/ShiftHistory';
import { ShiftSummaryScreen } from '../screens/authenticated/ShiftSummary';
import { StaffScreen } from '../screens/authenticated/Staff';
import { StaffFormScreen } from '../screens/authenticated/StaffForm';
import { StockScreen } from '../screens/authenticated/Stock';
import { StockDetailScreen } from '../screens/authenticated/StockDetail';
import { SyncStatusScreen } from '../screens/authenticated/SyncStatus';
import { TransactionDetailScreen } from '../screens/authenticated/TransactionDetail';
import { TransactionsScreen } from '../screens/authenticated/Transactions';
import { VoucherFormScreen } from '../screens/authenticated/VoucherForm';
import { VouchersScreen } from '../screens/authenticated/Vouchers';

export const TAB_SCREENS = {
  Attendance: AttendanceScreen,
  Customers: CustomersScreen,
  More: MoreScreen,
  MyCommission: CommissionScreen,
  Pos: PosScreen,
  Queue: QueueScreen,
  Reports: ReportsScreen,
  Settings: SettingsScreen,
  Shift: ShiftScreen,
};

/** The screens that open above the tabs, by route name. */
export const STACK_SCREENS = {
  Account: MoreScreen,
  AttendanceCorrection: AttendanceCorrectionScreen,
  AttendanceLog: AttendanceLogScreen,
  Branches: BranchesScreen,
  BranchForm: BranchFormScreen,
  BranchPicker: BranchPickerScreen,
  BusinessProfile: BusinessProfileScreen,
  Cart: CartScreen,
  CashMovementForm: CashMovementFormScreen,
  ChangePassword: ChangePasswordScreen,
  CloseShift: CloseShiftScreen,
  Commission: CommissionScreen,
  CustomerDetail: CustomerDetailScreen,
  CustomerForm: CustomerFormScreen,
  Export: ExportScreen,
  Import: ImportScreen,
  Loyalty: LoyaltyScreen,
  MyAttendance: AttendanceScreen,
  MyPay: MyPayScreen,
  Payment: PaymentScreen,
  PayslipDetail: PayslipDetailScreen,
  PayslipForm: PayslipFormScreen,
  Payslips: PayslipsScreen,
  Printer: PrinterScreen,
  QueueTicketForm: QueueTicketFormScreen,
  Receipt: ReceiptScreen,
  ReviewDetail: ReviewDetailScreen,
  Reviews: ReviewsScreen,
  ServiceForm: ServiceFormScreen,
  Services: ServicesScreen,
  ShiftHistory: ShiftHistoryScreen,
  ShiftSummary: ShiftSummaryScreen,
  Staff: StaffScreen,
  StaffForm: StaffFormScreen,
  Stock: StockScreen,
  StockDetail: StockDetailScreen,
  SyncStatus: SyncStatusScreen,
  TransactionDetail: TransactionDetailScreen,
  Transactions: TransactionsScreen,
  VoucherForm: VoucherFormScreen,
  Vouchers: VouchersScreen,
};
