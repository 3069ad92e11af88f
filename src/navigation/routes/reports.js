import { ActivityScreen } from '../../screens/authenticated/reports/Activity';
import { ExpenseFormScreen } from '../../screens/authenticated/reports/ExpenseForm';
import { ExpensesScreen } from '../../screens/authenticated/reports/Expenses';
import { ExportScreen } from '../../screens/authenticated/reports/Export';
import { FeeRatesScreen } from '../../screens/authenticated/reports/FeeRates';
import { FlagLimitsScreen } from '../../screens/authenticated/reports/FlagLimits';

export const REPORTS_SCREENS = {
  Activity: ActivityScreen,
  ExpenseForm: ExpenseFormScreen,
  Expenses: ExpensesScreen,
  Export: ExportScreen,
  FeeRates: FeeRatesScreen,
  FlagLimits: FlagLimitsScreen,
};
