import { DeviceError } from './DeviceError';

export function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Settles like `promise`, or rejects with DeviceError `timeout` after `timeoutMs`. */
export function enforceTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DeviceError('timeout')), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Settles like `runTransfer({ signal, onProgress })`. After `timeoutMs` without a call of
 * `onProgress`, it aborts `signal` and rejects with DeviceError `timeout`.
 */
export function enforceIdleTimeout(runTransfer, timeoutMs) {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    let timer;

    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(() => {
        reject(new DeviceError('timeout'));
        controller.abort();
      }, timeoutMs);
    }

    restartTimer();
    runTransfer({ signal: controller.signal, onProgress: restartTimer })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
