import { millisecondsInMinute } from 'date-fns/constants';

import pinCases from '../../../test-cases/pin-cases.json';
import { calculateLockoutMs, verifyPin } from './pins';

test.each(pinCases)('verifies $name', ({ input, expected }) => {
  expect(verifyPin(input.pin, input.pinHash)).toBe(expected.isMatch);
});

test.each([
  [4, 0],
  [5, 1],
  [6, 2],
  [10, 32],
  [2_000, 60],
])('%i wrong PINs lock for %i minutes', (failureCount, minutes) => {
  expect(calculateLockoutMs(failureCount)).toBe(minutes * millisecondsInMinute);
});
