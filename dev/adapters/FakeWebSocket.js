const READY_STATES = { connecting: 0, open: 1, closed: 3 };

/** A WebSocket whose server side is driven by calling `open`, `receive` and `close`. */
export class FakeWebSocket {
  readyState = READY_STATES.connecting;
  sentMessages = [];

  constructor(url) {
    this.url = url;
  }

  send(message) {
    this.sentMessages.push(message);
  }

  close(code = 1000) {
    if (this.readyState === READY_STATES.closed) return;
    this.readyState = READY_STATES.closed;
    this.onclose?.({ code });
  }

  open() {
    this.readyState = READY_STATES.open;
    this.onopen?.();
  }

  receive(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}
