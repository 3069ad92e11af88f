function isSameValue(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the fields of `values` that differ in at least one object of `earlierValues`. */
export function pickChangedFields(values, earlierValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) =>
      earlierValues.some((earlier) => !isSameValue(earlier[name], value)),
    ),
  );
}

/** Like `pickChangedFields`, but a change to one of `linkedNames` includes all of them. */
export function pickLinkedChanges(values, earlierValues, linkedNames) {
  const changes = pickChangedFields(values, earlierValues);
  if (!linkedNames.some((name) => name in changes)) return changes;
  return { ...changes, ...Object.fromEntries(linkedNames.map((name) => [name, values[name]])) };
}

function getOverride({ branchPrices }, branchId) {
  return branchPrices.find((entry) => entry.branchId === branchId)?.price ?? null;
}

/** Like `pickChangedFields`, but lists only the changed branches. A null price removes an override. */
export function pickServiceChanges(values, earlierValues) {
  const { branchPrices, ...changes } = pickChangedFields(values, earlierValues);
  if (!branchPrices) return changes;

  const entries = [values, ...earlierValues].flatMap((service) => service.branchPrices);
  const branchPriceChanges = [...new Set(entries.map(({ branchId }) => branchId))]
    .map((branchId) => ({ branchId, price: getOverride(values, branchId) }))
    .filter(({ branchId, price }) =>
      earlierValues.some((earlier) => getOverride(earlier, branchId) !== price),
    );
  return { ...changes, branchPriceChanges };
}
