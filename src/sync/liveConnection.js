import { calculateBackoffMs } from './backoff';

/**
 * Keeps a WebSocket to `/live` open. Its messages carry no records, so each one calls `onChange`;
 * that includes `ready`, because changes may have been missed while disconnected.
 */
export function createLiveConnection({ adapters, getAccessToken, onChange, onStatusChange }) {
  const url = `${adapters.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  function connect() {
    if (socket) return;
    clearTimeout(reconnectTimer);
    socket = adapters.createWebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ accessToken: getAccessToken() }));
    socket.onmessage = () => {
      failureCount = 0;
      onStatusChange(true);
      onChange();
    };
    socket.onclose = () => {
      socket = null;
      failureCount += 1;
      reconnectTimer = setTimeout(connect, calculateBackoffMs(failureCount));
      onStatusChange(false);
    };
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  /** Replaces a socket that an outage or a suspension of the app may have left half-open. */
  function reconnect() {
    disconnect();
    connect();
  }

  return { connect, disconnect, reconnect };
}
