import demoAccounts from './demo-accounts.json';
import demoCounter from './demo-counter.json';

/** Turns the device into the demo shop's counter, or into a new one if that has been removed. */
export async function openDemoCounter(runtime) {
  const { adapters, apiClient, counterActions, localRecordsStore, sessionActions } = runtime;
  const { email, password } = demoAccounts.find(({ role }) => role === 'admin');
  await sessionActions.signIn({ email, password });
  const [device] = (await apiClient.get('/devices')).data.items;
  await sessionActions.selectBranch(
    device?.branchId ?? localRecordsStore.getState().branches[0].id,
  );
  await counterActions.becomeCounter({
    id: device?.id ?? adapters.createId(),
    name: demoCounter.name,
  });
}
