import { calculatePointsEarned } from './points';

const REGISTERED_CUSTOMER = {};

/** Returns what a registered customer gets back for paying `total` under the given rules. */
export function calculateLoyaltyExample(total, { pointsPerAmount, pointValue }) {
  const pointCount = calculatePointsEarned({
    total,
    customer: REGISTERED_CUSTOMER,
    pointsPerAmount,
  });
  const discount = pointCount * pointValue;
  return { pointCount, discount, returnPercent: Math.round((discount * 10_000) / total) / 100 };
}

/** Returns the code of a consequence of the rules that an Admin could overlook, or null. */
export function findLoyaltyWarning({ pointsPerAmount, pointValue }) {
  if (pointsPerAmount === 0 && pointValue === 0) return 'loyalty_off';
  if (pointsPerAmount === 0) return 'earning_off';
  if (pointValue === 0) return 'redemption_off';
  return pointValue >= pointsPerAmount ? 'returns_whole_payment' : null;
}
