import { max } from 'date-fns/max';

import { REQUEST_TIMEOUT_MS } from '../api/client';
import { ApiError } from '../api/errors';
import { getBusinessDate } from '../domain/dates';
import { ENTRY_TYPES } from './entryTypes';
import { findLocalSale, isUnsentEntry } from './localRecords';

export const RECEIPT_NUMBER_TIMEOUT_MS = 2_000;
const SHIFT_ENTRY_TIMEOUT_MS = 3_000;

/** Resolves when `promise` does or after `timeoutMs`, whichever comes first. */
function waitWithTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

function buildPendingEntry(type, origin, fields) {
  const { staff, deviceId, branchId, branchName, createdAt } = origin;
  return {
    type,
    status: 'pending',
    businessId: staff.businessId,
    staffId: staff.id,
    staffName: staff.name,
    deviceId,
    branchId,
    branchName,
    shiftId: null,
    createdAt,
    serverErrorCount: 0,
    error: null,
    ...ENTRY_TYPES[type].buildEntry(origin, fields),
  };
}

/**
 * The writes that work offline. Each resolves with the local record once its entry is stored, and
 * rejects with `StorageError` if it could not be.
 */
export function createOutboxActions({
  adapters,
  clock,
  localRecordsStore,
  outboxStore,
  sessionStore,
  syncEngine,
  syncStore,
  translate,
}) {
  const salesInProgress = new Map();

  /** The device's clock can be set back at any moment, even within a shift. */
  function getEntryTime(type, fields) {
    const records = localRecordsStore.getState();
    const { shiftId } = fields.payload ?? fields;
    const openings = records.shifts.filter(({ id }) => id === shiftId);
    const earlierTimes = ENTRY_TYPES[type].listEarlierTimes?.(records, fields) ?? [];
    return max([clock.getNow(), ...openings.map((shift) => shift.openedAt), ...earlierTimes]);
  }

  function getOrigin(entryTime) {
    const { staff, counter, activeBranchId } = sessionStore.getState();
    const branch = localRecordsStore.getState().branches.find(({ id }) => id === activeBranchId);
    const businessDate = getBusinessDate(entryTime, branch.timeZone);
    return {
      staff,
      deviceId: counter?.device.id,
      branchId: branch.id,
      branchName: branch.name,
      isDrawerShared: branch.sharedDrawer,
      businessDate,
      createdAt: entryTime.toISOString(),
    };
  }

  function getLocalSale(clientId) {
    return findLocalSale(localRecordsStore.getState(), clientId);
  }

  async function enqueueEntry(type, fields) {
    const origin = getOrigin(getEntryTime(type, fields));
    const newEntry = buildPendingEntry(type, origin, { id: adapters.createId(), ...fields });
    const entry = await outboxStore.getState().addEntry(newEntry, ENTRY_TYPES[type].isDuplicate);
    syncEngine.syncNow();
    return entry.record;
  }

  /** Rejects if the server rejects the sale in time. Any other outcome leaves it in the outbox. */
  async function waitForAcceptance(clientId) {
    let rejection = null;
    syncEngine.rejectionHandlers.set(clientId, (error) => {
      rejection = { error, removal: outboxStore.getState().removeEntries([clientId]) };
      return rejection.removal;
    });
    await waitForPush(clientId, REQUEST_TIMEOUT_MS);
    syncEngine.rejectionHandlers.delete(clientId);
    if (!rejection) return;
    // An entry that could not be deleted will be sent again, so its sale must count as saved.
    const [removal] = await Promise.allSettled([rejection.removal]);
    if (removal.status === 'fulfilled') throw rejection.error;
  }

  /** Waits until the entry is no longer pending, a sync run has ended, or `timeoutMs` has passed. */
  async function waitForPush(entryId, timeoutMs) {
    const isPending = ({ entries }) =>
      entries.some(({ id, status }) => id === entryId && status === 'pending');
    if (!syncStore.getState().isOnline || !isPending(outboxStore.getState())) return;
    let unsubscribe;
    const push = new Promise((resolve) => {
      unsubscribe = outboxStore.subscribe((outbox) => {
        if (!isPending(outbox)) resolve();
      });
    });
    await waitWithTimeout(Promise.race([push, syncEngine.syncNow()]), timeoutMs);
    unsubscribe();
  }

  async function saveSale(sale) {
    const { clientId, voucherId, pointsRedeemed } = sale.payload;
    if (!getLocalSale(clientId)) {
      await enqueueEntry('sale', sale);
      if (voucherId || pointsRedeemed > 0) await waitForAcceptance(clientId);
    }
    return getLocalSale(clientId);
  }

  return {
    /** Adds an entry of any type in `ENTRY_TYPES`. `fields` go to its `buildEntry`. */
    enqueueEntry,
    openShift: (fields) => enqueueEntry('open_shift', fields),
    createCustomer: (fields) => enqueueEntry('create_customer', fields),
    addCashMovement: (fields) => enqueueEntry('cash_movement', fields),
    closeShift: (fields) => enqueueEntry('close_shift', fields),

    /**
     * Saves `{payload, record}` once per `payload.clientId`. Online, a sale with a voucher or points
     * waits for the server, and rejects with the `ApiError` of a rejection.
     */
    recordSale(sale) {
      const { clientId } = sale.payload;
      if (!salesInProgress.has(clientId)) {
        const result = saveSale(sale).finally(() => salesInProgress.delete(clientId));
        salesInProgress.set(clientId, result);
      }
      return salesInProgress.get(clientId);
    },

    /** Resolves with the local sale, which has `receiptNo` if the server responded in time. */
    async waitForReceiptNumber(clientId) {
      await waitForPush(clientId, RECEIPT_NUMBER_TIMEOUT_MS);
      return getLocalSale(clientId);
    },

    /** Precedes an online request that names a record which may still be in the outbox. */
    waitForEntry: (entryId) => waitForPush(entryId, REQUEST_TIMEOUT_MS),

    /** Waits briefly for the shift's latest entry of `type`, and returns its `{status, error}`. */
    async waitForShiftEntry(type, shiftId) {
      const isMatch = (entry) => entry.type === type && entry.shiftId === shiftId;
      const entryId = outboxStore.getState().entries.findLast(isMatch)?.id;
      await waitForPush(entryId, SHIFT_ENTRY_TIMEOUT_MS);
      const { entries } = outboxStore.getState();
      return entries.find(({ id }) => id === entryId) ?? { status: 'synced', error: null };
    },

    /** Sends a revoked counter's entries in their operators' names, with the Admin's token. */
    async uploadCounterEntries() {
      const { entries, updateEntry } = outboxStore.getState();
      const { id: uploaderId, businessId } = sessionStore.getState().staff;
      for (const entry of entries) {
        if (entry.deviceId && entry.businessId === businessId)
          await updateEntry(entry.id, { uploaderId });
      }
      await syncEngine.syncNow();
      if (syncStore.getState().error) throw syncStore.getState().error;
    },

    /**
     * Marks the pending entries of `staffId` failed, so that the signed-in Admin uploads them.
     * Rejects unless each of them then has a review.
     */
    async sendEntriesToReview(staffId) {
      const { entries, failEntry } = outboxStore.getState();
      for (const entry of entries) {
        if (entry.staffId !== staffId || entry.status !== 'pending') continue;
        const message = translate('sync:errors.leftOnDevice', { name: entry.staffName });
        await failEntry(entry.id, { code: 'left_on_device', message });
      }
      await syncEngine.syncNow();

      const { reviews } = localRecordsStore.getState();
      const unsentEntry = outboxStore
        .getState()
        .entries.find((entry) => entry.staffId === staffId && isUnsentEntry(entry, reviews));
      if (!unsentEntry) return;
      throw syncStore.getState().error ?? new ApiError({ ...unsentEntry.uploadError });
    },
  };
}
