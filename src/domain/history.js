/** Applies the `from`, `to` and `branch` parameters of a list route to a record on the device. */
export function matchesHistoryFilter({ businessDate, branchId }, { from, to, branch }) {
  return (
    (!from || businessDate >= from) &&
    (!to || businessDate <= to) &&
    (!branch || branchId === branch)
  );
}

/**
 * Returns `records` in the server's order: newest first, by `businessDate` and then `timeField`.
 * Of the records that share a `keyField`, the last one is kept.
 */
export function mergeHistory(records, { keyField, timeField }) {
  const recordsByKey = new Map(records.map((record) => [record[keyField], record]));
  return [...recordsByKey.values()].sort(
    (first, second) =>
      Date.parse(second.businessDate) - Date.parse(first.businessDate) ||
      Date.parse(second[timeField]) - Date.parse(first[timeField]),
  );
}

export function sortNewestFirst(records, field = 'createdAt') {
  return [...records].sort((first, second) => Date.parse(second[field]) - Date.parse(first[field]));
}
