const RETRYABLE_STATUSES = [401, 408, 429];

/**
 * A failed request. When the API responded, `message` is its text for the user. Otherwise `status`
 * is null and `code` is `network_error`, `server_unavailable` or `timeout`.
 */
export class ApiError extends Error {
  constructor({ status = null, code, message, details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details ?? {};
  }
}

/** A failed write to the device's storage. */
export class StorageError extends Error {
  constructor(cause) {
    super('keyValueStorage write failed', { cause });
    this.name = 'StorageError';
    this.code = 'storage_error';
  }
}

/** A retry had other values than the attempt that the server stored as `storedRecord`. */
export class AlreadySavedError extends Error {
  constructor(storedRecord) {
    super(`id=${storedRecord.id} is already stored with other values`);
    this.name = 'AlreadySavedError';
    this.code = 'already_saved';
    this.storedRecord = storedRecord;
  }
}

/** A void found its record already void, with another reason. */
export class AlreadyVoidError extends Error {
  constructor({ id, voidedByName, voidReason }) {
    super(`id=${id} is already void with another reason`);
    this.name = 'AlreadyVoidError';
    this.code = 'already_void';
    this.details = { name: voidedByName, reason: voidReason };
  }
}

/** @param {'network_error' | 'server_unavailable' | 'timeout'} code */
export function createTransportError(code) {
  return new ApiError({ code, message: `No response from the API: code=${code}` });
}

export function isTransportError(error) {
  return error instanceof ApiError && error.status === null;
}

/** A permanent client error proves that the server stored nothing and would reject a retry too. */
export function isPermanentClientError(error) {
  return error.status >= 400 && error.status < 500 && !RETRYABLE_STATUSES.includes(error.status);
}
