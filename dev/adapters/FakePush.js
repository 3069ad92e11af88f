export class FakePush {
  isRegistered = false;
  callbacks = new Set();

  async register() {
    this.isRegistered = true;
  }

  onMessage(callback) {
    this.callbacks.add(callback);
    return () => {
      this.callbacks.delete(callback);
    };
  }

  emitQueueCall({ ticketId, number }) {
    this.callbacks.forEach((callback) => callback({ type: 'queue_call', ticketId, number }));
  }
}
