import { ApiError, isRefusal } from '../api/errors';
import { postRecord } from '../api/sync';

const MAX_SERVER_ERROR_COUNT = 5;

const REQUEST_PATHS = {
  open_shift: () => '/shifts/open',
  create_customer: () => '/customers',
  sale: () => '/transactions',
  cash_movement: (entry) => `/shifts/${entry.shiftId}/cash-movements`,
  close_shift: () => '/shifts/close',
};

/** The entry that opens a shift or creates a customer has that record's id. */
function findFailedDependency(entry, entries) {
  const dependencyIds = [entry.shiftId, entry.payload.customerId];
  return entries.find(({ id, status }) => status === 'failed' && dependencyIds.includes(id));
}

function buildReviewRequest({ id, type, staffId, branchId, shiftId, payload, error, createdAt }) {
  return {
    clientId: id,
    entryType: type,
    staffId,
    branchId,
    payload: type === 'cash_movement' ? { ...payload, shiftId } : payload,
    errorCode: error.code,
    errorMessage: error.message,
    createdAt,
  };
}

/**
 * An entry that depends on a failed one is still sent, because an Admin may have recorded the
 * dependency since the last pull. If it is refused, the dependency is reported as the cause.
 */
async function handleRefusal({ outboxStore, refusalHandlers, translate }, entry, error) {
  const outbox = outboxStore.getState();
  const dependency = findFailedDependency(entry, outbox.entries);
  if (dependency) {
    const message = translate(`sync:errors.blockedBy.${dependency.type}`);
    await outbox.failEntry(entry.id, { code: 'dependency_failed', message });
  } else if (error.code === 'shift_already_open') {
    await outbox.mergeShift(entry, error.details);
  } else if (refusalHandlers.has(entry.id)) {
    await refusalHandlers.get(entry.id)(error);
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
    const path = REQUEST_PATHS[entry.type](entry);
    const record = await postRecord(context.apiClient, path, entry.payload);
    await outbox.updateEntry(entry.id, { status: 'synced', record });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const handleError = isRefusal(error) ? handleRefusal : handleRetryableError;
    await handleError(context, entry, error);
  }
}

/** Sends the user's pending entries in order. Throws at the first one that must be retried. */
export async function pushPendingEntries(context) {
  const { outboxStore, staff, isCurrent } = context;
  while (isCurrent()) {
    const entry = outboxStore
      .getState()
      .entries.find(({ status, staffId }) => status === 'pending' && staffId === staff.id);
    if (!entry) return;
    await pushEntry(context, entry);
  }
}

/** Uploads each failed entry that has no review yet. An Admin also uploads those of other staff. */
export async function uploadFailedEntries(context) {
  const { apiClient, outboxStore, recordsStore, staff, isCurrent } = context;
  const reviewedIds = new Set(recordsStore.getState().reviews.map((review) => review.clientId));
  const canUpload = (entry) =>
    staff.role === 'admin' ? entry.businessId === staff.businessId : entry.staffId === staff.id;
  const entries = outboxStore
    .getState()
    .entries.filter((entry) => entry.status === 'failed' && !reviewedIds.has(entry.id))
    .filter(canUpload);

  for (const entry of entries) {
    if (!isCurrent()) return;
    try {
      await postRecord(apiClient, '/reviews', buildReviewRequest(entry));
    } catch (error) {
      // A refused upload stays failed on the device, and must not hold back the others.
      if (!isRefusal(error)) throw error;
    }
  }
}
