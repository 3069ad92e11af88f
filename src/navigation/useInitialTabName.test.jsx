import { ADMIN, buildService, buildShift } from '../test/builders';
import { renderApp } from '../test/renderApp';

const services = [buildService()];

test.each([
  ['an Admin without a shift', 'Reports', 'admin', { services, shifts: [] }],
  [
    'an Admin with a shift',
    'Pos',
    'admin',
    { services, shifts: [buildShift({ cashierId: ADMIN.id })] },
  ],
  ['an Admin without services', 'Pos', 'admin', { services: [], shifts: [] }],
  ['a cashier', 'Pos', 'cashier', { services, shifts: [] }],
])('%s starts on %s', async (_description, expectedRouteName, role, records) => {
  const { navigationRef } = await renderApp({ role, records });

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
});
