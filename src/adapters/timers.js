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
