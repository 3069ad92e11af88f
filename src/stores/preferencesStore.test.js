import { startDevice } from '../test/startDevice';

test('restores the preferences after a restart', async () => {
  const device = await startDevice();
  await device.runtime.preferencesStore.getState().setAppearance('dark');

  await device.restart();

  expect(device.runtime.preferencesStore.getState().appearance).toBe('dark');
});

test('keeps the preferences after sign-out', async () => {
  const { runtime } = await startDevice();
  await runtime.preferencesStore.getState().setLanguage('id');

  await runtime.sessionActions.signOut();

  expect(runtime.preferencesStore.getState().language).toBe('id');
});
