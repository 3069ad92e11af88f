const MESSAGE_KEYS = {
  already_saved: 'common:errors.alreadySaved',
  already_void: 'common:errors.alreadyVoid',
  network_error: 'common:errors.network',
  server_unavailable: 'common:errors.serverUnavailable',
  timeout: 'common:errors.timeout',
  storage_error: 'sync:errors.storage',
};

/** Returns the text to show for `error`. Only a response of the API has a message for users. */
export function getErrorMessage(error, t) {
  return error.status
    ? error.message
    : t(MESSAGE_KEYS[error.code] ?? 'common:errors.unexpected', { replace: error.details });
}
