export const SHIFTS_SCREENS = {
  CashMovementForm: () =>
    require('../../screens/authenticated/shifts/CashMovementForm').CashMovementFormScreen,
  CloseShift: () => require('../../screens/authenticated/shifts/CloseShift').CloseShiftScreen,
  PayBarbers: () => require('../../screens/authenticated/shifts/PayBarbers').PayBarbersScreen,
  ShiftHistory: () => require('../../screens/authenticated/shifts/ShiftHistory').ShiftHistoryScreen,
  ShiftSummary: () => require('../../screens/authenticated/shifts/ShiftSummary').ShiftSummaryScreen,
};
