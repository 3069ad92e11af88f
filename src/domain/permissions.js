/** What the app offers to each role. The server enforces its own rules on every request. */
const ROLES_BY_PERMISSION = {
  accessAllBranches: ['admin'],
  closeOtherShifts: ['admin'],
  correctRecords: ['admin'],
  manageBookings: ['admin', 'cashier'],
  manageQueue: ['admin', 'cashier'],
  manageSettings: ['admin'],
  manageTeam: ['admin'],
  mergeCustomers: ['admin'],
  resolveReviews: ['admin'],
  sell: ['admin', 'cashier'],
  viewAllSales: ['admin'],
  viewOwnPay: ['admin', 'cashier', 'barber'],
  viewReports: ['admin'],
};

/** What differs for the operator of a counter device, where the server lists an Admin as a cashier. */
const OPERATOR_PERMISSIONS = { manageQueue: true, viewOwnPay: false };

/** A null `staff`, or a role that only a newer server knows, has no permission. */
export function hasPermission(staff, permission) {
  if (staff?.isOperator && permission in OPERATOR_PERMISSIONS) {
    return OPERATOR_PERMISSIONS[permission];
  }
  return ROLES_BY_PERMISSION[permission].includes(staff?.role);
}

/** Other roles perform services only when `performsServices` is set. */
export function alwaysPerformsServices({ role }) {
  return role === 'barber';
}
