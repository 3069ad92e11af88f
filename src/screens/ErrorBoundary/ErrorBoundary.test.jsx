import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';

const RENDER_ERROR = new Error('Render failed');

function WorkingScreen() {
  return <Text>Working screen</Text>;
}

function CrashingScreen() {
  throw RENDER_ERROR;
}

async function openCrashingScreen() {
  const device = await renderScreen(WorkingScreen, {
    screens: { Home: WorkingScreen, Cart: CrashingScreen },
  });
  await device.navigate('Cart');
  return device;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('reports a rendering error', async () => {
  const { adapters } = await openCrashingScreen();

  expect(adapters.crashReporter.errors).toEqual([RENDER_ERROR]);
});

test('restarts navigation without the screen that crashed', async () => {
  await openCrashingScreen();

  await pressButton('Back to Home');

  expect(screen.getByText('Working screen')).toBeOnTheScreen();
});
