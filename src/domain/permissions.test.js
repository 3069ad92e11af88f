import { hasPermission } from './permissions';

test.each([
  ['admin', true],
  ['cashier', true],
  ['barber', false],
  ['newer_role', false],
])('role=%s has the permission to sell: %s', (role, expected) => {
  expect(hasPermission({ role }, 'sell')).toBe(expected);
});

test('a signed-out user has no permission', () => {
  expect(hasPermission(null, 'sell')).toBe(false);
});
