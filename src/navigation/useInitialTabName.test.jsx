import { ADMIN, buildService, buildShift, buildTransaction, CASHIER } from '../test/builders';
import { renderApp } from '../test/renderApp';

const services = [buildService()];

/** A pull names its caller as the cashier of an open shared shift. */
function buildSharedShiftRecords(seller) {
  const shift = buildShift({ cashierId: ADMIN.id, isShared: true });
  const sale = buildTransaction({ shiftId: shift.id, cashierId: seller.id });
  return { services, shifts: [shift], transactions: [sale] };
}

test.each([
  ['an Admin without a shift', 'Reports', 'admin', { services, shifts: [] }],
  [
    'an Admin with a shift',
    'Pos',
    'admin',
    { services, shifts: [buildShift({ cashierId: ADMIN.id })] },
  ],
  ['an Admin who sells in a shared shift', 'Pos', 'admin', buildSharedShiftRecords(ADMIN)],
  [
    'an Admin whose staff sell in a shared shift',
    'Reports',
    'admin',
    buildSharedShiftRecords(CASHIER),
  ],
  ['an Admin without services', 'Pos', 'admin', { services: [], shifts: [] }],
  ['a cashier', 'Pos', 'cashier', { services, shifts: [] }],
])('%s starts on %s', async (_description, expectedRouteName, role, records) => {
  const { navigationRef } = await renderApp({ role, records });

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
});
