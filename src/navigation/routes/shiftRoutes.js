import { CashMovementFormScreen } from '../../screens/authenticated/CashMovementForm';
import { CloseShiftScreen } from '../../screens/authenticated/CloseShift';
import { ShiftScreen } from '../../screens/authenticated/Shift';
import { ShiftHistoryScreen } from '../../screens/authenticated/ShiftHistory';
import { ShiftSummaryScreen } from '../../screens/authenticated/ShiftSummary';
import { TransactionDetailScreen } from '../../screens/authenticated/TransactionDetail';
import { TransactionsScreen } from '../../screens/authenticated/Transactions';

export const tabScreens = { Shift: ShiftScreen };

export const stackScreens = {
  CashMovementForm: CashMovementFormScreen,
  CloseShift: CloseShiftScreen,
  ShiftHistory: ShiftHistoryScreen,
  ShiftSummary: ShiftSummaryScreen,
  TransactionDetail: TransactionDetailScreen,
  Transactions: TransactionsScreen,
};
