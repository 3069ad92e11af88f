import { Platform } from 'react-native';

/** Gives the browser's events the `timestamp` of a native touch, which the double-tap filter reads. */
export function addTouchTimestamps() {
  if (Platform.OS !== 'web') return;
  Object.defineProperty(globalThis.UIEvent.prototype, 'timestamp', {
    get() {
      return this.timeStamp;
    },
  });
}
