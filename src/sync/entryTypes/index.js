import * as attendance from './attendance';
import * as cashMovement from './cashMovement';
import * as changeTicket from './changeTicket';
import * as closeShift from './closeShift';
import * as createCustomer from './createCustomer';
import * as createTicket from './createTicket';
import * as openShift from './openShift';
import * as sale from './sale';

/**
 * The exports of an entry type's module.
 *
 * @typedef {object} EntryType
 * @property {Function} buildEntry `(origin, fields)` returns `{id, shiftId?, payload, record}`.
 *   `origin` is `{staff, branchId, businessDate, createdAt}`, and `fields.id` defaults to a new id.
 *   `record` is what the app shows, until the server's response replaces it.
 * @property {Function} buildRequest `(entry, outboxEntries)` returns `{method?, path, body}`. The
 *   request must be idempotent, and its response must have an `id`.
 * @property {Function} listDependencyIds `(entry)` returns the ids of the entries that it needs.
 *   An entry that creates a record has that record's id.
 * @property {Function} applyEntry `(records, entry)` makes the entry's changes to the local
 *   records. See `createEntryEditor`. It also runs between the pull that includes the changes and
 *   the entry's deletion, and must not repeat them then.
 * @property {Function} [listEarlierTimes] `(localRecords, fields)` returns times that the entry must
 *   not precede, besides the opening of its shift.
 * @property {Function} [isDuplicate] `(entry, storedEntry)` identifies a repeat with another id.
 * @property {Record<string, Function>} [errorHandlers] By error code, `(context, entry, error)`
 *   handles a rejection that would otherwise fail the entry.
 * @property {Function} [buildReviewPayload] `(entry, outboxEntries)` replaces `entry.payload` in
 *   its review.
 * @property {Function} [listRecordNames] `(entry)` returns `[id, name]` pairs for its review.
 * @property {Function} [listCommissionAmounts] `(entry)` returns each line's, for its review.
 * @property {Function} [buildResentFields] `(entry)` returns the fields that change when an
 *   acknowledged entry is sent again after a restore. `entry.record` is the server's record.
 * @property {Function} [describeRejection] `(entry, translate)` returns the notice that replaces a
 *   failed entry, whose `error` is `{code, message}`. A type that has it creates no review.
 * @property {Function} [describeResponse] `(entry, storedRecord, translate)` returns a notice or null.
 * @property {Function} [isNoticePrivate] `(entry)` returns whether only its author sees its notice.
 * @property {string} [retainedCollection] Receives the server's record when the entry is deleted.
 * @property {Function} [fetchReviewedRecord] `(apiClient, review)` resolves with the record for
 *   `retainedCollection` that an Admin recorded, or with null.
 */

/** @type {Record<string, EntryType>} */
export const ENTRY_TYPES = {
  attendance,
  cash_movement: cashMovement,
  change_ticket: changeTicket,
  close_shift: closeShift,
  create_customer: createCustomer,
  create_ticket: createTicket,
  open_shift: openShift,
  sale,
};
