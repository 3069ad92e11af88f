import { ApiError, isPermanentClientError } from '../api/errors';
import { sendRecord } from '../api/sync';
import { hasPermission } from '../domain/permissions';
import { dropUnreviewableEntries, reportResponse } from './entryNotices';
import { buildOperatorHeaders, getBusinessId, isSessionEntry } from './entryOwnership';
import { ENTRY_TYPES } from './entryTypes';
import { getKnownRestoreId } from './restores';

const MAX_SERVER_ERROR_COUNT = 5;

function findFailedDependency(entry, entries) {
  const dependencyIds = ENTRY_TYPES[entry.type].listDependencyIds(entry);
  return entries.find(({ id, status }) => status === 'failed' && dependencyIds.includes(id));
}

/** The server needs a record's name if a restore has lost the record. */
function buildNamesById(entry) {
  const names = [
    [entry.staffId, entry.staffName],
    [entry.branchId, entry.branchName],
    ...(ENTRY_TYPES[entry.type]?.listRecordNames?.(entry) ?? []),
  ];
  return Object.fromEntries(names.filter(([id, name]) => id && name));
}

function buildReviewRequest(entry, entries) {
  const { id, type, staffId, branchId, payload, error, createdAt } = entry;
  const body = {
    clientId: id,
    entryType: type,
    staffId,
    branchId,
    payload: ENTRY_TYPES[type]?.buildReviewPayload?.(entry, entries) ?? payload,
    errorCode: error.code,
    errorMessage: error.message,
    createdAt,
    names: buildNamesById(entry),
    commissionAmounts: ENTRY_TYPES[type]?.listCommissionAmounts?.(entry),
  };
  return { path: '/reviews', body };
}

/**
 * An entry that depends on a failed one is still sent, because an Admin may have recorded the
 * dependency since the last pull. If it is rejected, the dependency is reported as the cause.
 */
async function handleRejection(context, entry, error) {
  const { outboxStore, rejectionHandlers, translate } = context;
  const handleError = ENTRY_TYPES[entry.type].errorHandlers?.[error.code];
  const outbox = outboxStore.getState();
  const dependency = findFailedDependency(entry, outbox.entries);
  if (dependency) {
    const message = translate([
      `sync:errors.blockedBy.${dependency.type}`,
      'sync:errors.blockedBy.unknown',
    ]);
    await outbox.failEntry(entry.id, { code: 'dependency_failed', message });
  } else if (handleError) {
    await handleError(context, entry, error);
  } else if (rejectionHandlers.has(entry.id)) {
    await rejectionHandlers.get(entry.id)(error);
  } else {
    await outbox.failEntry(entry.id, error);
  }
}

/** Rethrows `error` to end the push, unless the entry has reached its limit of consecutive 500s. */
async function handleRetryableError({ outboxStore }, entry, error) {
  const outbox = outboxStore.getState();
  const serverErrorCount = error.status === 500 ? entry.serverErrorCount + 1 : 0;
  if (serverErrorCount >= MAX_SERVER_ERROR_COUNT) {
    await outbox.failEntry(entry.id, error);
    return;
  }
  if (serverErrorCount !== entry.serverErrorCount) {
    await outbox.updateEntry(entry.id, { serverErrorCount });
  }
  throw error;
}

async function pushEntry(context, entry) {
  const outbox = context.outboxStore.getState();
  try {
    const request = ENTRY_TYPES[entry.type].buildRequest(entry, outbox.entries);
    const headers = {
      ...buildOperatorHeaders(context.session, entry),
      'X-Restore-Id': getKnownRestoreId(context),
    };
    const record = await sendRecord(context.apiClient, { ...request, headers });
    context.markOnline();
    await reportResponse(context, entry, record);
    await outbox.updateEntry(entry.id, { status: 'synced', record });
  } catch (error) {
    if (!(error instanceof ApiError) || error.code === 'database_restored') throw error;
    const handleError = isPermanentClientError(error) ? handleRejection : handleRetryableError;
    await handleError(context, entry, error);
  }
}

/**
 * Sends the session's pending entries in order. Throws at the first one that must be retried. An
 * entry of a type that only a newer version of the app knows stays pending.
 */
export async function pushPendingEntries(context) {
  const { outboxStore, session, isCurrent } = context;
  const canSend = (entry) =>
    entry.status === 'pending' && isSessionEntry(session, entry) && entry.type in ENTRY_TYPES;
  while (isCurrent()) {
    const entry = outboxStore.getState().entries.find(canSend);
    if (!entry) return;
    await pushEntry(context, entry);
  }
}

/** A rejected upload stays failed on the device with its `uploadError`, and blocks no other. */
async function uploadEntry({ apiClient, outboxStore, responsesStore, isCurrent }, entry) {
  try {
    const request = buildReviewRequest(entry, outboxStore.getState().entries);
    const review = await sendRecord(apiClient, request);
    const applyResponse = (records) => records.putRecord('reviews', review);
    if (isCurrent()) responsesStore.getState().addResponse({ body: review, applyResponse });
  } catch (error) {
    if (!isPermanentClientError(error)) throw error;
    const { status, code, message } = error;
    if (message === entry.uploadError?.message) return;
    await outboxStore.getState().updateEntry(entry.id, { uploadError: { status, code, message } });
  }
}

/** Uploads each failed entry that has no review yet. An Admin also uploads those of other staff. */
export async function uploadFailedEntries(context) {
  await dropUnreviewableEntries(context);
  const { outboxStore, recordsStore, session, isCurrent } = context;
  const reviewedIds = new Set(recordsStore.getState().reviews.map((review) => review.clientId));
  const canUpload = (entry) =>
    hasPermission(session.staff, 'resolveReviews')
      ? entry.businessId === getBusinessId(session)
      : isSessionEntry(session, entry);
  const entries = outboxStore
    .getState()
    .entries.filter((entry) => entry.status === 'failed' && !reviewedIds.has(entry.id))
    .filter(canUpload);

  for (const entry of entries) {
    if (!isCurrent()) return;
    await uploadEntry(context, entry);
  }
}
