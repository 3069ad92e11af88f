import * as fc from 'fast-check';

import { calculateRedeemablePoints, findPointsError } from './points';

const RULES = {
  customer: { pointsBalance: 24 },
  pointValue: 500,
  totalBeforePoints: 50_000,
  isOnline: true,
};

test.each([
  ['offline', { isOnline: false }, 'points_offline'],
  ['when pointValue is 0', { pointValue: 0 }, 'points_disabled'],
  ['against a negative balance', { customer: { pointsBalance: -3 } }, 'points_exceed_balance'],
])('rejects points %s', (_name, overrides, expected) => {
  expect(findPointsError(1, { ...RULES, ...overrides })).toBe(expected);
});

test('the redeemable count is the largest that the rules accept', () => {
  const anyRules = fc.record({
    customer: fc.record({ pointsBalance: fc.integer({ min: -50, max: 5_000 }) }),
    pointValue: fc.nat(2_000),
    totalBeforePoints: fc.nat(1_000_000),
    isOnline: fc.constant(true),
  });

  const property = fc.property(anyRules, (rules) => {
    const pointCount = calculateRedeemablePoints(rules);
    expect(findPointsError(pointCount, rules)).toBeNull();
    expect(findPointsError(pointCount + 1, rules)).not.toBeNull();
  });

  fc.assert(property, { seed: 20_270_109, numRuns: 500 });
});
