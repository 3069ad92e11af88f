import { act } from '@testing-library/react-native';

import { renderDevice } from './renderDevice';
import { TestStack } from './TestStack';

const ROUTE_NAMES = `
  Home Pos Queue Customers Shift Reports Settings More Attendance MyCommission Cart Payment Receipt
  Printer CustomerDetail CustomerForm Vouchers VoucherForm Loyalty Transactions TransactionDetail
  CloseShift ShiftSummary ShiftHistory CashMovementForm SyncStatus Reviews ReviewDetail Services
  ServiceForm Staff StaffForm Branches BranchForm BranchPicker BusinessProfile ChangePassword
  Account QueueTicketForm MyAttendance AttendanceLog Export Import Payslips PayslipDetail MyPay
  Commission Stock StockDetail RefundForm RefundReceipt SaleCorrection VoidSale
  Activity FlagLimits ExpenseForm
`.match(/\w+/g);

function BlankScreen() {
  return null;
}

/**
 * Renders `component` as the route `name`, above a blank `Home`. Every route that `screens` does
 * not map to a component is blank too, so the test loads no other screen. See `startDevice`.
 */
export async function renderScreen(
  component,
  { name = 'Subject', params, screens, ...options } = {},
) {
  const components = {
    ...Object.fromEntries(ROUTE_NAMES.map((routeName) => [routeName, BlankScreen])),
    ...screens,
    [name]: component,
  };
  const navigationState = { routes: [{ name: 'Home' }, { name, params }] };

  const device = await renderDevice(
    () => (
      <TestStack.Navigator>
        {Object.keys(components).map((routeName) => (
          <TestStack.Screen key={routeName} name={routeName} component={components[routeName]} />
        ))}
      </TestStack.Navigator>
    ),
    options,
  );
  await act(async () => device.navigationRef.resetRoot(navigationState));
  return device;
}
