import { ENTRY_TYPES } from './entryTypes';

async function addNotice({ entryNoticesStore }, entry, message) {
  if (!message) return;
  const { id, type, businessId } = entry;
  const staffId = ENTRY_TYPES[type].isNoticePrivate?.(entry) ? entry.staffId : null;
  await entryNoticesStore.getState().addNotice({ id, businessId, staffId, message });
}

/** Tells the user if the server stored `record` differently from what the device showed. */
export function reportResponse(context, entry, record) {
  const message = ENTRY_TYPES[entry.type].describeResponse?.(entry, record, context.translate);
  return addNotice(context, entry, message);
}

/** Replaces each failed entry of a type that creates no review with a notice. */
export async function dropUnreviewableEntries(context) {
  const { entries, removeEntries } = context.outboxStore.getState();
  for (const entry of entries) {
    const describeRejection = ENTRY_TYPES[entry.type]?.describeRejection;
    if (entry.status !== 'failed' || !describeRejection) continue;
    await addNotice(context, entry, describeRejection(entry, context.translate));
    await removeEntries([entry.id]);
  }
}
