/** A failure of a phone capability. Callers choose the message for the user by `code`. */
export class DeviceError extends Error {
  /**
   * @param {string} code One of the codes that the throwing adapter documents.
   * @param {{ cause?: unknown }} [options]
   */
  constructor(code, options) {
    super(`Device operation failed with code=${code}`, options);
    this.name = 'DeviceError';
    this.code = code;
  }
}
