import { AppState } from 'react-native';

import { waitForDelay } from '../timers';

/**
 * Waits for `delayMs`, or until the app is in the background. Android runs no timer there, so a
 * job that waited for one would hold the printer until the user returned.
 */
export async function waitInForeground(delayMs) {
  if (AppState.currentState === 'background') return;
  let subscription;
  const backgrounding = new Promise((resolve) => {
    subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') resolve();
    });
  });
  await Promise.race([waitForDelay(delayMs), backgrounding]);
  subscription.remove();
}
