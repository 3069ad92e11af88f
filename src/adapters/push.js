/**
 * @typedef {{ type: 'queue_call', ticketId: string, number: number }} PushMessage
 *
 * @typedef {object} PushService
 * @property {() => Promise<void>} register Registers this device for push messages.
 * @property {(callback: (message: PushMessage) => void) => () => void} onMessage
 *   Subscribes `callback` and returns the function that unsubscribes it.
 */

/**
 * Klimis has no push vendor: an open app learns of changes through its WebSocket.
 * @type {PushService}
 */
export const push = {
  register: async () => {},
  onMessage: () => () => {},
};
