import { randomUUID } from 'node:crypto';

import { createDevice } from './device';
import { PIN } from './shop';

/** A device that the Admin with `credentials` sets up as the counter of `branchId`. */
export function createCounter({ branchId, operatorId: firstOperatorId, ...options }) {
  const device = createDevice(options);
  const { restart, signIn: signInAsAdmin } = device;
  let operatorId = firstOperatorId;

  return Object.assign(device, {
    isCounter: true,

    /** By default, the last operator returns. */
    async unlock(staffId = operatorId) {
      const { counterActions, sessionStore } = device.runtime;
      const operator = sessionStore.getState().counter.operators.find(({ id }) => id === staffId);
      if (!(await counterActions.unlockCounter(operator, PIN)))
        throw new Error(`The counter rejected the PIN of staffId=${staffId}`);
      operatorId = staffId;
      device.cashierId = staffId;
    },

    async restart() {
      await restart();
      if (device.runtime.sessionStore.getState().isLocked) await device.unlock();
    },

    /** The Admin uploads what an earlier counter left on the device, and sets up a new one. */
    async signIn() {
      await signInAsAdmin();
      const { counterActions, outboxActions, sessionActions, syncEngine } = device.runtime;
      device.hasFaults = false;
      await outboxActions.uploadCounterEntries();
      await sessionActions.selectBranch(branchId);
      await counterActions.becomeCounter({ id: randomUUID(), name: 'Counter' });
      await syncEngine.syncNow();
      await device.unlock();
      device.hasFaults = true;
    },
  });
}
