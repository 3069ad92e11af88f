import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { SettingsScreen } from '.';

test.each([
  ['Business profile', 'BusinessProfile'],
  ['Services and products', 'Services'],
  ['Printer', 'Printer'],
])('the row "%s" opens %s', async (title, expectedRouteName) => {
  const { getCurrentRoute } = await renderScreen(SettingsScreen);

  await pressButton(title);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});
