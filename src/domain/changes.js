export function isSameValue(first, second) {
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

/** A null price removes an override. */
function listBranchPriceChanges(values, earlierValues) {
  const entries = [values, ...earlierValues].flatMap((service) => service.branchPrices);
  return [...new Set(entries.map(({ branchId }) => branchId))]
    .map((branchId) => ({ branchId, price: getOverride(values, branchId) }))
    .filter(({ branchId, price }) =>
      earlierValues.some((earlier) => getOverride(earlier, branchId) !== price),
    );
}

/** Returns the barber's own price and commission on the service. One that is not set is null. */
export function getBarberTerms({ barberPrices }, staffId) {
  const entry = barberPrices.find((each) => each.staffId === staffId);
  return { price: entry?.price ?? null, commissionAmount: entry?.commissionAmount ?? null };
}

function listBarberPriceChanges(values, earlierValues) {
  const entries = [values, ...earlierValues].flatMap((service) => service.barberPrices);
  return [...new Set(entries.map(({ staffId }) => staffId))].flatMap((staffId) => {
    const earlierTerms = earlierValues.map((earlier) => getBarberTerms(earlier, staffId));
    const changes = pickChangedFields(getBarberTerms(values, staffId), earlierTerms);
    return Object.keys(changes).length > 0 ? [{ staffId, ...changes }] : [];
  });
}

/** Like `pickChangedFields`, but lists only the branches and barbers that changed. */
export function pickServiceChanges(values, earlierValues) {
  const { branchPrices, barberPrices, ...changes } = pickChangedFields(values, earlierValues);
  if (branchPrices) changes.branchPriceChanges = listBranchPriceChanges(values, earlierValues);
  if (barberPrices) changes.barberPriceChanges = listBarberPriceChanges(values, earlierValues);
  return changes;
}
