import { CashMovementFormScreen } from '../../screens/authenticated/shifts/CashMovementForm';
import { CloseShiftScreen } from '../../screens/authenticated/shifts/CloseShift';
import { PayBarbersScreen } from '../../screens/authenticated/shifts/PayBarbers';
import { ShiftHistoryScreen } from '../../screens/authenticated/shifts/ShiftHistory';
import { ShiftSummaryScreen } from '../../screens/authenticated/shifts/ShiftSummary';

export const SHIFTS_SCREENS = {
  CashMovementForm: CashMovementFormScreen,
  CloseShift: CloseShiftScreen,
  PayBarbers: PayBarbersScreen,
  ShiftHistory: ShiftHistoryScreen,
  ShiftSummary: ShiftSummaryScreen,
};
