// What happens only at the counter, which is `step.device`.
import { confirmSale, payExpense } from './cashierActions';
import { addTicket, chargeTicket, moveTicket } from './queueActions';
import { goOffline, listDrawerDevices, reconnect, runActions, syncDevices } from './scenarios';
import { PIN } from './shop';

export function changeOperator({ device, shop, random }) {
  const otherIds = shop.counter.sellerIds.filter((id) => id !== device.cashierId);
  device.runtime.counterActions.lockCounter();
  return device.unlock(random.pickItem(otherIds));
}

export async function changeQueueAsBarber(step) {
  await step.device.unlock(step.shop.counter.barberId);
  await runActions(step, step.device, [addTicket, moveTicket, changeOperator]);
}

/** The entries of two operators arrive while nobody is at the counter. */
export async function syncWhileLocked(step) {
  const { device } = step;
  await runActions(step, device, [goOffline, confirmSale, changeOperator, chargeTicket]);
  device.runtime.counterActions.lockCounter();
  await runActions(step, device, [reconnect, changeOperator]);
}

/** The offline counter cannot know that its operator has been deactivated. They return later. */
export async function deactivateOperator(step) {
  const { device, shop } = step;
  const staffPath = `/staff/${shop.counter.partTimeCashierId}`;
  await syncDevices(step, listDrawerDevices(step));
  await runActions(step, device, [confirmSale, reconnect, goOffline]);
  await device.unlock(shop.counter.partTimeCashierId);
  await shop.api.patch(staffPath, { active: false });
  await runActions(step, device, [confirmSale, payExpense, addTicket, reconnect]);
  await shop.api.patch(staffPath, { active: true });
  await shop.api.put(`${staffPath}/pin`, { pin: PIN });
  await runActions(step, device, [reconnect, changeOperator]);
}

export async function revokeCounter(step) {
  const { device, server, shop } = step;
  await server.start();
  await runActions(step, device, [goOffline, confirmSale, changeOperator, addTicket, chargeTicket]);
  await shop.api.delete(`/devices/${device.runtime.sessionStore.getState().counter.device.id}`);
  await reconnect(step);
  await device.signIn();
}
