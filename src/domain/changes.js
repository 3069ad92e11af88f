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
