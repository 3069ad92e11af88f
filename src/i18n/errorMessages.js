/** Returns the text to show for `error`. Only the server's own messages are written for users. */
export function getErrorMessage(error, t) {
  if (error.code === 'network_error') {
    return t('common:errors.network');
  }
  if (error.code === 'timeout') {
    return t('common:errors.timeout');
  }
  return error.status ? error.message : t('common:errors.unexpected');
}
