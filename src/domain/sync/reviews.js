/** A shift must exist before its entries, and a customer before their sale. The count comes last. */
const RECORDING_RANKS = { open_shift: -2, create_customer: -1, close_shift: 1 };

const getRank = (review) => RECORDING_RANKS[review.entryType] ?? 0;

/** Returns why the entry was rejected. A review that release 1.0 pulled has only `errorMessage`. */
export function getReviewCause({ cause, errorMessage }, language) {
  return cause?.[language] ?? errorMessage;
}

/** A new customer has no shift, so they join that of their first sale. */
function findShiftId(review, reviews) {
  if (review.shiftId) return review.shiftId;
  return reviews.find(({ payload }) => payload.customerId === review.clientId)?.shiftId ?? null;
}

/** Returns `{shiftId, reviews}` per shift, oldest first, with `reviews` in recording order. */
export function groupReviewsByShift(reviews) {
  const oldestFirst = [...reviews].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  const shiftIds = oldestFirst.map((review) => findShiftId(review, oldestFirst));
  return [...new Set(shiftIds)].map((shiftId) => ({
    shiftId,
    reviews: oldestFirst
      .filter((_review, index) => shiftIds[index] === shiftId)
      .sort((first, second) => getRank(first) - getRank(second)),
  }));
}
