/** A walk-in earns nothing, and a `pointsPerAmount` of 0 turns earning off. */
export function calculatePointsEarned({ total, customer, pointsPerAmount }) {
  return customer && pointsPerAmount > 0 ? Math.floor(total / pointsPerAmount) : 0;
}

export function calculateRedeemablePoints({ customer, pointValue, totalBeforePoints }) {
  if (!customer || pointValue === 0) return 0;
  return Math.max(0, Math.min(customer.pointsBalance, Math.floor(totalBeforePoints / pointValue)));
}

/** Returns the code of the rule that forbids redeeming `pointCount` points, or null. */
export function findPointsError(pointCount, { customer, pointValue, totalBeforePoints, isOnline }) {
  if (pointCount === 0) return null;
  if (pointValue === 0) return 'points_disabled';
  if (!isOnline) return 'points_offline';
  if (!customer) return 'points_require_customer';
  if (pointCount > customer.pointsBalance) return 'points_exceed_balance';
  if (pointCount * pointValue > totalBeforePoints) return 'points_exceed_total';
  return null;
}
