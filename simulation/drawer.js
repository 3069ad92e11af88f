// The physical cash drawer. It imports nothing from the product and knows no expected cash: a
// shift's difference is the cash that moved while it ran and that none of its records explains.

/** `events` is in real order, whatever any clock says. A session lasts from a float to its count. */
export function createDrawer({ isShared = false } = {}) {
  const events = [];
  let cash = 0;
  let sessionIndex = 0;

  const listSessionOpenings = () =>
    events.filter((event) => event.type === 'opening' && event.sessionIndex === sessionIndex);

  /** `amount` is signed. `record` is `{id, shiftId}`, and is omitted if nobody recorded the move. */
  function moveCash(amount, record = {}) {
    if (cash + amount < 0) throw new Error(`amount=${amount} overdraws the drawer's cash=${cash}`);
    cash += amount;
    events.push({ type: 'move', amount, id: record.id, shiftId: record.shiftId });
  }

  return {
    isShared,
    events,
    moveCash,
    getCash: () => cash,

    /** Returns the opening cash. `float` replaces the contents unless a session is running. */
    openShift({ shiftId, float }) {
      if (listSessionOpenings().length === 0) moveCash(float - cash);
      events.push({ type: 'opening', shiftId, sessionIndex, cash });
      return cash;
    },

    /** Returns the counted cash. A count for an earlier session's shift does not end this one. */
    countCash({ id, shiftId }) {
      events.push({ type: 'count', id, shiftId, cash });
      if (listSessionOpenings().some((opening) => opening.shiftId === shiftId)) sessionIndex += 1;
      return cash;
    },
  };
}

/**
 * Returns the `{openingCash, cashDifference}` that the stored shift `shiftId` must report.
 * If the drawer was counted more than once for it, `countedCash` selects the count.
 * `failedIds` holds the ids of the entries that were discarded or still await review.
 */
export function describeShift({ events }, { shiftId, countedCash, mergedShiftIds, failedIds }) {
  const isRecorded = (event) =>
    (mergedShiftIds[event.shiftId] ?? event.shiftId) === shiftId && !failedIds.has(event.id);
  const openings = events.filter((event) => event.type === 'opening' && isRecorded(event));
  const { sessionIndex } = openings.find((event) => event.shiftId === shiftId);
  const opening = openings.find((event) => event.sessionIndex === sessionIndex);

  const laterEvents = events.slice(events.indexOf(opening));
  const counts = laterEvents.filter((event) => event.type === 'count' && isRecorded(event));
  const count = counts.findLast(({ cash }) => cash === countedCash) ?? counts.at(-1);
  if (!count) return { openingCash: opening.cash, cashDifference: null };

  const cashDifference = laterEvents
    .slice(0, laterEvents.indexOf(count))
    .filter((event) => event.type === 'move' && !isRecorded(event))
    .reduce((sum, move) => sum + move.amount, 0);
  return { openingCash: opening.cash, cashDifference };
}

export function listCountedAmounts({ events }) {
  return events.filter((event) => event.type === 'count').map((count) => count.cash);
}
