import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { Button } from './Button';

const createPendingPromise = () => new Promise(() => {});

test('ignores a second tap in the same frame while the first is pending', () => {
  const onPress = jest.fn(createPendingPromise);
  render(<Button label="Save" onPress={onPress} />);

  act(() => {
    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('is busy while its action is pending', async () => {
  render(<Button label="Save" onPress={createPendingPromise} />);

  await pressButton('Save');

  expect(screen.getByRole('button')).toBeBusy();
});

test('accepts another tap after its action has settled', async () => {
  const onPress = jest.fn(async () => {});
  render(<Button label="Save" onPress={onPress} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(2);
});
