export const REPORTS_SCREENS = {
  Activity: () => require('../../screens/authenticated/reports/Activity').ActivityScreen,
  ExpenseForm: () => require('../../screens/authenticated/reports/ExpenseForm').ExpenseFormScreen,
  Expenses: () => require('../../screens/authenticated/reports/Expenses').ExpensesScreen,
  Export: () => require('../../screens/authenticated/reports/Export').ExportScreen,
  FeeRates: () => require('../../screens/authenticated/reports/FeeRates').FeeRatesScreen,
  FlagLimits: () => require('../../screens/authenticated/reports/FlagLimits').FlagLimitsScreen,
};
