/**
 * Removes what the device keeps of the entries of `staffIds`, whose account has been deleted.
 * Unsent entries stay for an Admin to review, except clock-ins, which hold a position.
 */
export async function removePersonalEntries({ acknowledgedEntries, outboxStore }, staffIds) {
  const isOwnEntry = (entry) => staffIds.includes(entry.staffId);
  const { entries, removeEntries } = outboxStore.getState();
  const removedEntries = entries
    .filter(isOwnEntry)
    .filter(({ type, status }) => type === 'attendance' || status === 'synced');
  await removeEntries(removedEntries.map((entry) => entry.id));
  for (const entry of (await acknowledgedEntries.listEntries()).filter(isOwnEntry)) {
    await acknowledgedEntries.removeEntry(entry);
  }
}
